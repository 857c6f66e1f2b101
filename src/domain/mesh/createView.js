import { addScaledVector, getDotProduct, lerpVectors, subtractVectors } from './vector';

/** Distance from the eye to the target, in bounding radii. Zoom changes only the focal length. */
const EYE_DISTANCE_RADII = 5;
const VIEWPORT_FILL = 0.9;
/** Leaves room for perspective, which enlarges the near side of a pitched mesh. */
const HEIGHT_MARGIN = 1.2;

/**
 * Returns the perspective camera that fits `mesh` in a `{width, height}` viewport at zoom 1.
 * `right`, `up` and `back` are its axes in model space.
 */
export function createView(mesh, orbit, explode, viewport) {
  'worklet';
  const center = lerpVectors(mesh.extent.center, mesh.explodedExtent.center, explode);
  const halfSize = lerpVectors(mesh.extent.halfSize, mesh.explodedExtent.halfSize, explode);
  const radius = Math.hypot(halfSize[0], halfSize[1], halfSize[2]) || 1;
  const horizontalRadius = Math.hypot(halfSize[0], halfSize[2]);

  const sinYaw = Math.sin(orbit.yaw);
  const cosYaw = Math.cos(orbit.yaw);
  const sinPitch = Math.sin(orbit.pitch);
  const cosPitch = Math.cos(orbit.pitch);
  const back = [sinYaw * cosPitch, sinPitch, cosYaw * cosPitch];

  const projectedHalfHeight = Math.hypot(halfSize[1] * HEIGHT_MARGIN, horizontalRadius * sinPitch);
  const fitScale =
    (VIEWPORT_FILL / 2) *
    Math.min(viewport.width / horizontalRadius, viewport.height / projectedHalfHeight);
  const distance = radius * EYE_DISTANCE_RADII;
  const focusOffset = subtractVectors(mesh.focus, mesh.extent.center);
  const target = addScaledVector(center, focusOffset, 1 - 1 / (orbit.zoom * orbit.zoom));

  return {
    eye: addScaledVector(target, back, distance),
    right: [cosYaw, 0, -sinYaw],
    up: [-sinYaw * sinPitch, cosPitch, -cosYaw * sinPitch],
    back,
    center,
    radius,
    explode,
    groundY: center[1] - halfSize[1],
    focalLength: fitScale * orbit.zoom * distance,
    originX: viewport.width * (0.5 + orbit.panX),
    originY: viewport.height * (0.5 + orbit.panY),
  };
}

/**
 * Returns the row-major 3x3 matrix that maps the unit circle to the screen image of the ground
 * ellipse under `extent`.
 */
export function getGroundMatrix(view, extent) {
  'worklet';
  const columns = [
    [extent.halfSize[0], 0, 0],
    [0, 0, extent.halfSize[2]],
    subtractVectors([extent.center[0], view.groundY, extent.center[2]], view.eye),
  ].map(vector => {
    const depth = -getDotProduct(vector, view.back);
    return [
      view.originX * depth + view.focalLength * getDotProduct(vector, view.right),
      view.originY * depth - view.focalLength * getDotProduct(vector, view.up),
      depth,
    ];
  });
  return [0, 1, 2].flatMap(row => columns.map(column => column[row] / columns[2][2]));
}
