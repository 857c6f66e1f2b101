// Measurements of a followed line, whose points are about one filter step apart.
import { getQuantile } from './statistics';

/** A line is straight if it bends by less than this fraction of its span. */
const MAX_STRAIGHT_BEND = 0.008;

/** Directions are measured over this many points, which averages out the tremor of a hand. */
export const BASELINE_COUNT = 4;

/** Bounds the tangents of a bridge whose ends point far away from its chord. */
const MIN_TANGENT_COSINE = 0.5;

export const getDistance = (start, end) =>
  Math.sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2);

export const getHeading = (start, end) => Math.atan2(end.y - start.y, end.x - start.x);

/** Returns the signed angle in [-pi, pi] that turns `fromHeading` into `toHeading`. */
export function getTurn(fromHeading, toHeading) {
  return Math.atan2(Math.sin(toHeading - fromHeading), Math.cos(toHeading - fromHeading));
}

/** Returns `points[index]` with the heading of the chord between its `radius`-th neighbours. */
export function getPose(points, index, radius) {
  const before = points[Math.max(0, index - radius)];
  const after = points[Math.min(points.length - 1, index + radius)];
  return { x: points[index].x, y: points[index].y, heading: getHeading(before, after) };
}

export const sumScores = points => points.reduce((sum, { score }) => sum + score, 0);

/** Returns the longer side of the bounding box of `points`. */
export function measureSpan(points) {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return Math.max(Math.max(...xs) - Math.min(...xs), Math.max(...ys) - Math.min(...ys));
}

/** Returns how far `points` depart from a chord in px, ignoring a short hook at either end. */
export function measureBend(points) {
  const margin = Math.floor(points.length / 10);
  const start = points[margin];
  const end = points[points.length - 1 - margin];
  const chordX = end.x - start.x;
  const chordY = end.y - start.y;
  const areas = points.map(({ x, y }) => Math.abs((x - start.x) * chordY - (y - start.y) * chordX));
  return getQuantile(areas, 0.85) / getDistance(start, end);
}

export function isStraight({ points, lineWidth }) {
  return measureBend(points) < MAX_STRAIGHT_BEND * measureSpan(points) + lineWidth / 3;
}

/** Returns the angle between the two most different directions in which `points` run. */
export function measureHeadingRange(points) {
  let heading = getPose(points, 0, BASELINE_COUNT).heading;
  let [minHeading, maxHeading] = [heading, heading];
  for (let index = BASELINE_COUNT; index < points.length; index += BASELINE_COUNT) {
    heading += getTurn(heading, getPose(points, index, BASELINE_COUNT).heading);
    minHeading = Math.min(minHeading, heading);
    maxHeading = Math.max(maxHeading, heading);
  }
  return maxHeading - minHeading;
}

/** Returns the turn of `points` at `index`, between the chords before and after it. */
export function measureTurn(points, index) {
  const before = points[Math.max(0, index - BASELINE_COUNT)];
  const after = points[Math.min(points.length - 1, index + BASELINE_COUNT)];
  return getTurn(getHeading(before, points[index]), getHeading(points[index], after));
}

/** Returns whether a point of `points` is closer than `distance` to `point`. */
export function isNear(point, points, distance) {
  for (let index = 0; index < points.length; index++) {
    const deltaX = points[index].x - point.x;
    const deltaY = points[index].y - point.y;
    if (deltaX * deltaX + deltaY * deltaY < distance * distance) {
      return true;
    }
  }
  return false;
}

/**
 * Returns the points, about `spacing` px apart, strictly between the poses `start` and `end` on
 * the cubic Hermite curve that leaves and arrives at their headings. Its tangents have the lengths
 * of a parabola's, so a hidden apex keeps its height.
 */
export function interpolateGap(start, end, spacing) {
  const length = getDistance(start, end);
  const chordHeading = getHeading(start, end);
  const getTangentLength = ({ heading }) =>
    length / Math.max(MIN_TANGENT_COSINE, Math.cos(heading - chordHeading));
  const [startLength, endLength] = [start, end].map(getTangentLength);
  const segmentCount = Math.max(1, Math.round(length / spacing));
  return Array.from({ length: segmentCount - 1 }, (_, index) => {
    const t = (index + 1) / segmentCount;
    const blend = t * t * (3 - 2 * t);
    const startPull = startLength * t * (1 - t) * (1 - t);
    const endPull = endLength * t * t * (t - 1);
    const interpolate = (key, project) =>
      start[key] +
      blend * (end[key] - start[key]) +
      startPull * project(start.heading) +
      endPull * project(end.heading);
    return { x: interpolate('x', Math.cos), y: interpolate('y', Math.sin) };
  });
}
