/** Returns the element at `fraction` (0 to 1) of the sorted `values`, or 0 if there are none. */
export function getQuantile(values, fraction) {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))] ?? 0;
}

export const getMedian = values => getQuantile(values, 0.5);

/** Returns the greater of two positive values divided by the smaller. */
export const getRatio = (first, second) => Math.max(first / second, second / first);
