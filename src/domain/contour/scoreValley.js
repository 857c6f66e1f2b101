// The score of one step along a line. Positive values are evidence of the pen being followed.
import { clamp } from '../clamp';
import { getNoiseRatio, getRulingRatio } from './background';
import { getOffsetVariance } from './lineFilter';

/** A step without a valley crosses either bare paper or other ink, which may hide the line. */
const BARE_GAP_SCORE = -1;
const HIDDEN_GAP_SCORE = -0.25;

const MAX_EVIDENCE = 2;
const EVIDENCE_PER_LOG_RATIO = 3;

/** Ruling neither confirms nor refutes a pen line, which may run along it for a while. */
const RULING_EVIDENCE = -0.15;

/** Pen pressure may change the contrast by this log ratio at no cost. */
const CONTRAST_TOLERANCE = 0.25;
const FAINTER_COST = 2.5;
const DARKER_COST = 2.5;
const MAX_CONTRAST_COST = 3;

/** Variance in px² of the predicted offset along an unbroken, gently curved line. */
const STEADY_OFFSET_VARIANCE = 0.5;

function getEvidence(background, valley, pose) {
  const overNoise = EVIDENCE_PER_LOG_RATIO * Math.log(getNoiseRatio(background, valley));
  const overRuling = EVIDENCE_PER_LOG_RATIO * Math.log(getRulingRatio(background, valley, pose));
  return Math.min(overNoise, clamp(overRuling, RULING_EVIDENCE, MAX_EVIDENCE));
}

function getContrastCost(valley, penContrast) {
  const logRatio = Math.log(valley.contrast / penContrast);
  const excess = Math.max(0, Math.abs(logRatio) - CONTRAST_TOLERANCE);
  return Math.min(MAX_CONTRAST_COST, excess * (logRatio < 0 ? FAINTER_COST : DARKER_COST));
}

/** Returns the negative log-likelihood of `offset` under a Student's t distribution. */
function getOffsetCost(prediction, offset) {
  const variance = getOffsetVariance(prediction);
  const spreadCost = Math.max(0, Math.log(variance / STEADY_OFFSET_VARIANCE) / 2);
  return spreadCost + 2.5 * Math.log(1 + (offset * offset) / (4 * variance));
}

/** Scores a step that finds no line where the image has the gray `level`. */
export function scoreGap(level, lastValley) {
  return level < lastValley.level + 0.3 * lastValley.depth ? HIDDEN_GAP_SCORE : BARE_GAP_SCORE;
}

/** Scores `valley` as the continuation of a line of `penContrast` expected at `prediction`. */
export function scoreValley(background, prediction, valley, penContrast) {
  return (
    getEvidence(background, valley, prediction) -
    getContrastCost(valley, penContrast) -
    getOffsetCost(prediction, valley.offset)
  );
}
