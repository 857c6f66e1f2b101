import { createArch } from '../../../test/createArch';
import {
  erasePoints,
  findMarkerIndex,
  getDragSpan,
  getMarkerIndices,
  insertPoint,
  movePoint,
} from './controlPoints';

const createLine = (pointCount, spacingPx) =>
  Array.from({ length: pointCount }, (_, index) => ({ x: index * spacingPx, y: 0 }));
const sparseLine = createLine(4, 100);

test('a 5,000-point contour shows few markers when the photo is fitted', () => {
  expect(getMarkerIndices(createArch(5000), 0.1).length).toBeLessThan(25);
});

test('both ends always have a marker', () => {
  expect(getMarkerIndices(createLine(5, 1), 1)).toEqual([0, 4]);
});

test('zooming in gives every point a marker', () => {
  expect(getMarkerIndices(createLine(4, 10), 4)).toEqual([0, 1, 2, 3]);
});

test('a touch hits a marker within 24 pt at any zoom', () => {
  expect([47, 49].map(y => findMarkerIndex(sparseLine, { x: 100, y }, 0.5))).toEqual([1, -1]);
});

test('moving a point of a sparse contour moves no other point', () => {
  const moved = movePoint(sparseLine, getDragSpan(sparseLine, 1, 1), { x: 100, y: 30 });
  expect(moved.map(({ y }) => y)).toEqual([0, 30, 0, 0]);
});

test('moving a marker of a dense contour carries the hidden points and leaves no spike', () => {
  const line = createLine(7, 11);
  const moved = movePoint(line, getDragSpan(line, 3, 1), { x: 33, y: 10 });
  expect(moved.map(({ y }) => y)).toEqual([0, 0, 5, 10, 5, 0, 0]);
});

test('a tap beside the line inserts a point on the line', () => {
  const { points, index } = insertPoint(sparseLine, { x: 150, y: 9 }, 1);
  expect([index, points[index], points.length]).toEqual([2, { x: 150, y: 0 }, 5]);
});

test('a tap far from the line inserts nothing', () => {
  expect(insertPoint(sparseLine, { x: 150, y: 40 }, 1)).toBeNull();
});

test('an eraser stroke removes the points under it', () => {
  const stroke = [90, 210].map(x => ({ x, y: 4 }));
  expect(erasePoints(sparseLine, stroke, 1).map(({ x }) => x)).toEqual([0, 300]);
});

test('an eraser tap removes the marker that it hits', () => {
  expect(erasePoints(sparseLine, [{ x: 100, y: 20 }], 1).map(({ x }) => x)).toEqual([0, 200, 300]);
});
