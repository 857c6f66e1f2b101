/**
 * Returns `values` smoothed by a local quadratic fit over `radius` neighbours on each side, which
 * keeps the height of a peak. `weights` holds the positive confidence of each value.
 */
export function smoothSeries(values, weights, radius) {
  return values.map((value, center) => {
    // Weighted moments of the distance (m0 to m4) and of the value times the distance (v0 to v2).
    let m0 = 0;
    let m1 = 0;
    let m2 = 0;
    let m3 = 0;
    let m4 = 0;
    let v0 = 0;
    let v1 = 0;
    let v2 = 0;
    const lastIndex = Math.min(values.length - 1, center + radius);
    for (let index = Math.max(0, center - radius); index <= lastIndex; index++) {
      const distance = (index - center) / (radius + 1);
      const square = distance * distance;
      const weight = weights[index] * (1 - square);
      const weightedValue = weight * (values[index] - value);
      m0 += weight;
      m1 += weight * distance;
      m2 += weight * square;
      m3 += weight * square * distance;
      m4 += weight * square * square;
      v0 += weightedValue;
      v1 += weightedValue * distance;
      v2 += weightedValue * square;
    }
    const minor0 = m2 * m4 - m3 * m3;
    const minor1 = m2 * m3 - m1 * m4;
    const minor2 = m1 * m3 - m2 * m2;
    const determinant = m0 * minor0 + m1 * minor1 + m2 * minor2;
    return value + (v0 * minor0 + v1 * minor1 + v2 * minor2) / determinant;
  });
}
