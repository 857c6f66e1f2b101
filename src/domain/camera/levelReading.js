export const MAX_LEVEL_TILT_DEGREES = 2;
const STABLE_DURATION_MS = 1000;

/** A steady hand stays within this angle of where it settled. */
const MAX_STABLE_DRIFT_DEGREES = 1;

/** After a longer gap between samples, as in the background, stability is unknown. */
const MAX_SAMPLE_GAP_MS = 500;

const toDegrees = radians => (radians * 180) / Math.PI;

/**
 * Splits gravity into its component `along` the nearest device axis and the remainder, as the
 * direction in which a bubble would float on screen (y downwards).
 */
function splitGravity({ x, y, z }) {
  if (Math.abs(z) >= Math.max(Math.abs(x), Math.abs(y))) {
    return { pose: 'flat', along: Math.abs(z), bubbleX: -x, bubbleY: y };
  }
  if (Math.abs(y) >= Math.abs(x)) {
    return { pose: 'upright', along: Math.abs(y), bubbleX: -x, bubbleY: z * Math.sign(y) };
  }
  return { pose: 'upright', along: Math.abs(x), bubbleX: -z * Math.sign(x), bubbleY: y };
}

/**
 * Returns the angle from the nearest level `pose` ('flat' or 'upright'), in total and per screen
 * axis. In `gravity`, x points to the right of the screen, y to its top and z out of it.
 */
export function measureTilt(gravity) {
  const { pose, along, bubbleX, bubbleY } = splitGravity(gravity);
  return {
    pose,
    tiltDegrees: toDegrees(Math.atan2(Math.hypot(bubbleX, bubbleY), along)),
    bubbleDegrees: {
      x: toDegrees(Math.atan2(bubbleX, along)),
      y: toDegrees(Math.atan2(bubbleY, along)),
    },
  };
}

function isStillSettled(previousReading, tilt, timeMs) {
  if (!previousReading?.anchor || timeMs - previousReading.timeMs > MAX_SAMPLE_GAP_MS) {
    return false;
  }
  const { x, y } = previousReading.anchor.bubbleDegrees;
  const driftDegrees = Math.hypot(tilt.bubbleDegrees.x - x, tilt.bubbleDegrees.y - y);
  return driftDegrees <= MAX_STABLE_DRIFT_DEGREES;
}

/**
 * Reduces a gravity sample into a reading, starting from null. Its `status` is 'tilted',
 * 'settling' (level, but not yet stable) or 'level'. `anchor` is where and when it settled.
 */
export function updateLevelReading(previousReading, { gravity, timeMs }) {
  const tilt = measureTilt(gravity);
  if (tilt.tiltDegrees >= MAX_LEVEL_TILT_DEGREES) {
    return { ...tilt, timeMs, anchor: null, status: 'tilted' };
  }
  const anchor = isStillSettled(previousReading, tilt, timeMs)
    ? previousReading.anchor
    : { bubbleDegrees: tilt.bubbleDegrees, timeMs };
  const isStable = timeMs - anchor.timeMs >= STABLE_DURATION_MS;
  return { ...tilt, timeMs, anchor, status: isStable ? 'level' : 'settling' };
}
