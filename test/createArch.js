/** Returns the point of a withers-like arch, 3,000 px wide, at `fraction` of its width. */
export function getArchPoint(fraction) {
  const offsetX = (fraction - 0.5) * 3000;
  return { x: 2000 + offsetX, y: 500 + Math.hypot(offsetX, 150) };
}

/** Returns `pointCount` points of the arch between two fractions of its width. */
export function createArch(pointCount, startFraction = 0, endFraction = 1) {
  return Array.from({ length: pointCount }, (_, index) =>
    getArchPoint(startFraction + ((endFraction - startFraction) * index) / (pointCount - 1)),
  );
}
