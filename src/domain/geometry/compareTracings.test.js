import { buildMmTracing, getApexCoordinates } from '../../../test/tracingFixtures';
import { compareTracings, getGapAtX } from './compareTracings';

const buildApex = (overrides, shape) => buildMmTracing(getApexCoordinates(shape), overrides);

function buildLine(startX, endX, { startY = 0, endY = startY, ...overrides } = {}) {
  const points = [
    { x: startX, y: startY },
    { x: endX, y: endY },
  ];
  return buildMmTracing([], { points, ...overrides });
}

describe('gap metrics', () => {
  test('a 10 mm vertical offset gives a peak and a mean of 10 mm', () => {
    expect(compareTracings([buildApex(), buildApex({}, { offsetY: 10 })])).toMatchObject({
      visualOnly: false,
      peakGapMm: expect.closeTo(10),
      meanGapMm: expect.closeTo(10),
    });
  });

  test('samples lie at whole mm from the start of the shared span', () => {
    const [pair] = compareTracings([buildLine(0.5, 21.25), buildLine(0, 30, { endY: 30 })]).pairs;
    expect(pair).toMatchObject({ peakGapMm: 20.5, meanGapMm: 10.5, peakXMm: 20.5 });
  });

  test('gaps above and below the baseline do not cancel', () => {
    const crossing = buildLine(0, 20, { startY: -10, endY: 10 });
    expect(compareTracings([buildLine(0, 20), crossing]).meanGapMm).toBeCloseTo(110 / 21);
  });

  test('the smallest y counts where a contour doubles back', () => {
    const hook = buildApex();
    hook.points.push({ x: 190, y: 150 });
    expect(compareTracings([buildApex(), hook]).peakGapMm).toBeCloseTo(40);
  });

  test('a vertical segment contributes its upper end', () => {
    const step = buildLine(0, 20);
    step.points.push({ x: 20, y: -7 });
    expect(compareTracings([buildLine(0, 20), step]).peakGapMm).toBe(7);
  });

  test('a mirrored tracing has its x negated', () => {
    const mirrored = buildLine(0, -40, { endY: 20, isMirrored: true });
    expect(compareTracings([buildLine(0, 40, { endY: 20 }), mirrored]).peakGapMm).toBeCloseTo(0);
  });

  test('with three tracings, both figures come from the pair with the greatest peak', () => {
    const tracings = [
      buildLine(0, 20),
      buildLine(0, 20, { startY: 8 }),
      buildLine(0, 20, { endY: 10 }),
    ];
    expect(compareTracings(tracings)).toMatchObject({ peakGapMm: 10, meanGapMm: 5 });
  });
});

describe('comparability', () => {
  test.each([20, 20 - 1e-7])('a shared span of %d mm has 21 samples', spanMm => {
    const [pair] = compareTracings([buildLine(0, spanMm), buildLine(0, 50)]).pairs;
    expect(pair.baselineYs).toEqual(Array(21).fill(0));
  });

  test.each([
    ['notCalibrated', buildApex({ scaleLengthMm: null, state: 'calibrated_aligned' })],
    ['notAligned', buildApex({ alignAngleRad: null })],
    ['differentLocation', buildApex({ location: 'mid_back' })],
    ['shortSharedSpan', buildLine(0, 19.99)],
    ['shortSharedSpan', buildLine(300, 400)],
    ['shortSharedSpan', buildMmTracing([])],
  ])('one tracing with the reason %s makes the whole comparison visual only', (code, tracing) => {
    expect(compareTracings([buildApex(), buildApex(), { ...tracing, id: 'third' }])).toEqual({
      visualOnly: true,
      peakGapMm: null,
      meanGapMm: null,
      reasons: [{ tracingId: 'third', code }],
      pairs: [],
    });
  });

  test('an uncalibrated baseline is the only reason given', () => {
    const { reasons } = compareTracings([buildApex({ id: 'first', scalePx1: null }), buildApex()]);
    expect(reasons).toEqual([{ tracingId: 'first', code: 'notCalibrated' }]);
  });

  test('a span that no photo can produce is not sampled', () => {
    const { reasons } = compareTracings([buildLine(0, 1e12), buildLine(0, 1e12)]);
    expect(reasons[0].code).toBe('longSharedSpan');
  });

  test.each([
    [' topLINE ', false],
    ['Croup', true],
  ])('the labels "Topline" and %j give visualOnly %p', (label, expected) => {
    const tracings = ['Topline', label].map(locationLabel =>
      buildApex({ location: 'other', locationLabel }),
    );
    expect(compareTracings(tracings).visualOnly).toBe(expected);
  });

  test('a single tracing has no figures', () => {
    expect(compareTracings([buildApex()]).peakGapMm).toBeNull();
  });
});

test.each([
  [4.6, 5],
  [-3, 0],
  [99, 20],
])('getGapAtX at %d mm reads the sample at %d mm', (xMm, expected) => {
  const [pair] = compareTracings([buildLine(0, 20), buildLine(0, 20, { endY: 20 })]).pairs;
  expect(getGapAtX(pair, xMm)).toMatchObject({ xMm: expected, gapMm: expected });
});
