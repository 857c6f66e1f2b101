/** Absorbs the rounding error of the frame transform wherever two positions are compared. */
export const TOLERANCE_MM = 1e-6;

/**
 * Returns the polyline's y at x = `startMm` + k for k in [0, `sampleCount`). Where it has several y
 * at one x, the smallest counts. Each segment visits only the samples that it spans.
 */
export function sampleContour(points, startMm, sampleCount) {
  const ys = new Array(sampleCount).fill(Infinity);
  for (let pointIndex = 1; pointIndex < points.length; pointIndex++) {
    const isRightward = points[pointIndex - 1].x <= points[pointIndex].x;
    const left = points[isRightward ? pointIndex - 1 : pointIndex];
    const right = points[isRightward ? pointIndex : pointIndex - 1];
    const leftOffset = left.x - startMm;
    const rightOffset = right.x - startMm;
    const firstIndex = Math.max(Math.ceil(leftOffset - TOLERANCE_MM), 0);
    const lastIndex = Math.min(Math.floor(rightOffset + TOLERANCE_MM), sampleCount - 1);
    if (firstIndex > lastIndex) {
      continue;
    }

    // A vertical segment contributes its upper end.
    const isVertical = rightOffset - leftOffset <= TOLERANCE_MM;
    const leftY = isVertical ? Math.min(left.y, right.y) : left.y;
    const rightY = isVertical ? leftY : right.y;
    const slope = isVertical ? 0 : (rightY - leftY) / (rightOffset - leftOffset);
    for (let index = firstIndex; index <= lastIndex; index++) {
      let y = leftY;
      if (index >= rightOffset) {
        y = rightY;
      } else if (index > leftOffset) {
        y = leftY + slope * (index - leftOffset);
      }
      if (y < ys[index]) {
        ys[index] = y;
      }
    }
  }
  return ys;
}
