import { interpolateGap } from './polyline';

test('bridges a gap in a parabola through its apex', () => {
  const start = { x: -100, y: 50, heading: -Math.PI / 4 };
  const end = { x: 100, y: 50, heading: Math.PI / 4 };

  const [apex] = interpolateGap(start, end, 100);

  expect(apex).toEqual({ x: expect.closeTo(0), y: expect.closeTo(0) });
});
