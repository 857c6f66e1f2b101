import { createGrip, dragRectangle } from './rectangle';

const IMAGE_SIZE = { width: 1000, height: 800 };
const RECTANGLE = { left: 200, top: 100, right: 600, bottom: 500 };
const REACH = 20;

const drag = (rectangle, [startX, startY], [x, y]) =>
  dragRectangle(createGrip(rectangle, { x: startX, y: startY }, REACH), { x, y }, IMAGE_SIZE);

test('a drag up and to the left makes an ordered rectangle', () => {
  expect(drag(null, [600, 500], [200, 100])).toEqual(RECTANGLE);
});

test('a drag outside the rectangle starts a new one', () => {
  expect(drag(RECTANGLE, [700, 600], [900, 700])).toEqual({
    left: 700,
    top: 600,
    right: 900,
    bottom: 700,
  });
});

test('a corner moves by the distance dragged, without jumping to the finger', () => {
  expect(drag(RECTANGLE, [210, 90], [160, 60])).toEqual({ ...RECTANGLE, left: 150, top: 70 });
});

test('an edge moves along one axis only', () => {
  expect(drag(RECTANGLE, [600, 300], [700, 350])).toEqual({ ...RECTANGLE, right: 700 });
});

test('an edge dragged past its opposite swaps with it', () => {
  expect(drag(RECTANGLE, [600, 300], [50, 300])).toEqual({ ...RECTANGLE, left: 50, right: 200 });
});

test('a moved rectangle keeps its size at the border of the photo', () => {
  expect(drag(RECTANGLE, [400, 300], [0, 800])).toEqual({
    left: 0,
    top: 400,
    right: 400,
    bottom: 800,
  });
});
