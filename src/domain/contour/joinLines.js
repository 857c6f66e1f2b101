// Joins the parts of a line that something wide hides, such as a word in thick marker.
import { hasContourShape } from './contourShape';
import { findJoint, listExits } from './findJoint';
import { getBorderDistance } from './grayImage';
import { STEP_PX } from './lineFilter';
import {
  BASELINE_COUNT,
  getDistance,
  getPose,
  getTurn,
  interpolateGap,
  isStraight,
  sumScores,
} from './polyline';
import { getContrast, sampleProfile } from './profile';
import { getRatio } from './statistics';

const MIN_PART_SCORE = 10;
const MAX_PART_COUNT = 24;
const MAX_PEN_RATIO = 1.8;

/** Bare paper is bridged only if the gap is short and the line turns slightly. */
const MAX_PEN_SKIP_PX = 90;
const MAX_SLIGHT_TURN = 0.4;
const OBSTACLE_RADIUS_PX = 16;
const MIN_OBSTRUCTED_FRACTION = 0.5;

function isSamePen(first, second) {
  return (
    getRatio(first.contrast, second.contrast) < MAX_PEN_RATIO &&
    getRatio(first.lineWidth, second.lineWidth) < MAX_PEN_RATIO
  );
}

/** Returns the gray level of the paper beside a part, shortly before it stops at `exit`. */
function measurePaperLevel(image, exit) {
  const pose = getPose(exit.points, exit.index - BASELINE_COUNT, 1);
  return Math.max(...sampleProfile(image, pose, OBSTACLE_RADIUS_PX, 1));
}

/** Returns whether most of `gap` passes marks at least as dark as a pen of `contrast`. */
function isObstructed(image, gap, contrast, paperLevel) {
  const markedCount = gap.filter((_, index) => {
    const profile = sampleProfile(image, getPose(gap, index, 1), OBSTACLE_RADIUS_PX, 1);
    return getContrast(paperLevel - Math.min(...profile), paperLevel) > contrast;
  }).length;
  return markedCount >= MIN_OBSTRUCTED_FRACTION * gap.length;
}

function toPart(line) {
  return { ...line, exits: listExits(line.points), isStraight: isStraight(line) };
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
  const paperLevel = Math.min(measurePaperLevel(image, exit), measurePaperLevel(image, entry));
  const isPlausible =
    !isCorner &&
    gap.every(point => getBorderDistance(image, point) > STEP_PX) &&
    hasContourShape(points) &&
    (isPenSkip || isObstructed(image, gap, contrast, paperLevel));
  const line = { points, score: sumScores(points), contrast, lineWidth };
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
