// An orbit is {yaw, pitch, zoom, panX, panY}. Angles are in radians; yaw 0 looks along -z. The pan
// is a fraction of the viewport, so that an orbit stays valid when the viewport is resized.

export const DEFAULT_ORBIT = { yaw: -0.45, pitch: 0.18, zoom: 1, panX: 0, panY: 0 };
const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;
const MAX_PITCH = 1.45;
const RADIANS_PER_POINT = 0.01;

function clampMagnitude(value, limit) {
  'worklet';
  return Math.min(limit, Math.max(-limit, value));
}

/** Returns `orbit` after a drag of (`deltaX`, `deltaY`) points; the model follows the finger. */
export function rotateOrbit(orbit, deltaX, deltaY) {
  'worklet';
  return {
    ...orbit,
    yaw: orbit.yaw - deltaX * RADIANS_PER_POINT,
    pitch: clampMagnitude(orbit.pitch + deltaY * RADIANS_PER_POINT, MAX_PITCH),
  };
}

/** Returns `orbit` panned by fractions of the viewport, limited so that the model stays in view. */
export function panOrbit(orbit, deltaX, deltaY) {
  'worklet';
  const limit = (orbit.zoom - MIN_ZOOM) / 2;
  return {
    ...orbit,
    panX: clampMagnitude(orbit.panX + deltaX, limit),
    panY: clampMagnitude(orbit.panY + deltaY, limit),
  };
}

/** Returns `orbit` zoomed by `factor` about an anchor in viewport fractions from the centre. */
export function zoomOrbit(orbit, factor, anchorX, anchorY) {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, orbit.zoom * factor));
  const growth = zoom / orbit.zoom - 1;
  return panOrbit(
    { ...orbit, zoom },
    (orbit.panX - anchorX) * growth,
    (orbit.panY - anchorY) * growth,
  );
}

/** Returns the angle equivalent to `targetYaw` that is the shortest turn from `currentYaw`. */
export function getNearestYaw(currentYaw, targetYaw) {
  'worklet';
  const fullTurn = 2 * Math.PI;
  return targetYaw + Math.round((currentYaw - targetYaw) / fullTurn) * fullTurn;
}
