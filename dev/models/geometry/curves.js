export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
export const lerp = (start, end, fraction) => start + (end - start) * fraction;

/** Eases from 0 at `start` to 1 at `end`; `end` may be less than `start`. */
export function smoothstep(start, end, value) {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns `count` values spaced evenly from 0 to 1 inclusive. */
export const createFractions = count =>
  Array.from({ length: count }, (_, index) => index / (count - 1));

/**
 * Returns the Catmull-Rom interpolation, at `fraction` in 0..1, of `rows`: arrays of numbers of
 * equal length.
 */
export function sampleSpline(rows, fraction) {
  const position = clamp(fraction, 0, 1) * (rows.length - 1);
  const index = Math.min(Math.floor(position), rows.length - 2);
  const t = position - index;
  return rows[index].map((start, column) => {
    const end = rows[index + 1][column];
    const before = rows[index - 1]?.[column] ?? 2 * start - end;
    const after = rows[index + 2]?.[column] ?? 2 * end - start;
    const quadratic = 2 * before - 5 * start + 4 * end - after;
    const cubic = 3 * (start - end) + after - before;
    return start + 0.5 * t * (end - before + t * (quadratic + t * cubic));
  });
}

export const resampleSpline = (rows, count) =>
  createFractions(count).map(fraction => sampleSpline(rows, fraction));

/** Returns the argument in `min`..`max` at which the increasing function `evaluate` is zero. */
export function findRoot(evaluate, min, max) {
  let [low, high] = [min, max];
  while (high - low > 1e-6) {
    const middle = (low + high) / 2;
    [low, high] = evaluate(middle) < 0 ? [middle, high] : [low, middle];
  }
  return low;
}
