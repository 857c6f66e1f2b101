export const MIN_SCALE_LENGTH_MM = 1;
export const MAX_SCALE_LENGTH_MM = 2000;
export const MIN_SCALE_DISTANCE_PX = 20;

const isFinitePoint = point => Number.isFinite(point?.x) && Number.isFinite(point?.y);

/** Returns the tracing's scale, or null unless its length and both points are set and in range. */
export function getMmPerPx({ scalePx1, scalePx2, scaleLengthMm }) {
  if (!isFinitePoint(scalePx1) || !isFinitePoint(scalePx2) || !Number.isFinite(scaleLengthMm)) {
    return null;
  }
  const distancePx = Math.hypot(scalePx2.x - scalePx1.x, scalePx2.y - scalePx1.y);
  const isValid =
    distancePx >= MIN_SCALE_DISTANCE_PX &&
    scaleLengthMm >= MIN_SCALE_LENGTH_MM &&
    scaleLengthMm <= MAX_SCALE_LENGTH_MM;
  return isValid ? scaleLengthMm / distancePx : null;
}

export function isCalibrated(tracing) {
  return getMmPerPx(tracing) !== null;
}

export function isAligned({ alignOrigin, alignAngleRad }) {
  return isFinitePoint(alignOrigin) && Number.isFinite(alignAngleRad);
}

export function isMeasurable(tracing) {
  return isCalibrated(tracing) && isAligned(tracing);
}

/** Derives the state from the scale and alignment fields. The stored `state` is never read. */
export function getTracingState(tracing) {
  if (isAligned(tracing)) {
    return isCalibrated(tracing) ? 'calibrated_aligned' : 'aligned';
  }
  return isCalibrated(tracing) ? 'calibrated' : 'draft';
}
