import simplify from 'simplify-js';

const MIN_TOLERANCE_PX = 1;
const TOLERANCE_PT = 0.5;

/** Reduces a stroke in image px, drawn at `scale` screen pt per px, to control points. */
export function simplifyStroke(stroke, scale) {
  // The highest-quality mode skips the radial pass, whose error would add to the tolerance.
  const isHighestQuality = true;
  return simplify(stroke, Math.max(MIN_TOLERANCE_PX, TOLERANCE_PT / scale), isHighestQuality);
}
