import { buildMmTracing } from '../../../test/tracingFixtures';
import { getMmPerPx, getTracingState } from './calibration';

const buildScale = (distancePx, scaleLengthMm) =>
  buildMmTracing([], { scalePx2: { x: distancePx, y: 0 }, scaleLengthMm });

describe('getMmPerPx', () => {
  test.each([
    [200, 100, 0.5],
    [20, 1, 0.05],
    [20, 2000, 100],
  ])('%d px for %d mm gives %d mm/px', (distancePx, lengthMm, expected) => {
    expect(getMmPerPx(buildScale(distancePx, lengthMm))).toBe(expected);
  });

  test.each([
    [19.99, 100],
    [200, 0.99],
    [200, 2000.01],
    [200, null],
    [200, NaN],
    [Infinity, 100],
  ])('%d px for %p mm is invalid', (distancePx, lengthMm) => {
    expect(getMmPerPx(buildScale(distancePx, lengthMm))).toBeNull();
  });
});

describe('getTracingState', () => {
  test.each([
    ['calibrated_aligned', {}],
    ['aligned', { scalePx1: null }],
    ['calibrated', { alignOrigin: null }],
    ['calibrated', { alignAngleRad: null }],
    ['draft', { scaleLengthMm: null, alignOrigin: null, state: 'calibrated_aligned' }],
  ])('is %s with %j', (expected, overrides) => {
    expect(getTracingState(buildMmTracing([], overrides))).toBe(expected);
  });
});
