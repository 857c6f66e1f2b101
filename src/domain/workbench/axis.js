// Two handles give a line, which has two directions half a turn apart. The direction is the
// aligned frame's +x in image px, so it also decides which side of the line is down.

/** The default handles sit this fraction of the line's length inside the photo's edges. */
const HANDLE_INSET = 0.12;

export function reverseAngle(angleRad) {
  'worklet';
  return angleRad > 0 ? angleRad - Math.PI : angleRad + Math.PI;
}

/** Returns the direction of the line through two handles that is nearest to `referenceRad`. */
export function getAxisDirection(firstHandle, secondHandle, referenceRad) {
  'worklet';
  const angleRad = Math.atan2(secondHandle.y - firstHandle.y, secondHandle.x - firstHandle.x);
  return Math.cos(angleRad - referenceRad) >= 0 ? angleRad : reverseAngle(angleRad);
}

/** Returns `angleRad` or its reverse, whichever puts the contour's ends below its middle. */
export function orientEndsDownward(points, angleRad) {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  // The signed area between the contour and its chord does not depend on the point density.
  const rotated = points.map(({ x, y }) => ({
    x: x * cosine + y * sine,
    y: y * cosine - x * sine,
  }));
  const doubledArea = rotated.reduce((sum, point, index) => {
    const next = rotated[(index + 1) % rotated.length];
    return sum + point.x * next.y - next.x * point.y;
  }, 0);
  const chordWidth = rotated.length === 0 ? 0 : rotated[rotated.length - 1].x - rotated[0].x;
  return doubledArea * chordWidth >= 0 ? angleRad : reverseAngle(angleRad);
}

/** Returns 0, or a quarter turn if the contour runs down the photo, as on a sideways sheet. */
export function getDefaultAngle(points) {
  if (points.length < 2) {
    return 0;
  }
  const last = points[points.length - 1];
  return Math.abs(last.y - points[0].y) > Math.abs(last.x - points[0].x) ? Math.PI / 2 : 0;
}

function getDistanceToEdge(origin, directionX, directionY, imageSize) {
  const getAxisDistance = (start, direction, length) =>
    Math.abs(direction) < 1e-9 ? Infinity : ((direction > 0 ? length : 0) - start) / direction;
  return Math.min(
    getAxisDistance(origin.x, directionX, imageSize.width),
    getAxisDistance(origin.y, directionY, imageSize.height),
  );
}

/** Returns two handles far apart inside the photo, on the line through `origin` at `angleRad`. */
export function createAxisHandles(origin, angleRad, imageSize) {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const backward = getDistanceToEdge(origin, -cosine, -sine, imageSize);
  const forward = getDistanceToEdge(origin, cosine, sine, imageSize);
  const inset = HANDLE_INSET * (backward + forward);
  const getPointAt = offset => ({ x: origin.x + offset * cosine, y: origin.y + offset * sine });
  return { axisPx1: getPointAt(inset - backward), axisPx2: getPointAt(forward - inset) };
}

/** Returns the line's clockwise tilt from the photo's horizontal, from -90 to 90, to 0.01 degrees. */
export function getTiltDegrees(angleRad) {
  return Number(((Math.atan(Math.tan(angleRad)) * 180) / Math.PI).toFixed(2));
}

/** Returns the axis and the midline through `origin` as segments that span the whole photo. */
export function getGuideLines(origin, firstHandle, secondHandle, imageSize) {
  'worklet';
  if (origin === null || firstHandle === null || secondHandle === null) {
    return [];
  }
  const angleRad = getAxisDirection(firstHandle, secondHandle, 0);
  const reachPx = Math.hypot(imageSize.width, imageSize.height);
  const createSegment = ({ x, y }, directionRad) =>
    [-reachPx, reachPx].map(offset => ({
      x: x + offset * Math.cos(directionRad),
      y: y + offset * Math.sin(directionRad),
    }));
  return [createSegment(firstHandle, angleRad), createSegment(origin, angleRad + Math.PI / 2)];
}
