import { tileContour } from './tileContour';

const TILE_SIZE = { widthMm: 100, heightMm: 100 };

const tileLine = (endX, endY) =>
  tileContour(
    [
      { x: 0, y: 0 },
      { x: endX, y: endY },
    ],
    TILE_SIZE,
  );

test('centres abutting tiles on the contour', () => {
  expect(tileLine(150, 20)).toEqual([
    { row: 0, column: 0, leftMm: -25, topMm: -40 },
    { row: 0, column: 1, leftMm: 75, topMm: -40 },
  ]);
});

test('leaves out tiles that the contour does not cross', () => {
  const corner = [
    { x: 0, y: 0 },
    { x: 150, y: 0 },
    { x: 150, y: 150 },
  ];
  const positions = tileContour(corner, TILE_SIZE).map(({ row, column }) => `${row},${column}`);
  expect(positions).toEqual(['0,0', '0,1', '1,1']);
});

test('refuses a contour that is implausibly large', () => {
  expect(tileLine(400000, 200000)).toBeNull();
});
