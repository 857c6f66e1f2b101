// A beam search along one line. At a crossing, a fork or a gap it keeps several hypotheses until
// the ink further on decides between them.
import { getNoiseRatio } from './background';
import { getBorderDistance } from './grayImage';
import {
  correctFilter,
  createFilter,
  getOffsetVariance,
  predictFilter,
  STEP_PX,
} from './lineFilter';
import { measureCrossSection } from './profile';
import { scoreGap, scoreValley } from './scoreValley';
import { getMedian } from './statistics';

const BEAM_WIDTH = 5;
const ROW_COUNT = 5;
const MAX_SEARCH_RADIUS_PX = 10;
const MIN_NOISE_RATIO = 0.7;
const CONTRAST_ADAPTATION_RATE = 0.06;

/** A hypothesis ends this far below the best score; less while the line is still unconfirmed. */
const MAX_SCORE_DROP = 16;
const MIN_SCORE_DROP = 2.5;

/** Hypotheses closer than both limits follow the same line. */
const MERGE_DISTANCE_PX = 1;
const MERGE_ANGLE = 0.06;

/** Limits that end a search around a closed shape, such as the ring left by a cup. */
const MAX_TURN = 1.4 * Math.PI;
const MAX_CURVATURE = 0.12;

function expandHypothesis(scene, parent, lineWidth, children) {
  const { image, background } = scene;
  const prediction = predictFilter(parent.filter);
  if (getBorderDistance(image, prediction) < 0) {
    return;
  }
  scene.stepCount++;
  const { score, penContrast } = parent;
  const spread = Math.sqrt(getOffsetVariance(prediction));
  const searchRadius = Math.min(MAX_SEARCH_RADIUS_PX, Math.ceil(2.5 * spread + 1));
  const { level, valleys } = measureCrossSection(image, prediction, {
    lineWidth,
    searchRadius,
    rowCount: ROW_COUNT,
  });
  for (let index = 0; index < valleys.length; index++) {
    const valley = valleys[index];
    if (getNoiseRatio(background, valley) >= MIN_NOISE_RATIO) {
      const stepScore = scoreValley(background, prediction, valley, penContrast);
      children.push({
        parent,
        filter: correctFilter(prediction, valley.offset),
        score: score + stepScore,
        penContrast: penContrast * (valley.contrast / penContrast) ** CONTRAST_ADAPTATION_RATE,
        isOnInk: true,
        lastValley: stepScore > 0 ? valley : parent.lastValley,
      });
    }
  }
  children.push({
    parent,
    filter: prediction,
    score: score + scoreGap(level, parent.lastValley),
    penContrast,
    isOnInk: false,
    lastValley: parent.lastValley,
  });
}

function isSameLine({ filter: first }, { filter: second }) {
  const offset =
    (second.y - first.y) * Math.cos(first.heading) - (second.x - first.x) * Math.sin(first.heading);
  return (
    Math.abs(offset) < MERGE_DISTANCE_PX &&
    Math.abs(first.heading - second.heading) < MERGE_ANGLE &&
    Math.abs(first.x - second.x) + Math.abs(first.y - second.y) < 2 * STEP_PX
  );
}

function pruneHypotheses(hypotheses, minScore, startHeading) {
  const beam = [];
  hypotheses.sort((first, second) => second.score - first.score);
  for (let index = 0; index < hypotheses.length && beam.length < BEAM_WIDTH; index++) {
    const hypothesis = hypotheses[index];
    if (
      hypothesis.score >= minScore &&
      Math.abs(hypothesis.filter.heading - startHeading) < MAX_TURN &&
      Math.abs(hypothesis.filter.curvature) < MAX_CURVATURE &&
      !beam.some(kept => isSameLine(kept, hypothesis))
    ) {
      beam.push(hypothesis);
    }
  }
  return beam;
}

/** Returns the hypotheses from the best end of the line back to `seed`, in that order. */
function followDirection(scene, seed, heading, initialScore) {
  const filter = createFilter({ x: seed.x, y: seed.y, heading });
  let best = {
    parent: null,
    filter,
    score: initialScore,
    penContrast: seed.valley.contrast,
    isOnInk: true,
    lastValley: seed.valley,
  };
  let beam = [best];
  const maxStepCount = (2 * (scene.image.width + scene.image.height)) / STEP_PX;
  for (let step = 0; step < maxStepCount && beam.length > 0; step++) {
    const children = [];
    beam.forEach(parent => expandHypothesis(scene, parent, seed.lineWidth, children));
    const scoreDrop = Math.min(MAX_SCORE_DROP, MIN_SCORE_DROP + best.score / 2);
    beam = pruneHypotheses(children, best.score - scoreDrop, heading);
    if (beam.length > 0 && beam[0].score > best.score) {
      best = beam[0];
    }
  }
  const path = [];
  for (let hypothesis = best; hypothesis !== null; hypothesis = hypothesis.parent) {
    path.push(hypothesis);
  }
  return path;
}

function toPoint({ parent, filter, score, isOnInk, lastValley }) {
  const { x, y } = filter;
  return { x, y, score: parent ? score - parent.score : 0, isOnInk, contrast: lastValley.contrast };
}

/**
 * Follows the line through `seed` to both ends, adding the work done to `scene.stepCount`. Returns
 * `{points, score, contrast, lineWidth}`; a point is `{x, y, score, isOnInk, contrast}`.
 */
export function followLine(scene, seed) {
  const forward = followDirection(scene, seed, seed.heading, 0);
  const backward = followDirection(scene, seed, seed.heading + Math.PI, forward[0].score);
  const path = backward.concat(forward.slice(0, -1).reverse());
  return {
    points: path.map(toPoint),
    score: backward[0].score,
    contrast: getMedian(path.map(({ penContrast }) => penContrast)),
    lineWidth: seed.lineWidth,
  };
}
