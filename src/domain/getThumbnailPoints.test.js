import { buildTracing } from '../../test/builders';
import { getThumbnailPoints } from './getThumbnailPoints';

test('a jagged contour of 5,000 points is reduced to at most 25', () => {
  const points = Array.from({ length: 5000 }, (_, x) => ({ x, y: 900 * Math.sin(x / 40) }));
  expect(getThumbnailPoints(buildTracing({ points })).length).toBeLessThanOrEqual(25);
});

test('a contour without extent gives finite points', () => {
  const points = Array(3).fill({ x: 600, y: 200 });
  expect(getThumbnailPoints(buildTracing({ points }))).toEqual(Array(3).fill({ x: 0, y: 0 }));
});
