// `scale` is screen pt per image px. A dense contour shows a marker only every MARKER_SPACING_PT;
// zooming in reveals the points between markers, and moving a marker carries them along.
import { getDistance, projectOntoPolyline } from './polyline';
import { toScreenPoint } from './viewport';

const MARKER_SPACING_PT = 22;
/** Half of the 48 pt touch target. */
export const HIT_RADIUS_PT = 24;
export const ERASER_RADIUS_PT = 10;

/** Returns the indices of the points that get a marker at `scale`, always with both ends. */
export function getMarkerIndices(points, scale) {
  'worklet';
  if (points.length === 0) {
    return [];
  }
  const lastIndex = points.length - 1;
  const minSquaredSpacing = (MARKER_SPACING_PT / scale) ** 2;
  const indices = [0];
  let marker = points[0];
  for (let index = 1; index < lastIndex; index++) {
    const point = points[index];
    const deltaX = point.x - marker.x;
    const deltaY = point.y - marker.y;
    if (deltaX * deltaX + deltaY * deltaY >= minSquaredSpacing) {
      indices.push(index);
      marker = point;
    }
  }
  const isEndCrowded =
    indices.length > 1 && getDistance(marker, points[lastIndex]) * scale < MARKER_SPACING_PT / 2;
  if (isEndCrowded) {
    indices.pop();
  }
  return lastIndex > 0 ? [...indices, lastIndex] : indices;
}

/** Returns the points at marker `indices` that are on the canvas and do not move with `span`. */
export function getVisibleMarkers({ points, indices }, span, transform, canvasSize) {
  'worklet';
  const isMoving = index =>
    span !== null && (index === span.index || (index > span.startIndex && index < span.endIndex));
  const isOnCanvas = ({ x, y }) =>
    Math.min(x, y, canvasSize.width - x, canvasSize.height - y) > -MARKER_SPACING_PT;
  return indices
    .filter(index => !isMoving(index) && isOnCanvas(toScreenPoint(transform, points[index])))
    .map(index => points[index]);
}

/** Returns the index of the point of `candidates` nearest to `target` within `radiusPx`, or -1. */
export function findNearestIndex(candidates, target, radiusPx) {
  'worklet';
  let nearestIndex = -1;
  let minDistance = radiusPx;
  for (let index = 0; index < candidates.length; index++) {
    const distance = getDistance(candidates[index], target);
    if (distance <= minDistance) {
      nearestIndex = index;
      minDistance = distance;
    }
  }
  return nearestIndex;
}

/** Returns the index in `points` of the marker that a touch at `target` hits, or -1. */
export function findMarkerIndex(points, target, scale) {
  'worklet';
  const indices = getMarkerIndices(points, scale);
  const markers = indices.map(index => points[index]);
  return indices[findNearestIndex(markers, target, HIT_RADIUS_PT / scale)] ?? -1;
}

/** Returns the span around `index` whose inner points follow it; the span's ends stay fixed. */
export function getDragSpan(points, index, scale) {
  'worklet';
  const radiusPx = MARKER_SPACING_PT / scale;
  let startIndex = index;
  while (startIndex > 0 && getDistance(points[startIndex], points[index]) < radiusPx) {
    startIndex--;
  }
  let endIndex = index;
  while (endIndex < points.length - 1 && getDistance(points[endIndex], points[index]) < radiusPx) {
    endIndex++;
  }
  return { index, startIndex, endIndex };
}

/** Returns the points of `span` with its dragged point at `position`, fading out to its ends. */
export function displaceSpan(points, span, position) {
  'worklet';
  const { index, startIndex, endIndex } = span;
  const origin = points[index];
  const deltaX = position.x - origin.x;
  const deltaY = position.y - origin.y;
  const startDistance = getDistance(points[startIndex], origin);
  const endDistance = getDistance(points[endIndex], origin);
  return points.slice(startIndex, endIndex + 1).map((point, offset) => {
    if (startIndex + offset === index) {
      return position;
    }
    const anchorDistance = startIndex + offset < index ? startDistance : endDistance;
    const distance = getDistance(point, origin);
    const weight = distance < anchorDistance ? 1 - distance / anchorDistance : 0;
    return { x: point.x + weight * deltaX, y: point.y + weight * deltaY };
  });
}

export function movePoint(points, span, position) {
  return [
    ...points.slice(0, span.startIndex),
    ...displaceSpan(points, span, position),
    ...points.slice(span.endIndex + 1),
  ];
}

/** Adds a point where a tap at `target` hits the line. Returns `{points, index}`, or null. */
export function insertPoint(points, target, scale) {
  if (points.length < 2) {
    return null;
  }
  const { point, position, distance } = projectOntoPolyline(points, target);
  if (distance > HIT_RADIUS_PT / scale || Number.isInteger(position)) {
    return null;
  }
  const index = Math.ceil(position);
  return { points: [...points.slice(0, index), point, ...points.slice(index)], index };
}

/** Removes the points under an eraser `stroke`. A tap that covers none removes the marker hit. */
export function erasePoints(points, stroke, scale) {
  const remainingPoints = points.filter(
    point => projectOntoPolyline(stroke, point).distance > ERASER_RADIUS_PT / scale,
  );
  if (remainingPoints.length < points.length) {
    return remainingPoints;
  }
  const markerIndex = stroke.length === 1 ? findMarkerIndex(points, stroke[0], scale) : -1;
  return markerIndex === -1 ? points : points.filter((_, index) => index !== markerIndex);
}
