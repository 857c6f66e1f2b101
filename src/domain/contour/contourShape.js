import { BASELINE_COUNT, measureHeadingRange, measureTurn } from './polyline';

const MAX_HEADING_RANGE = 0.92 * Math.PI;
const MIN_KINK_TURN = 0.4;
const MIN_SHARP_TURN = 0.6;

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

/** Returns whether `points` never turn back and bend sharply at one place at most, one way. */
export function hasContourShape(points) {
  const sharpTurns = points
    .map((_, index) => ({ index, turn: measureTurn(points, index) }))
    .slice(2 * BASELINE_COUNT, -2 * BASELINE_COUNT)
    .filter(({ turn }) => Math.abs(turn) > MIN_SHARP_TURN);
  const [first] = sharpTurns;
  return (
    measureHeadingRange(points) < MAX_HEADING_RANGE &&
    sharpTurns.every(
      ({ index, turn }) => turn * first.turn > 0 && index - first.index < MAX_APEX_POINT_COUNT,
    )
  );
}
