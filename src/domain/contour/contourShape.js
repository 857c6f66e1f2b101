import { clamp } from '../clamp';
import { BASELINE_COUNT, measureHeadingRange, measureTurn } from './polyline';

const MAX_HEADING_RANGE = 0.92 * Math.PI;
const MIN_KINK_TURN = 0.4;
const MIN_SHARP_TURN = 0.6;

/** A kink with a greater sharpness, in radians, is a corner and not a rounded apex. */
const MIN_CORNER_SHARPNESS = 0.35;

/** No apex is sharper than this; two strokes that meet at a right angle are. */
const MAX_APEX_SHARPNESS = 0.9;

/** Sharp turns within this many points of each other belong to one apex. */
const MAX_APEX_POINT_COUNT = 20;

/** Returns the indexes at which the turn of `points` peaks above MIN_KINK_TURN. */
export function findKinks(points) {
  const turns = points.map((_, index) => Math.abs(measureTurn(points, index)));
  const isPeak = index =>
    turns[index] > MIN_KINK_TURN &&
    turns[index] === Math.max(...turns.slice(index - BASELINE_COUNT, index + BASELINE_COUNT + 1));
  return points
    .map((_, index) => index)
    .slice(BASELINE_COUNT, -BASELINE_COUNT)
    .filter(isPeak);
}

/** Returns the turn at `index` less the mean turn beside it: 0 on an arc, the angle of a corner. */
function measureSharpness(points, index) {
  const measureTurnAt = shift => measureTurn(points, clamp(index + shift, 1, points.length - 2));
  const sideTurn = (measureTurnAt(-BASELINE_COUNT) + measureTurnAt(BASELINE_COUNT)) / 2;
  return Math.abs(measureTurnAt(0) - sideTurn);
}

/** Returns the number of kinks of `points` that are not a rounded apex. */
export function countCorners(points) {
  return findKinks(points).filter(index => measureSharpness(points, index) > MIN_CORNER_SHARPNESS)
    .length;
}

/** Returns whether `points` never turn back and bend sharply at one place at most, one way. */
export function hasContourShape(points) {
  const sharpTurns = points
    .map((_, index) => ({ index, turn: measureTurn(points, index) }))
    .slice(2 * BASELINE_COUNT, -2 * BASELINE_COUNT)
    .filter(({ turn }) => Math.abs(turn) > MIN_SHARP_TURN);
  const [first] = sharpTurns;
  return (
    measureHeadingRange(points) < MAX_HEADING_RANGE &&
    sharpTurns.every(({ index }) => measureSharpness(points, index) < MAX_APEX_SHARPNESS) &&
    sharpTurns.every(
      ({ index, turn }) => turn * first.turn > 0 && index - first.index < MAX_APEX_POINT_COUNT,
    )
  );
}
