import { applyTransform, fitBounds, getBounds } from './bounds';
import { getMmPerPx, isAligned, isCalibrated, isMeasurable } from './calibration';
import { compareTracings, getGapAtX, getPeakPair } from './compareTracings';
import { toAlignedFrame, toUprightFrame } from './frames';
import { isNamedLocation } from './locations';
import { getGrid, toGapPath, toSvgPath } from './svgPaths';

function isMetricDisplay(tracings, comparison) {
  return tracings.length === 1 ? isMeasurable(tracings[0]) : !comparison.visualOnly;
}

function getExtent(points) {
  const { width, height } = getBounds(points);
  return Math.max(width, height) || 1;
}

const scalePoints = (points, scale) => points.map(({ x, y }) => ({ x: x * scale, y: y * scale }));

// The largest contour gets an extent of 1. Relative sizes are kept only if every scale is known.
function getNormalizedContours(tracings) {
  const contours = tracings.map(toUprightFrame);
  if (!tracings.every(isCalibrated)) {
    return contours.map(points => scalePoints(points, 1 / getExtent(points)));
  }
  const scaled = contours.map((points, index) => scalePoints(points, getMmPerPx(tracings[index])));
  const maxExtent = Math.max(...scaled.map(getExtent));
  return scaled.map(points => scalePoints(points, 1 / maxExtent));
}

/** Returns one point array per tracing: in mm if they are comparable, otherwise unitless. */
export function getDisplayContours(tracings, comparison = compareTracings(tracings)) {
  return isMetricDisplay(tracings, comparison)
    ? tracings.map(toAlignedFrame)
    : getNormalizedContours(tracings);
}

/** Returns `getGapAtX(pair, xMm)` with its position `{x, baselineY, comparedY}` in box units. */
export function getGapMarker(pair, xMm, transform) {
  const gap = getGapAtX(pair, xMm);
  const baselinePoint = applyTransform({ x: gap.xMm, y: gap.baselineYMm }, transform);
  const comparedPoint = applyTransform({ x: gap.xMm, y: gap.comparedYMm }, transform);
  return { ...gap, x: baselinePoint.x, baselineY: baselinePoint.y, comparedY: comparedPoint.y };
}

function getOrientationMarks(tracings) {
  if (!tracings.every(isAligned)) {
    return null;
  }
  return tracings.every(isNamedLocation) ? 'sides' : 'markedEnd';
}

/**
 * Lays out one or more tracings in `box` (`{width, height, padding}`) under one shared transform.
 * An overlay draws every contour; side by side draws one per panel of that size. The grid, the gap
 * areas and the peak exist only when `isMetric`.
 */
export function layoutContours(tracings, box, comparison = compareTracings(tracings)) {
  const isMetric = isMetricDisplay(tracings, comparison);
  const contours = getDisplayContours(tracings, comparison);
  const transform = fitBounds(getBounds([].concat(...contours)), box);
  const peakPair = comparison.visualOnly ? null : getPeakPair(comparison.pairs);
  return {
    isMetric,
    transform,
    contours: contours.map((points, index) => ({
      tracingId: tracings[index].id,
      path: toSvgPath(points, transform),
    })),
    gaps: comparison.pairs.map(pair => ({
      tracingId: pair.tracingId,
      path: toGapPath(pair, transform),
    })),
    peak: peakPair && getGapMarker(peakPair, peakPair.peakXMm, transform),
    grid: isMetric ? getGrid(transform, box) : null,
    midlineX: tracings.every(isAligned) ? transform.offsetX : null,
    orientationMarks: getOrientationMarks(tracings),
  };
}
