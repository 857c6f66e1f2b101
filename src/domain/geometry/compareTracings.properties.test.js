import fc from 'fast-check';
import { buildMmTracing } from '../../../test/tracingFixtures';
import { compareTracings } from './compareTracings';

const OPTIONS = { seed: 20270110, numRuns: 300 };

const getNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

// Whole-mm vertices in any order put hooks and vertical segments exactly on the samples.
const tracingArbitrary = fc
  .array(fc.tuple(fc.integer({ min: -60, max: 60 }), fc.integer({ min: 0, max: 200 })), {
    maxLength: 30,
  })
  .map(coordinates => buildMmTracing([[-40, 100], ...coordinates, [40, 100]]));

const photoArbitrary = fc.record({
  pxPerMm: getNumberArbitrary(0.5, 20),
  angleRad: getNumberArbitrary(-Math.PI, Math.PI),
  offsetX: getNumberArbitrary(0, 8000),
  offsetY: getNumberArbitrary(0, 8000),
  isMirrored: fc.boolean(),
});

function projectOntoPhoto(tracing, { pxPerMm, angleRad, offsetX, offsetY, isMirrored }) {
  const projectPoint = point => {
    const x = (isMirrored ? -point.x : point.x) * pxPerMm;
    const y = point.y * pxPerMm;
    return {
      x: offsetX + x * Math.cos(angleRad) - y * Math.sin(angleRad),
      y: offsetY + x * Math.sin(angleRad) + y * Math.cos(angleRad),
    };
  };
  return {
    ...tracing,
    points: tracing.points.map(projectPoint),
    scalePx1: projectPoint(tracing.scalePx1),
    scalePx2: projectPoint(tracing.scalePx2),
    alignOrigin: projectPoint(tracing.alignOrigin),
    alignAngleRad: angleRad,
    isMirrored,
  };
}

function expectEqualGaps(tracings, referenceTracings) {
  const expected = compareTracings(referenceTracings);
  expect(compareTracings(tracings)).toMatchObject({
    peakGapMm: expect.closeTo(expected.peakGapMm, 5),
    meanGapMm: expect.closeTo(expected.meanGapMm, 5),
  });
}

test('gaps do not depend on the scale, rotation, offset or mirroring of a photo', () => {
  fc.assert(
    fc.property(tracingArbitrary, tracingArbitrary, photoArbitrary, (first, second, photo) => {
      expectEqualGaps([first, projectOntoPhoto(second, photo)], [first, second]);
    }),
    OPTIONS,
  );
});

test('gaps do not depend on the point order being reversed', () => {
  fc.assert(
    fc.property(tracingArbitrary, tracingArbitrary, (first, second) => {
      const reversed = { ...second, points: [...second.points].reverse() };
      expectEqualGaps([first, reversed], [first, second]);
    }),
    OPTIONS,
  );
});

test('the gaps of a pair do not depend on which tracing is the baseline', () => {
  fc.assert(
    fc.property(tracingArbitrary, tracingArbitrary, (first, second) => {
      expectEqualGaps([second, first], [first, second]);
    }),
    OPTIONS,
  );
});
