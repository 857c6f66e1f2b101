import simplify from 'simplify-js';
import { getBounds, toUprightFrame } from './geometry';

const THUMBNAIL_SIZE = 1000;
const TOLERANCE = 4;
const MAX_POINT_COUNT = 25;

/** Returns the upright contour as at most MAX_POINT_COUNT whole-number points, for list rows. */
export function getThumbnailPoints(tracing) {
  const uprightPoints = toUprightFrame(tracing);
  const { width, height } = getBounds(uprightPoints);
  const scale = THUMBNAIL_SIZE / (Math.max(width, height) || 1);
  let points = uprightPoints.map(({ x, y }) => ({
    x: Math.round(x * scale),
    y: Math.round(y * scale),
  }));
  for (let tolerance = TOLERANCE; points.length > MAX_POINT_COUNT; tolerance *= 2) {
    points = simplify(points, tolerance);
  }
  return points;
}
