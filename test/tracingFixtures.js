/** Returns a calibrated and aligned tracing whose image px are mm in the aligned frame. */
export function buildMmTracing(coordinates, overrides = {}) {
  return {
    id: 'tracing',
    location: 'withers',
    points: coordinates.map(([x, y]) => ({ x, y })),
    scalePx1: { x: 0, y: 0 },
    scalePx2: { x: 100, y: 0 },
    scaleLengthMm: 100,
    alignOrigin: { x: 0, y: 0 },
    alignAngleRad: 0,
    isMirrored: false,
    ...overrides,
  };
}

/** Returns the coordinates of an inverted V with its apex `offsetY` below the origin. */
export function getApexCoordinates({ halfWidth = 200, depth = 200, offsetY = 0 } = {}) {
  return [
    [-halfWidth, depth + offsetY],
    [0, offsetY],
    [halfWidth, depth + offsetY],
  ];
}
