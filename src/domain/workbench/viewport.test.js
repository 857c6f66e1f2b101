import {
  followTouches,
  getFitTransform,
  resizeTransform,
  toImagePoint,
  toScreenPoint,
  zoomTransform,
} from './viewport';

const layout = {
  canvasSize: { width: 400, height: 500 },
  imageSize: { width: 4000, height: 3000 },
};
const fitted = getFitTransform(layout);
const zoomed = zoomTransform(layout, fitted, 10, { x: 1000, y: 1000 });
const createTouches = (...xs) => xs.map(x => ({ x, y: 150 }));

test('the fitted photo is centred', () => {
  expect(fitted).toEqual({ scale: 0.1, offsetX: 0, offsetY: 100 });
});

test('on a short canvas the fitted photo ends above the buttons', () => {
  const shortLayout = { ...layout, canvasSize: { width: 400, height: 340 } };
  expect(toScreenPoint(getFitTransform(shortLayout), { x: 0, y: 3000 }).y).toBeCloseTo(340 - 68);
});

test('a pinch keeps the photo under the fingers', () => {
  const pinched = followTouches(layout, fitted, createTouches(50, 90), createTouches(20, 180));
  expect(toScreenPoint(pinched, toImagePoint(fitted, { x: 50, y: 150 }))).toEqual({
    x: expect.closeTo(20),
    y: expect.closeTo(150),
  });
});

test('one finger pans without zooming', () => {
  expect(followTouches(layout, zoomed, createTouches(50), createTouches(80))).toEqual({
    ...zoomed,
    offsetX: zoomed.offsetX + 30,
  });
});

test('the photo cannot be panned out of view', () => {
  expect(followTouches(layout, zoomed, createTouches(0), createTouches(9000)).offsetX).toBe(68);
});

test('zooming out stops at the fitted photo', () => {
  expect(zoomTransform(layout, zoomed, 0.001, null)).toEqual(fitted);
});

test('a fitted photo is fitted again after a resize', () => {
  expect(resizeTransform(layout, fitted, { width: 800, height: 700 }).scale).toBe(0.2);
});

test('a zoomed photo keeps its centre after a resize', () => {
  const resized = resizeTransform(layout, zoomed, { width: 800, height: 600 });
  expect(toImagePoint(resized, { x: 400, y: 300 })).toEqual({ x: 1000, y: 1000 });
});
