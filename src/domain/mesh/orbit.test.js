import { DEFAULT_ORBIT, getNearestYaw, MAX_ZOOM, panOrbit, rotateOrbit, zoomOrbit } from './orbit';

test('a long drag stops short of the pole', () => {
  expect(rotateOrbit(DEFAULT_ORBIT, 0, 10000).pitch).toBeLessThan(Math.PI / 2);
});

test('zoom stops at MAX_ZOOM', () => {
  expect(zoomOrbit(DEFAULT_ORBIT, 100, 0, 0).zoom).toBe(MAX_ZOOM);
});

test('zooming keeps the point under the anchor still', () => {
  const { panX, zoom } = zoomOrbit(DEFAULT_ORBIT, 2, 0.25, 0);
  expect(panX + 0.25 * zoom).toBeCloseTo(0.25);
});

test('zooming out fully centres the model again', () => {
  const panned = panOrbit({ ...DEFAULT_ORBIT, zoom: 3 }, 0.8, 0.8);
  expect(zoomOrbit(panned, 0.1, 0.3, 0.3)).toMatchObject({ zoom: 1, panX: 0, panY: 0 });
});

test('the nearest yaw does not unwind whole turns', () => {
  expect(getNearestYaw(4 * Math.PI + 0.2, 0.5)).toBeCloseTo(4 * Math.PI + 0.5);
});
