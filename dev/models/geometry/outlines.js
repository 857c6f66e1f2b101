// An outline is a closed, counter-clockwise list of [x, y] points in the side view.
import { clamp, lerp, sampleSpline } from './curves';

/** Returns `pointCount` points on the closed spline through `controlPoints`. */
export function createOutline(controlPoints, pointCount = 96) {
  const wrapped = [controlPoints.at(-1), ...controlPoints, controlPoints[0], controlPoints[1]];
  return Array.from({ length: pointCount }, (_, index) => {
    const position = 1 + (index / pointCount) * controlPoints.length;
    return sampleSpline(wrapped, position / (wrapped.length - 1));
  });
}

export function insetOutline(outline, distance) {
  return outline.map(([x, y], index) => {
    const [previous, next] = [outline.at(index - 1), outline[(index + 1) % outline.length]];
    const angle = Math.atan2(next[1] - previous[1], next[0] - previous[0]);
    return [x - Math.sin(angle) * distance, y + Math.cos(angle) * distance];
  });
}

/** Returns `outline` scaled about its mean point. */
export function scaleOutline(outline, factor) {
  const center = [0, 1].map(
    axis => outline.reduce((sum, point) => sum + point[axis], 0) / outline.length,
  );
  return outline.map(([x, y]) => [lerp(center[0], x, factor), lerp(center[1], y, factor)]);
}

/** The signed distance from (x, y) to `outline`, negative inside. */
export function getOutlineDistance(outline, x, y) {
  let squaredDistance = Infinity;
  let sign = 1;
  for (let index = 0; index < outline.length; index++) {
    const start = outline[index];
    const end = outline[(index + 1) % outline.length];
    const edgeX = end[0] - start[0];
    const edgeY = end[1] - start[1];
    const projection = (x - start[0]) * edgeX + (y - start[1]) * edgeY;
    const fraction = clamp(projection / (edgeX * edgeX + edgeY * edgeY), 0, 1);
    const offsetX = x - start[0] - edgeX * fraction;
    const offsetY = y - start[1] - edgeY * fraction;
    squaredDistance = Math.min(squaredDistance, offsetX * offsetX + offsetY * offsetY);
    if (start[1] > y !== end[1] > y && x < start[0] + (edgeX * (y - start[1])) / edgeY) {
      sign = -sign;
    }
  }
  return sign * Math.sqrt(squaredDistance);
}
