// Joins the parts of a line that something wide hides, such as a word in thick marker.
import { hasContourShape } from './contourShape';
import { getBorderDistance } from './grayImage';
import { STEP_PX } from './lineFilter';
import {
  BASELINE_COUNT,
  getDistance,
  getHeading,
  getPose,
  getTurn,
  interpolateGap,
  isStraight,
} from './polyline';
import { getContrast, sampleProfile } from './profile';

const MIN_PART_SCORE = 10;
const MAX_PART_COUNT = 24;
const MAX_GAP_PX = 220;
const MAX_PEN_RATIO = 1.8;

/** A part may lose this many points at the joint, where it can stray into the obstacle. */
const MAX_TRIM_COUNT = 12;
const TRIM_STRIDE = 2;

/** Limits on the turn from each part into the gap, and the costs of a joint. */
const MAX_TURN = 1.2;
const GAP_COST_PER_PX = 0.06;
const TURN_COST = 7;
const ASYMMETRY_COST = 40;
const MAX_JOINT_COST = 42;

const MAX_COST_TO_SCORE = 0.7;

/** Bare paper is bridged only if the gap is short and the line turns slightly. */
const MAX_PEN_SKIP_PX = 90;
const MAX_SLIGHT_TURN = 0.4;
const OBSTACLE_RADIUS_PX = 16;
const MIN_OBSTRUCTED_FRACTION = 0.5;

const getRatio = (first, second) => Math.max(first / second, second / first);

function isSamePen(first, second) {
  return (
    getRatio(first.contrast, second.contrast) < MAX_PEN_RATIO &&
    getRatio(first.lineWidth, second.lineWidth) < MAX_PEN_RATIO
  );
}

/** Returns the places at which `points` may stop before a joint that follows its last point. */
function listExits(points) {
  const exits = [];
  let lostScore = 0;
  const minIndex = Math.max(BASELINE_COUNT, points.length - 1 - MAX_TRIM_COUNT);
  for (let index = points.length - 1; index >= minIndex; index--) {
    if ((points.length - 1 - index) % TRIM_STRIDE === 0) {
      const { x, y } = points[index];
      const heading = getHeading(points[index - BASELINE_COUNT], points[index]);
      exits.push({ x, y, heading, points, index, lostScore });
    }
    lostScore += points[index].score;
  }
  return exits;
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
function findJoint(first, second) {
  const maxCost = Math.min(MAX_JOINT_COST, MAX_COST_TO_SCORE * Math.min(first.score, second.score));
  let joint = null;
  for (const exit of first.exits) {
    for (const entry of second.exits) {
      const cost = getGapCost(exit, entry) + exit.lostScore + entry.lostScore;
      if (cost < (joint?.cost ?? maxCost)) {
        joint = { exit, entry, cost };
      }
    }
  }
  return joint;
}

/** Returns whether most of `gap` passes marks at least as dark as a pen of `contrast`. */
function isObstructed(image, gap, contrast) {
  const markedCount = gap.filter((_, index) => {
    const profile = sampleProfile(image, getPose(gap, index, 1), OBSTACLE_RADIUS_PX, 1);
    const paperLevel = Math.max(...profile);
    const darkestLevel = Math.min(...profile);
    return getContrast(paperLevel - darkestLevel, paperLevel) > contrast;
  }).length;
  return markedCount >= MIN_OBSTRUCTED_FRACTION * gap.length;
}

function toPart(line) {
  const { points } = line;
  const exits = listExits(points).concat(listExits(points.slice().reverse()));
  return { ...line, exits, isStraight: isStraight(line) };
}

/** Returns `{first, second, cost, line}` if the two parts can form one contour, else null. */
function joinParts(image, first, second) {
  const joint = isSamePen(first, second) ? findJoint(first, second) : null;
  if (joint === null) {
    return null;
  }
  const { exit, entry, cost } = joint;
  const entryHeading = entry.heading + Math.PI;
  const gap = interpolateGap(exit, { x: entry.x, y: entry.y, heading: entryHeading }, STEP_PX);
  const points = [
    ...exit.points.slice(0, exit.index + 1),
    ...gap.map(({ x, y }) => ({ x, y, score: 0, isOnInk: false })),
    ...entry.points.slice(0, entry.index + 1).reverse(),
  ];
  const { contrast, lineWidth } = first.score > second.score ? first : second;
  const isSlight = Math.abs(getTurn(exit.heading, entryHeading)) < MAX_SLIGHT_TURN;
  const isPenSkip = isSlight && getDistance(exit, entry) < MAX_PEN_SKIP_PX;
  const isCorner = !isSlight && first.isStraight && second.isStraight;
  const isPlausible =
    !isCorner &&
    gap.every(point => getBorderDistance(image, point) > STEP_PX) &&
    hasContourShape(points) &&
    (isPenSkip || isObstructed(image, gap, contrast));
  const line = { points, score: first.score + second.score - cost, contrast, lineWidth };
  return isPlausible ? { first, second, cost, line } : null;
}

/** Returns `lines` plus every line that results from joining them, cheapest joint first. */
export function joinLines(image, lines) {
  const joinedLines = [];
  let parts = [];
  let joins = [];
  const addPart = line => {
    const part = toPart(line);
    joins = joins.concat(parts.map(other => joinParts(image, part, other)).filter(Boolean));
    parts.push(part);
  };
  lines
    .filter(({ score }) => score >= MIN_PART_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_PART_COUNT)
    .forEach(addPart);
  while (joins.length > 0) {
    const best = joins.reduce((cheapest, join) => (join.cost < cheapest.cost ? join : cheapest));
    const isUnused = part => part !== best.first && part !== best.second;
    parts = parts.filter(isUnused);
    joins = joins.filter(({ first, second }) => isUnused(first) && isUnused(second));
    joinedLines.push(best.line);
    addPart(best.line);
  }
  return lines.concat(joinedLines);
}
