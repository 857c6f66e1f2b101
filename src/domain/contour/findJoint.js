// Chooses where two parts of a line meet: one of each part's exits, and the gap between them.
import { findKinks } from './contourShape';
import { STEP_PX } from './lineFilter';
import { BASELINE_COUNT, getDistance, getHeading, getTurn } from './polyline';

const MAX_GAP_PX = 300;

/** A part may lose this many points at the joint, where it can stray into the obstacle. */
const MAX_TRIM_COUNT = 12;
const TRIM_STRIDE = 2;
const TRIM_COST_PER_SCORE = 0.6;

/** A part may also stop this many points before a kink, where it may have taken a wrong turn. */
const KINK_MARGIN_COUNT = 3;
const KINK_EXIT_COST = 3;

/** Limits on the turn from each part into the gap, and the costs of a joint. */
const MAX_TURN = 1.2;
const GAP_COST_PER_PX = 0.06;
const TURN_COST = 7;
const ASYMMETRY_COST = 40;
const MAX_JOINT_COST = 42;

/** A short or faint part justifies only a cheap joint. */
const MAX_COST_TO_SCORE = 0.8;

function createExit(points, index, cost) {
  const { x, y } = points[index];
  const heading = getHeading(points[index - BASELINE_COUNT], points[index]);
  return { x, y, heading, points, index, cost };
}

function listForwardExits(points) {
  const exits = findKinks(points)
    .filter(index => index >= Math.max(points.length / 2, KINK_MARGIN_COUNT + BASELINE_COUNT))
    .map(index => createExit(points, index - KINK_MARGIN_COUNT, KINK_EXIT_COST));
  let lostScore = 0;
  const minIndex = Math.max(BASELINE_COUNT, points.length - 1 - MAX_TRIM_COUNT);
  for (let index = points.length - 1; index >= minIndex; index--) {
    if ((points.length - 1 - index) % TRIM_STRIDE === 0) {
      exits.push(createExit(points, index, TRIM_COST_PER_SCORE * lostScore));
    }
    lostScore += points[index].score;
  }
  return exits;
}

/** Returns the poses, towards either end, at which `points` may stop before a joint. */
export function listExits(points) {
  return listForwardExits(points).concat(listForwardExits(points.slice().reverse()));
}

/** A gap is cheapest if it is short and one circular arc continues both parts. */
function getGapCost(exit, entry) {
  const distance = getDistance(exit, entry);
  if (distance > MAX_GAP_PX || distance < STEP_PX) {
    return Infinity;
  }
  const heading = getHeading(exit, entry);
  const exitTurn = getTurn(exit.heading, heading);
  const entryTurn = getTurn(heading, entry.heading + Math.PI);
  if (Math.max(Math.abs(exitTurn), Math.abs(entryTurn)) > MAX_TURN) {
    return Infinity;
  }
  return (
    GAP_COST_PER_PX * distance +
    TURN_COST * Math.abs(exitTurn + entryTurn) +
    ASYMMETRY_COST * Math.abs(exitTurn - entryTurn)
  );
}

/** Returns the cheapest joint `{exit, entry, cost}` between two parts, or null. */
export function findJoint(first, second) {
  const maxCost = Math.min(MAX_JOINT_COST, MAX_COST_TO_SCORE * Math.min(first.score, second.score));
  let joint = null;
  for (const exit of first.exits) {
    for (const entry of second.exits) {
      const cost = getGapCost(exit, entry) + exit.cost + entry.cost;
      if (cost < (joint?.cost ?? maxCost)) {
        joint = { exit, entry, cost };
      }
    }
  }
  return joint;
}
