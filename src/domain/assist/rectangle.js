// A rectangle is `{left, top, right, bottom}` in image px. A grip is what a drag holds:
// `{rectangle, startPoint, horizontalEdge, verticalEdge}`, with neither edge for a move.
import { clamp } from '../clamp';

/** Returns the name of the edge among `edgeNames` that is within `reach` of `coordinate`, or null. */
function findNearEdge(rectangle, edgeNames, coordinate, reach) {
  'worklet';
  const [lowDistance, highDistance] = edgeNames.map(name => Math.abs(rectangle[name] - coordinate));
  if (Math.min(lowDistance, highDistance) > reach) {
    return null;
  }
  return edgeNames[lowDistance < highDistance ? 0 : 1];
}

export function containsPoint({ left, top, right, bottom }, { x, y }, margin) {
  'worklet';
  return x >= left - margin && x <= right + margin && y >= top - margin && y <= bottom + margin;
}

export function getCorners({ left, top, right, bottom }) {
  'worklet';
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Grips a corner or an edge within `reach` px, else the inside, else starts a new rectangle. */
export function createGrip(rectangle, point, reach) {
  'worklet';
  if (rectangle === null || !containsPoint(rectangle, point, reach)) {
    return {
      rectangle: { left: point.x, top: point.y, right: point.x, bottom: point.y },
      startPoint: point,
      horizontalEdge: 'right',
      verticalEdge: 'bottom',
    };
  }
  return {
    rectangle,
    startPoint: point,
    horizontalEdge: findNearEdge(rectangle, ['left', 'right'], point.x, reach),
    verticalEdge: findNearEdge(rectangle, ['top', 'bottom'], point.y, reach),
  };
}

/** Returns the rectangle after `grip` is dragged to `point`, kept inside `imageSize`. */
export function dragRectangle(grip, point, { width, height }) {
  'worklet';
  const { rectangle, startPoint, horizontalEdge, verticalEdge } = grip;
  const { left, top, right, bottom } = rectangle;
  const deltaX = point.x - startPoint.x;
  const deltaY = point.y - startPoint.y;
  if (horizontalEdge === null && verticalEdge === null) {
    const shiftX = clamp(deltaX, -left, width - right);
    const shiftY = clamp(deltaY, -top, height - bottom);
    return {
      left: left + shiftX,
      top: top + shiftY,
      right: right + shiftX,
      bottom: bottom + shiftY,
    };
  }
  const xs = ['left', 'right'].map(name =>
    clamp(rectangle[name] + (name === horizontalEdge ? deltaX : 0), 0, width),
  );
  const ys = ['top', 'bottom'].map(name =>
    clamp(rectangle[name] + (name === verticalEdge ? deltaY : 0), 0, height),
  );
  return {
    left: Math.min(xs[0], xs[1]),
    top: Math.min(ys[0], ys[1]),
    right: Math.max(xs[0], xs[1]),
    bottom: Math.max(ys[0], ys[1]),
  };
}
