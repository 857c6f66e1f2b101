import fc from 'fast-check';
import { createArch, getArchPoint } from '../../../test/createArch';
import { appendPath } from './appendPath';

const reversePoints = points => [...points].reverse();
const getXs = points => points.map(({ x }) => Math.round(x));

test('a path starts an empty contour', () => {
  expect(appendPath([], createArch(5))).toEqual(createArch(5));
});

test('a path drawn towards the contour is joined at its nearest end', () => {
  const [left, right] = [createArch(5, 0, 0.4), createArch(5, 0.6, 1)];
  expect(appendPath(left, reversePoints(right))).toEqual([...left, ...right]);
});

test('a path before the start is prepended', () => {
  const [left, right] = [createArch(5, 0, 0.4), createArch(5, 0.6, 1)];
  expect(appendPath(right, left)).toEqual([...left, ...right]);
});

test('drawing over a section replaces that section', () => {
  const correction = createArch(3, 0.25, 0.45).map(({ x, y }) => ({ x, y: y + 10 }));
  const contour = createArch(11);
  expect(appendPath(contour, correction)).toEqual([
    ...contour.slice(0, 3),
    ...correction,
    ...contour.slice(5),
  ]);
});

test('a path that covers the whole contour replaces it', () => {
  expect(appendPath(createArch(9, 0.3, 0.7), createArch(40))).toEqual(createArch(40));
});

test('taps extend the contour in the order of the line', () => {
  const taps = [0, 0.25, 0.5, 0.75, 1].map(getArchPoint);
  expect(taps.reduce((contour, tap) => appendPath(contour, [tap]), [])).toEqual(taps);
});

test('points are not sorted by x', () => {
  const transposePoints = points => points.map(({ x, y }) => ({ x: y, y: x }));
  const [first, second] = [
    transposePoints(createArch(5, 0, 0.4)),
    transposePoints(createArch(5, 0.6, 1)),
  ];
  expect(appendPath(first, second)).toEqual([...first, ...second]);
});

test('any two pieces of one line, in any direction, join without doubling back', () => {
  const piece = fc
    .tuple(fc.integer({ min: 0, max: 90 }), fc.integer({ min: 10, max: 100 }), fc.boolean())
    .map(([start, length, isReversed]) => {
      const points = createArch(60, start / 100, Math.min(100, start + length) / 100);
      return isReversed ? reversePoints(points) : points;
    });
  fc.assert(
    fc.property(piece, piece, (contour, path) => {
      const xs = getXs(appendPath(contour, path));
      const ascendingXs = xs[0] < xs.at(-1) ? xs : reversePoints(xs);
      const inputXs = getXs([...contour, ...path]);
      expect(ascendingXs).toEqual([...xs].sort((first, second) => first - second));
      expect([ascendingXs[0], ascendingXs.at(-1)]).toEqual([
        Math.min(...inputXs),
        Math.max(...inputXs),
      ]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
