export function getDistance(first, second) {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/**
 * Returns the `point` of the non-empty polyline `points` nearest to `target`, its `distance`, and
 * its `position`: the segment's index plus the fraction along that segment.
 */
export function projectOntoPolyline(points, target) {
  'worklet';
  let nearest = { point: points[0], position: 0 };
  let minSquaredDistance = getDistance(points[0], target) ** 2;
  for (let index = 0; index < points.length - 1; index++) {
    const start = points[index];
    const deltaX = points[index + 1].x - start.x;
    const deltaY = points[index + 1].y - start.y;
    const dotProduct = (target.x - start.x) * deltaX + (target.y - start.y) * deltaY;
    const fraction =
      dotProduct > 0 ? Math.min(1, dotProduct / (deltaX * deltaX + deltaY * deltaY)) : 0;
    const x = start.x + fraction * deltaX;
    const y = start.y + fraction * deltaY;
    const squaredDistance = (target.x - x) ** 2 + (target.y - y) ** 2;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearest = { point: { x, y }, position: index + fraction };
    }
  }
  return { ...nearest, distance: Math.sqrt(minSquaredDistance) };
}
