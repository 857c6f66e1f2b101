// A Kalman filter that moves along a line in steps of STEP_PX. Its state is the lateral offset (o),
// the heading (h) and the curvature (c); `oo` to `cc` are the entries of their covariance matrix.

export const STEP_PX = 6;

const MEASUREMENT_VARIANCE = 0.35 ** 2;
const INITIAL_HEADING_VARIANCE = 0.15 ** 2;
const INITIAL_CURVATURE_VARIANCE = 0.006 ** 2;

/** Standard deviations per step. Curvature changes fastest where it is already high. */
const HEADING_NOISE = 0.02;
const CURVATURE_NOISE = 0.0012;
const RELATIVE_CURVATURE_NOISE = 0.3;

/** Without a measurement the curvature decays, so a prediction cannot spiral. */
const CURVATURE_DECAY = 0.96;

export function createFilter({ x, y, heading }) {
  return {
    x,
    y,
    heading,
    curvature: 0,
    oo: MEASUREMENT_VARIANCE,
    oh: 0,
    oc: 0,
    hh: INITIAL_HEADING_VARIANCE,
    hc: 0,
    cc: INITIAL_CURVATURE_VARIANCE,
  };
}

/** Returns `filter` advanced by one step along its arc. */
export function predictFilter(filter) {
  const { heading, curvature, oo, oh, oc, hh, hc } = filter;
  const cc = filter.cc + (CURVATURE_NOISE + RELATIVE_CURVATURE_NOISE * Math.abs(curvature)) ** 2;
  const step = STEP_PX;
  const bend = (step * step) / 2;
  const chordHeading = heading + (curvature * step) / 2;
  const nextOh = oh + step * hh + bend * hc;
  const nextOc = oc + step * hc + bend * cc;
  return {
    x: filter.x + step * Math.cos(chordHeading),
    y: filter.y + step * Math.sin(chordHeading),
    heading: heading + curvature * step,
    curvature: CURVATURE_DECAY * curvature,
    oo: oo + step * oh + bend * oc + step * nextOh + bend * nextOc,
    oh: nextOh + step * nextOc,
    oc: nextOc,
    hh: hh + 2 * step * hc + step * step * cc + HEADING_NOISE ** 2,
    hc: hc + step * cc,
    cc,
  };
}

/** Returns the variance in px² of the offset at which `filter` expects to measure the line. */
export const getOffsetVariance = filter => filter.oo + MEASUREMENT_VARIANCE;

/** Returns `filter` corrected by a line measured `offset` px along its normal. */
export function correctFilter(filter, offset) {
  const { heading, oo, oh, oc } = filter;
  const variance = getOffsetVariance(filter);
  const shift = (offset * oo) / variance;
  return {
    x: filter.x - shift * Math.sin(heading),
    y: filter.y + shift * Math.cos(heading),
    heading: heading + (offset * oh) / variance,
    curvature: filter.curvature + (offset * oc) / variance,
    oo: oo - (oo * oo) / variance,
    oh: oh - (oo * oh) / variance,
    oc: oc - (oo * oc) / variance,
    hh: filter.hh - (oh * oh) / variance,
    hc: filter.hc - (oh * oc) / variance,
    cc: filter.cc - (oc * oc) / variance,
  };
}
