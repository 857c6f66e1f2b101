import { buildMmTracing, getApexCoordinates } from '../../test/tracingFixtures';
import { getWidthHistory, getWidthLocations, plotWidthSamples } from './widthHistory';

const buildDatedTracing = (visitDate, shape, overrides) =>
  buildMmTracing(getApexCoordinates(shape), { visitDate, ...overrides });
const BOX = { width: 100, height: 20, padding: 0 };

test('the history lists total widths oldest first', () => {
  const tracings = [
    buildDatedTracing('2027-01-08', { halfWidth: 300 }),
    buildDatedTracing('2026-07-12', { halfWidth: 200 }),
  ];
  expect(getWidthHistory(tracings, 'withers')[0].samples).toMatchObject([
    { visitDate: '2026-07-12', totalMm: expect.closeTo(60) },
    { visitDate: '2027-01-08', totalMm: expect.closeTo(90) },
  ]);
});

test('a tracing that does not reach a depth has no sample there', () => {
  const history = getWidthHistory([buildDatedTracing('2027-01-08', { depth: 100 })], 'withers');
  expect(history.map(({ samples }) => samples.length)).toEqual([1, 0]);
});

test('an uncalibrated tracing gives its location no history', () => {
  expect(getWidthLocations([buildDatedTracing('2027-01-08', {}, { scaleLengthMm: null })])).toEqual(
    [],
  );
});

test('samples are spaced by date', () => {
  const samples = ['2027-01-01', '2027-01-02', '2027-01-05'].map(visitDate => ({
    visitDate,
    totalMm: 80,
  }));
  expect(plotWidthSamples(samples, BOX).map(({ x }) => x)).toEqual([0, 25, 100]);
});

test('a change of 2 mm takes a tenth of the height', () => {
  const samples = [
    { visitDate: '2026-07-12', totalMm: 80 },
    { visitDate: '2027-01-08', totalMm: 82 },
  ];
  expect(plotWidthSamples(samples, BOX).map(({ y }) => y)).toEqual([11, 9]);
});
