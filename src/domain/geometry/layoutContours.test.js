import { buildMmTracing, getApexCoordinates } from '../../../test/tracingFixtures';
import { getBounds } from './bounds';
import { getDisplayContours, layoutContours } from './layoutContours';

const BOX = { width: 420, height: 230, padding: 10 };

const buildApex = (shape, overrides) => buildMmTracing(getApexCoordinates(shape), overrides);
const getDisplayWidths = tracings =>
  getDisplayContours(tracings).map(points => getBounds(points).width);

describe('a comparable pair', () => {
  const layout = layoutContours([buildApex(), buildApex({ depth: 210 })], BOX);

  test('shares one transform that fits the box', () => {
    expect(layout.contours.map(contour => contour.path)).toEqual([
      'M10 210L210 10L410 210',
      'M10 220L210 10L410 220',
    ]);
  });

  test('has its peak marked in box units', () => {
    expect(layout.peak).toMatchObject({ x: 10, baselineY: 210, comparedY: 220, gapMm: 10 });
  });

  test('has a gap area that runs along the baseline and back along the other contour', () => {
    expect(layout.gaps[0].path).toMatch(/^M10 210L.*L410 210L410 220L.*L10 220Z$/);
  });

  test('has a grid through the origin', () => {
    expect(layout.grid).toEqual({ stepMm: 50, path: expect.stringContaining('M210 0V230') });
  });
});

test('a visual-only layout has no grid, gap area or peak', () => {
  const layout = layoutContours([buildApex(), buildApex({}, { scaleLengthMm: null })], BOX);
  expect(layout).toMatchObject({ isMetric: false, grid: null, gaps: [], peak: null });
});

test('contours get equal sizes when a scale is unknown', () => {
  const uncalibrated = buildApex({ halfWidth: 800 }, { scaleLengthMm: null });
  expect(getDisplayWidths([buildApex(), uncalibrated])).toEqual([1, 1]);
});

test('calibrated contours keep their relative size without an alignment', () => {
  const unaligned = buildApex({ halfWidth: 400 }, { alignOrigin: null });
  expect(getDisplayWidths([buildApex(), unaligned])).toEqual([0.5, 1]);
});

test.each([
  ['sides', {}],
  ['markedEnd', { location: 'other' }],
  [null, { alignOrigin: null }],
])('the orientation marks are %p with %j', (expected, overrides) => {
  expect(layoutContours([buildApex({}, overrides)], BOX).orientationMarks).toBe(expected);
});

test('coincident points are drawn at the centre', () => {
  const { contours } = layoutContours([buildApex({ halfWidth: 0, depth: 0 })], BOX);
  expect(contours[0].path).toBe('M210 115L210 115L210 115');
});
