// A sheet is a photographed A3 page with contours and a ruler: `{angleRad, curves}`. Its photo and
// its tracings are both computed from these functions, so that they match.
export const PHOTO_SIZE = { widthPx: 1600, heightPx: 1200 };
export const PAPER_SIZE = { widthMm: 420, heightMm: 297 };
export const RULER = { leftMm: 110, topMm: 262, lengthMm: 200 };
export const PX_PER_MM = 3.55;

const HALF_WIDTH_MM = 172;
const TRACING_POINT_COUNT = 21;

/** Each contour is a hyperbola: `slope` of its sides, `radiusMm` of its top. */
const LOCATION_SHAPES = {
  withers: { slope: 1.17, radiusMm: 19, apexTopMm: 68 },
  '2in_behind_withers': { slope: 1.06, radiusMm: 38, apexTopMm: 46 },
  mid_back: { slope: 0.98, radiusMm: 85, apexTopMm: 60 },
  last_rib: { slope: 0.9, radiusMm: 135, apexTopMm: 24 },
};

export function getApexMm({ location }) {
  return { x: PAPER_SIZE.widthMm / 2, y: LOCATION_SHAPES[location].apexTopMm };
}

/**
 * Returns `pointCount` points of `curve` in mm on the paper, closer together near the apex.
 * `leftGain` and `rightGain` widen each side, and `hollowMm` is the dip of a wasted muscle.
 */
export function sampleCurveMm(curve, pointCount) {
  const { leftGain = 0, rightGain = 0, hollowMm = 0 } = curve;
  const { slope, radiusMm } = LOCATION_SHAPES[curve.location];
  const apex = getApexMm(curve);
  return Array.from({ length: pointCount }, (_, index) => {
    const position = (2 * index) / (pointCount - 1) - 1;
    const x = Math.sign(position) * Math.abs(position) ** 1.35 * HALF_WIDTH_MM;
    const narrowedX = x / (1 + (x < 0 ? leftGain : rightGain));
    const hollow = hollowMm * Math.sin((Math.PI * x) / HALF_WIDTH_MM) ** 2;
    const y = slope * (Math.hypot(narrowedX, radiusMm) - radiusMm) + hollow;
    return { x: apex.x + x, y: apex.y + y };
  });
}

function toImagePoint({ x, y }, angleRad) {
  const deltaX = (x - PAPER_SIZE.widthMm / 2) * PX_PER_MM;
  const deltaY = (y - PAPER_SIZE.heightMm / 2) * PX_PER_MM;
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  const roundCoordinate = value => Math.round(value * 100) / 100;
  return {
    x: roundCoordinate(PHOTO_SIZE.widthPx / 2 + deltaX * cos - deltaY * sin),
    y: roundCoordinate(PHOTO_SIZE.heightPx / 2 + deltaX * sin + deltaY * cos),
  };
}

/** Returns the geometry fields of the calibrated and aligned tracing of `curve`. */
export function traceCurve(curve, angleRad) {
  return {
    location: curve.location,
    points: sampleCurveMm(curve, TRACING_POINT_COUNT).map(point => toImagePoint(point, angleRad)),
    scalePx1: toImagePoint({ x: RULER.leftMm, y: RULER.topMm }, angleRad),
    scalePx2: toImagePoint({ x: RULER.leftMm + RULER.lengthMm, y: RULER.topMm }, angleRad),
    scaleLengthMm: RULER.lengthMm,
    alignOrigin: toImagePoint(getApexMm(curve), angleRad),
    alignAngleRad: angleRad,
  };
}
