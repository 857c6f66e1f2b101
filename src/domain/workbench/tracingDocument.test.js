import fc from 'fast-check';
import { createArch, getArchPoint } from '../../../test/createArch';
import { getTracingState, toUprightFrame } from '../geometry';
import { getDistance } from './polyline';
import {
  clearAlignment,
  clearScale,
  confirmAlignment,
  createDocument,
  flipLeftRight,
  flipUpDown,
  getAxisAngle,
  moveHandle,
  toDocument,
  toTracingFields,
} from './tracingDocument';

const imageSize = { width: 4000, height: 3000 };
const site = { location: 'withers', locationLabel: '', measurementId: null };
const traced = { ...createDocument(site, []), points: createArch(21, 0.1, 1) };
const moveField = (document, field, position) =>
  moveHandle(document, { field }, position, imageSize);
const withOrigin = moveField(traced, 'alignOrigin', getArchPoint(0.5));
const scale = { scalePx1: { x: 0, y: 0 }, scalePx2: { x: 200, y: 0 }, scaleLengthMm: 100 };
const complete = confirmAlignment({
  ...moveField(withOrigin, 'axisPx2', { x: 3500, y: 700 }),
  ...scale,
});
const getUprightStart = document => toUprightFrame(confirmAlignment(document))[0];
const expectClosePoint = ({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

describe('the axis', () => {
  test('starts with its handles far apart', () => {
    expect(getDistance(withOrigin.axisPx1, withOrigin.axisPx2)).toBeGreaterThan(3000);
  });

  test('starts vertical on a sideways sheet', () => {
    const sideways = { ...traced, points: createArch(21).map(({ x, y }) => ({ x: y, y: x })) };
    const { axisPx1, axisPx2 } = moveField(sideways, 'alignOrigin', { x: 650, y: 2000 });
    expect(axisPx1.x).toBeCloseTo(axisPx2.x);
  });

  test('puts the ends below the middle for any rotation, handle order and point order', () => {
    const angle = fc.double({ min: -Math.PI, max: Math.PI, noNaN: true });
    fc.assert(
      fc.property(angle, fc.boolean(), fc.boolean(), (angleRad, isSwapped, isReversed) => {
        const rotatePoint = ({ x, y }) => ({
          x: x * Math.cos(angleRad) - y * Math.sin(angleRad),
          y: x * Math.sin(angleRad) + y * Math.cos(angleRad),
        });
        const handles = [withOrigin.axisPx1, withOrigin.axisPx2].map(rotatePoint);
        const points = traced.points.map(rotatePoint);
        const [axisPx1, axisPx2] = isSwapped ? handles.reverse() : handles;
        const document = {
          ...traced,
          axisPx1,
          axisPx2,
          points: isReversed ? points.reverse() : points,
        };
        expect(Math.cos(getAxisAngle(document) - angleRad)).toBeCloseTo(1);
      }),
      { seed: 1 },
    );
  });

  test('keeps the photo’s own up at an other location', () => {
    const points = traced.points.map(({ x, y }) => ({ x, y: -y }));
    expect(getAxisAngle({ ...withOrigin, points, location: 'other' })).toBe(0);
  });

  test('keeps a confirmed direction when the contour is redrawn upside down', () => {
    const points = traced.points.map(({ x, y }) => ({ x, y: -y }));
    expect(getAxisAngle({ ...confirmAlignment(withOrigin), points })).toBe(0);
  });

  test('keeps a confirmed direction when one handle is dragged past the other', () => {
    const position = { x: 3900, y: withOrigin.axisPx2.y };
    expect(moveField(confirmAlignment(withOrigin), 'axisPx1', position).alignAngleRad).toBeCloseTo(
      0,
    );
  });

  test('refuses a handle on top of the other', () => {
    expect(moveField(withOrigin, 'axisPx1', withOrigin.axisPx2)).toBe(withOrigin);
  });
});

test('flipping up/down changes only y', () => {
  const { x, y } = getUprightStart(complete);
  expect(getUprightStart(flipUpDown(complete))).toEqual(expectClosePoint({ x, y: -y }));
});

test('flipping left/right changes only x', () => {
  const { x, y } = getUprightStart(complete);
  expect(getUprightStart(flipLeftRight(complete))).toEqual(expectClosePoint({ x: -x, y }));
});

test('unconfirmed values are saved as null', () => {
  expect(toTracingFields({ ...withOrigin, ...scale, scaleLengthMm: null })).toMatchObject({
    scalePx1: null,
    scalePx2: null,
    alignOrigin: null,
    alignAngleRad: null,
  });
});

test('clearing the scale or the alignment drops to the matching state', () => {
  const documents = [complete, clearScale(complete), clearAlignment(complete)];
  expect(documents.map(toTracingFields).map(getTracingState)).toEqual([
    'calibrated_aligned',
    'aligned',
    'calibrated',
  ]);
});

test('reopening a tracing changes none of its fields', () => {
  const fields = toTracingFields(flipUpDown(complete));
  expect(toTracingFields(toDocument(fields, imageSize))).toEqual(fields);
});

test('a further tracing is offered the scale, angle and mirroring, but no origin', () => {
  const earlier = toTracingFields(flipLeftRight(complete));
  expect(createDocument(site, [earlier])).toMatchObject({
    scalePx2: scale.scalePx2,
    scaleLengthMm: null,
    alignAngleRad: earlier.alignAngleRad,
    isMirrored: true,
    alignOrigin: null,
    isAlignmentConfirmed: false,
  });
});
