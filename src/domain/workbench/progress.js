// What the editor's state means for the fitter: the figures, the advice and the next action.
import {
  getBounds,
  getMmPerPx,
  isCalibrated,
  MIN_SCALE_DISTANCE_PX,
  toUprightFrame,
} from '../geometry';
import { MIN_TRACING_POINTS } from '../validation/limits';
import { getDistance } from './polyline';
import { ADVISED_REFERENCE_PX, parseReferenceLength } from './referenceLength';
import { getAxisAngle } from './tracingDocument';

export function getStep(tool) {
  return tool === 'scale' || tool === 'align' ? tool : 'contour';
}

export function hasEnoughPoints({ points }) {
  return points.length >= MIN_TRACING_POINTS;
}

/** Returns the document as a Tracing that takes the placed axis as confirmed, for previews. */
export function toPreviewTracing(document) {
  const hasAxis = document.axisPx1 !== null;
  return { ...document, id: 'preview', alignAngleRad: hasAxis ? getAxisAngle(document) : null };
}

/** Returns the contour's extent along the axis, or null without a scale or a contour. */
export function getWidthMm(document) {
  const mmPerPx = getMmPerPx(document);
  return mmPerPx === null || document.points.length < 2
    ? null
    : getBounds(toUprightFrame(toPreviewTracing(document))).width * mmPerPx;
}

/** Returns 'unplaced', 'tooClose', 'short' or 'good' for the two scale points. */
export function rateReference({ scalePx1, scalePx2 }) {
  if (scalePx1 === null || scalePx2 === null) {
    return 'unplaced';
  }
  const distancePx = getDistance(scalePx1, scalePx2);
  if (distancePx < MIN_SCALE_DISTANCE_PX) {
    return 'tooClose';
  }
  return distancePx < ADVISED_REFERENCE_PX ? 'short' : 'good';
}

function isLengthConfirmed(document, lengthInput) {
  return parseReferenceLength(lengthInput).lengthMm === document.scaleLengthMm;
}

/** Returns 'findContour', 'confirmScale', 'confirmAlignment', 'openScale', 'openAlign' or 'save'. */
export function getNextAction(document, tool, lengthInput) {
  if (getStep(tool) === 'contour' && document.points.length === 0) {
    return 'findContour';
  }
  if (tool === 'scale' && !(isCalibrated(document) && isLengthConfirmed(document, lengthInput))) {
    return 'confirmScale';
  }
  if (tool === 'align') {
    return document.isAlignmentConfirmed ? 'save' : 'confirmAlignment';
  }
  if (!isCalibrated(document)) {
    return 'openScale';
  }
  return document.isAlignmentConfirmed ? 'save' : 'openAlign';
}

/** Lists the work that a save would drop, from 'scale', 'length' and 'alignment'. */
export function listUnconfirmedWork(document, lengthInput) {
  const isUnconfirmed = {
    scale: document.scalePx1 !== null && !isCalibrated(document),
    length: isCalibrated(document) && !isLengthConfirmed(document, lengthInput),
    alignment: document.alignOrigin !== null && !document.isAlignmentConfirmed,
  };
  return Object.keys(isUnconfirmed).filter(name => isUnconfirmed[name]);
}
