import { buildMmTracing, getApexCoordinates } from '../../../test/tracingFixtures';
import { getWidthRows, measureWidths } from './widths';

const buildApex = (shape, overrides) => buildMmTracing(getApexCoordinates(shape), overrides);

test('measures both sides 30 mm and 150 mm below the origin', () => {
  expect(measureWidths(buildApex({ halfWidth: 100 }))).toEqual([
    { depthMm: 30, leftMm: 15, rightMm: 15, totalMm: 30 },
    { depthMm: 150, leftMm: 75, rightMm: 75, totalMm: 150 },
  ]);
});

test('a side takes its crossing nearest the midline', () => {
  const tracing = buildApex();
  tracing.points.unshift({ x: -250, y: 0 });
  expect(measureWidths(tracing)[0].leftMm).toBeCloseTo(30);
});

test('a side that does not reach the depth has no width and no total', () => {
  const tracing = buildApex();
  tracing.points[0] = { x: -100, y: 100 };
  expect(measureWidths(tracing)[1]).toMatchObject({ leftMm: null, rightMm: 150, totalMm: null });
});

test('a contour that ends exactly at the depth reaches it', () => {
  expect(measureWidths(buildApex({ depth: 150 }))[1].totalMm).toBe(400);
});

test.each([{ location: 'other' }, { scaleLengthMm: null }])('%j has no rows', overrides => {
  expect(getWidthRows([buildApex(), buildApex({}, overrides)])).toEqual([]);
});

test('a change is the difference of the rounded widths', () => {
  const rows = getWidthRows([30.04, 32.76].map(halfWidth => buildApex({ halfWidth, depth: 30 })));
  expect(rows[0]).toEqual({
    depthMm: 30,
    side: 'left',
    valuesMm: [30.04, 32.76],
    changesMm: [2.8],
  });
});

test('a missing width has no change', () => {
  expect(getWidthRows([buildApex({ depth: 100 }), buildApex()])[5].changesMm).toEqual([null]);
});
