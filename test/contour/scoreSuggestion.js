const TOLERANCE_MM = 1;
const MIN_COVERAGE = 0.95;

const { max, min, sqrt } = Math;

/** Returns the distance from `point` to the polyline `points`. */
export function measureDistance(point, points) {
  let minSquaredDistance = Infinity;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const [deltaX, deltaY] = [points[index].x - start.x, points[index].y - start.y];
    const [offsetX, offsetY] = [point.x - start.x, point.y - start.y];
    const projection = (offsetX * deltaX + offsetY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = max(0, min(1, projection));
    const squaredDistance = (offsetX - fraction * deltaX) ** 2 + (offsetY - fraction * deltaY) ** 2;
    minSquaredDistance = min(minSquaredDistance, squaredDistance);
  }
  return sqrt(minSquaredDistance);
}

/** Returns the part of the length of `source` near `target`, and its mean distance from it. */
function compareCurves(source, target, mmPerPixel) {
  let totalLength = 0;
  let coveredLength = 0;
  let errorSum = 0;
  source.slice(1).forEach((end, index) => {
    const start = source[index];
    const length = sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2);
    const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    const errorMm = mmPerPixel * measureDistance(midpoint, target);
    totalLength += length;
    coveredLength += errorMm <= TOLERANCE_MM ? length : 0;
    errorSum += errorMm * length;
  });
  return { coverage: coveredLength / totalLength, meanErrorMm: errorSum / totalLength };
}

/**
 * A suggestion succeeds if 95% of it lies within 1 mm of `expected` and the reverse, or if both
 * are null. Returns `{isSuccess}` and, for two curves, `recall`, `precision` and `meanErrorMm`.
 */
export function scoreSuggestion(suggestion, { expected, mmPerPixel }) {
  if (suggestion === null || expected === null) {
    return { isSuccess: suggestion === expected };
  }
  const forward = compareCurves(expected, suggestion, mmPerPixel);
  const backward = compareCurves(suggestion, expected, mmPerPixel);
  return {
    isSuccess: min(forward.coverage, backward.coverage) >= MIN_COVERAGE,
    recall: forward.coverage,
    precision: backward.coverage,
    meanErrorMm: (forward.meanErrorMm + backward.meanErrorMm) / 2,
  };
}
