import { getBorderDistance } from './grayImage';
import { STEP_PX } from './lineFilter';
import { BASELINE_COUNT, getHeading, getPose, getTurn, measureTurn } from './polyline';

/** A contour bends sharply only at its apex, so never within this fraction of a free end. */
const END_FRACTION = 0.2;
const MAX_TURN = 0.5;
const MAX_COURSE_TURN = 0.3;

/** Returns whether the image border cuts a line at its end `point`. */
export const isCutEnd = (image, point) => getBorderDistance(image, point) < 2 * STEP_PX;

/** Returns whether `points` end in the direction they had before `index`, as after a crossing. */
function keepsCourse(points, index) {
  const { heading } = getPose(points, index - 2 * BASELINE_COUNT, BASELINE_COUNT);
  const endHeading = getHeading(points[index], points[points.length - 1]);
  return Math.abs(getTurn(heading, endHeading)) < MAX_COURSE_TURN;
}

function trimLastHook(image, points) {
  const lastIndex = points.length - 1;
  if (isCutEnd(image, points[lastIndex])) {
    return points;
  }
  const firstIndex = Math.max(2 * BASELINE_COUNT, Math.floor((1 - END_FRACTION) * points.length));
  for (let index = firstIndex; index <= lastIndex - 2; index++) {
    if (Math.abs(measureTurn(points, index)) > MAX_TURN && !keepsCourse(points, index)) {
      return points.slice(0, index + 2);
    }
  }
  return points;
}

/** Returns `line` without a sharp turn near either end, where it ran on into other marks. */
export function trimHooks(image, line) {
  const points = trimLastHook(image, trimLastHook(image, line.points).slice().reverse());
  return { ...line, points };
}
