import { getBounds } from './bounds';
import { isAligned, isCalibrated, isMeasurable } from './calibration';
import { toAlignedFrame } from './frames';
import { getLocationKey } from './locations';
import { sampleContour, TOLERANCE_MM } from './sampleContour';

const MIN_SHARED_SPAN_MM = 20;
// Bounds the sample arrays. A 20,000 px photo at the coarsest valid scale stays within it.
const MAX_SHARED_SPAN_MM = 2000000;

function toContour(tracing) {
  const points = toAlignedFrame(tracing);
  return { points, bounds: getBounds(points) };
}

function getSharedSpan(first, second) {
  const startMm = Math.max(first.bounds.minX, second.bounds.minX);
  return { startMm, lengthMm: Math.min(first.bounds.maxX, second.bounds.maxX) - startMm };
}

function getSpanReasonCode(baselineContour, contour) {
  const { lengthMm } = getSharedSpan(baselineContour, contour);
  if (lengthMm > MAX_SHARED_SPAN_MM) {
    return 'longSharedSpan';
  }
  return lengthMm >= MIN_SHARED_SPAN_MM - TOLERANCE_MM ? null : 'shortSharedSpan';
}

function findReasons(tracings, contours) {
  return tracings.flatMap((tracing, index) => {
    const isSameLocation = getLocationKey(tracing) === getLocationKey(tracings[0]);
    const hasSpan = index > 0 && isSameLocation && contours[0] && contours[index];
    const codes = [
      !isCalibrated(tracing) && 'notCalibrated',
      !isAligned(tracing) && 'notAligned',
      !isSameLocation && 'differentLocation',
      hasSpan && getSpanReasonCode(contours[0], contours[index]),
    ];
    return codes.filter(Boolean).map(code => ({ tracingId: tracing.id, code }));
  });
}

function measurePair(baselineContour, contour) {
  const { startMm, lengthMm } = getSharedSpan(baselineContour, contour);
  const sampleCount = Math.floor(lengthMm + TOLERANCE_MM) + 1;
  const baselineYs = sampleContour(baselineContour.points, startMm, sampleCount);
  const comparedYs = sampleContour(contour.points, startMm, sampleCount);
  let peakGapMm = 0;
  let peakIndex = 0;
  let gapSumMm = 0;
  for (let index = 0; index < sampleCount; index++) {
    const gapMm = Math.abs(baselineYs[index] - comparedYs[index]);
    gapSumMm += gapMm;
    if (gapMm > peakGapMm) {
      peakGapMm = gapMm;
      peakIndex = index;
    }
  }
  return {
    peakGapMm,
    meanGapMm: gapSumMm / sampleCount,
    peakXMm: startMm + peakIndex,
    spanStartMm: startMm,
    baselineYs,
    comparedYs,
  };
}

/** Returns the first of `pairs` with the greatest peak gap. */
export function getPeakPair(pairs) {
  return pairs.reduce((peakPair, pair) => (pair.peakGapMm > peakPair.peakGapMm ? pair : peakPair));
}

/**
 * Measures each of `tracings` against the first, the baseline. The unrounded `peakGapMm` and
 * `meanGapMm` are those of the pair with the greatest peak. If any tracing is not comparable, the
 * result is `visualOnly`, holds no figure, and `reasons` names each cause.
 */
export function compareTracings(tracings) {
  const hasPair = tracings.length > 1;
  const contours = tracings.map(tracing =>
    hasPair && isMeasurable(tracing) ? toContour(tracing) : null,
  );
  const reasons = findReasons(tracings, contours);
  if (reasons.length > 0 || !hasPair) {
    return { visualOnly: true, peakGapMm: null, meanGapMm: null, reasons, pairs: [] };
  }
  const pairs = tracings.slice(1).map((tracing, index) => ({
    tracingId: tracing.id,
    ...measurePair(contours[0], contours[index + 1]),
  }));
  const { peakGapMm, meanGapMm } = getPeakPair(pairs);
  return { visualOnly: false, peakGapMm, meanGapMm, reasons, pairs };
}

/** Returns the sample of `pair` nearest to `xMm`, which is clamped to the shared span. */
export function getGapAtX({ spanStartMm, baselineYs, comparedYs }, xMm) {
  const index = Math.min(Math.max(Math.round(xMm - spanStartMm), 0), baselineYs.length - 1);
  return {
    xMm: spanStartMm + index,
    baselineYMm: baselineYs[index],
    comparedYMm: comparedYs[index],
    gapMm: Math.abs(baselineYs[index] - comparedYs[index]),
  };
}
