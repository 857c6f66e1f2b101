import { getBounds } from './bounds';
import { getMmPerPx, isAligned } from './calibration';

function transformPoints({ points, isMirrored }, origin, angleRad, scale) {
  const cos = Math.cos(angleRad) * scale;
  const sin = Math.sin(angleRad) * scale;
  const directionX = isMirrored ? -1 : 1;
  return points.map(point => {
    const deltaX = point.x - origin.x;
    const deltaY = point.y - origin.y;
    return { x: (deltaX * cos + deltaY * sin) * directionX, y: deltaY * cos - deltaX * sin };
  });
}

/**
 * Returns the points of a calibrated and aligned tracing in mm from its origin. x is negative on
 * the horse's left and y grows downwards.
 */
export function toAlignedFrame(tracing) {
  return transformPoints(tracing, tracing.alignOrigin, tracing.alignAngleRad, getMmPerPx(tracing));
}

/**
 * Returns the points of a tracing in any state, in image px. Without an alignment the contour keeps
 * the photo's orientation, and the origin is the top centre of its bounds.
 */
export function toUprightFrame(tracing) {
  if (isAligned(tracing)) {
    return transformPoints(tracing, tracing.alignOrigin, tracing.alignAngleRad, 1);
  }
  const { minX, maxX, minY } = getBounds(tracing.points);
  return transformPoints(tracing, { x: (minX + maxX) / 2, y: minY }, 0, 1);
}
