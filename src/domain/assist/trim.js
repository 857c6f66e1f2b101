// A trim is `{start, end}`: the kept part of an evenly spaced polyline, as fractions of its length.

export const NO_TRIM = { start: 0, end: 1 };
export const MIN_KEPT_FRACTION = 0.04;

/** Returns the point at `fraction` of the way along `points`. */
export function getPointAt(points, fraction) {
  'worklet';
  const position = fraction * (points.length - 1);
  const index = Math.min(Math.floor(position), points.length - 2);
  const start = points[index];
  const end = points[index + 1];
  return {
    x: start.x + (position - index) * (end.x - start.x),
    y: start.y + (position - index) * (end.y - start.y),
  };
}

export function trimPoints(points, { start, end }) {
  'worklet';
  const lastIndex = points.length - 1;
  const innerPoints = points.slice(Math.floor(start * lastIndex) + 1, Math.ceil(end * lastIndex));
  return [getPointAt(points, start)].concat(innerPoints, [getPointAt(points, end)]);
}

/** Moves the end named `endName` ('start' or 'end') to `fraction`, short of the other end. */
export function moveTrimEnd({ start, end }, endName, fraction) {
  'worklet';
  return endName === 'start'
    ? { start: Math.min(fraction, end - MIN_KEPT_FRACTION), end }
    : { start, end: Math.max(fraction, start + MIN_KEPT_FRACTION) };
}

/** Returns whether the ends of `points` lie one above the other, as on a sheet turned sideways. */
export function isVertical(points) {
  const [first, last] = [points[0], points[points.length - 1]];
  return Math.abs(last.y - first.y) > Math.abs(last.x - first.x);
}

/** Returns `points` running from left to right, or from top to bottom if they are vertical. */
export function orientPoints(points) {
  const key = isVertical(points) ? 'y' : 'x';
  return points[0][key] <= points[points.length - 1][key] ? points : [...points].reverse();
}
