// Where another mark touches the contour at a tangent, the search may leave on that mark. Lines
// from different seeds then each hold one part of the contour, and they overlap at the mark.
import { getDistance, getPose, isNear, measureSpan, sumScores } from './polyline';

const MIN_LINE_SCORE = 40;
const MAX_LINE_COUNT = 8;
const SHARED_DISTANCE_PX = 4;
const MIN_SHARED_COUNT = 4;

/** A splice must span this multiple of both its lines, which no splice with a printed rule does. */
const MIN_SPAN_GAIN = 1.07;

function findNearestIndex(points, target) {
  const distances = points.map(point => getDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}

/** Returns `points`, reversed if they pass `pose` against its heading. */
function orientPoints(points, pose) {
  const { heading } = getPose(points, findNearestIndex(points, pose), 2);
  return Math.cos(heading - pose.heading) > 0 ? points : points.slice().reverse();
}

/** Returns the lines that change between `first` and `second` in the middle of their overlap. */
function splicePair(first, second) {
  const sharedPoints = first.points.filter(point =>
    isNear(point, second.points, SHARED_DISTANCE_PX),
  );
  if (sharedPoints.length < MIN_SHARED_COUNT) {
    return [];
  }
  const firstIndex = first.points.indexOf(sharedPoints[sharedPoints.length >> 1]);
  const pivot = getPose(first.points, firstIndex, 2);
  const secondPoints = orientPoints(second.points, pivot);
  const secondIndex = findNearestIndex(secondPoints, pivot);
  const minSpan = MIN_SPAN_GAIN * Math.max(measureSpan(first.points), measureSpan(secondPoints));
  return [
    first.points.slice(0, firstIndex).concat(secondPoints.slice(secondIndex)),
    secondPoints.slice(0, secondIndex).concat(first.points.slice(firstIndex)),
  ]
    .filter(points => measureSpan(points) >= minSpan)
    .map(points => ({ ...first, points, score: sumScores(points) }));
}

/** Returns the longer lines that result from splicing any two overlapping `lines`. */
export function spliceLines(lines) {
  const bestLines = lines
    .filter(({ score }) => score >= MIN_LINE_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_LINE_COUNT);
  return bestLines.flatMap((first, index) =>
    bestLines.slice(index + 1).flatMap(second => splicePair(first, second)),
  );
}
