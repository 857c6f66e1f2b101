import { blendIntersection, createLoft } from '../geometry/fields';

const FORE_CANNON = { x: -0.175, z: 0.115 };
const HIND_CANNON = { x: 1.195, z: 0.125 };
/** Below this height a leg leans by its stance. */
const STANCE_PIVOT_Y = 1.05;

/** Returns the sections from mid cannon through fetlock and pastern to below the ground. */
function createLowerLegSections({ x, z }) {
  return [
    [x - 0.039, 0.29, x + 0.043, 0.29, 0.031, -0.15, z],
    [x - 0.039, 0.22, x + 0.045, 0.215, 0.034, -0.05, z],
    [x - 0.049, 0.18, x + 0.06, 0.162, 0.046, 0, z],
    [x - 0.058, 0.135, x + 0.034, 0.112, 0.039, 0, z],
    [x - 0.082, 0.092, x + 0.036, 0.062, 0.054, 0, z],
    [x - 0.106, 0.048, x + 0.034, 0.028, 0.061, 0, z],
    [x - 0.138, -0.01, x + 0.016, -0.01, 0.069, 0, z],
  ];
}

// Front x, y; back x, y; half width; bulge; centre z. The sections run downwards.
const FORELEG_SECTIONS = [
  [-0.3, 1.15, -0.06, 1.15, 0.05, 0, 0.14],
  [-0.3, 1.02, -0.02, 0.99, 0.068, 0, 0.145],
  [-0.285, 0.89, -0.075, 0.89, 0.072, -0.1, 0.142],
  [-0.262, 0.76, -0.1, 0.76, 0.059, -0.1, 0.133],
  [-0.232, 0.62, -0.124, 0.62, 0.043, -0.05, 0.123],
  [-0.226, 0.54, -0.126, 0.54, 0.045, -0.1, 0.119],
  [-0.236, 0.485, -0.114, 0.495, 0.055, -0.2, 0.117],
  [-0.228, 0.43, -0.126, 0.435, 0.049, -0.2, 0.116],
  [-0.215, 0.375, -0.134, 0.375, 0.033, -0.15, 0.115],
  ...createLowerLegSections(FORE_CANNON),
];

const HIND_LEG_SECTIONS = [
  [0.85, 1.46, 1.15, 1.46, 0.085, 0, 0.115],
  [0.74, 1.3, 1.235, 1.33, 0.128, 0, 0.145],
  [0.735, 1.13, 1.235, 1.16, 0.125, -0.05, 0.158],
  [0.765, 0.99, 1.185, 1.01, 0.104, -0.05, 0.165],
  [0.87, 0.875, 1.15, 0.89, 0.08, 0, 0.16],
  [0.97, 0.75, 1.17, 0.775, 0.057, -0.1, 0.148],
  [1.07, 0.635, 1.222, 0.675, 0.043, -0.2, 0.136],
  [1.09, 0.57, 1.272, 0.615, 0.053, -0.3, 0.13],
  [1.115, 0.505, 1.25, 0.52, 0.054, -0.1, 0.127],
  [1.148, 0.43, 1.24, 0.43, 0.038, -0.1, 0.125],
  [1.155, 0.36, 1.236, 0.36, 0.031, -0.15, 0.125],
  ...createLowerLegSections(HIND_CANNON),
];

/**
 * Returns a leg's `field`, and a `hoofField` that is negative on its hoof. `side` is 1 for left and
 * -1 for right; `stance` moves the hoof backwards, in metres.
 */
function createLeg(sections, cannon, side, stance) {
  const loft = createLoft(sections);
  const removeStance = (x, y) => x - stance * Math.max(1 - y / STANCE_PIVOT_Y, 0);
  return {
    field: (x, y, z) => blendIntersection(loft(removeStance(x, y), y, z * side), -y, 0.006),
    hoofField: (x, y, z) => {
      const offsetX = removeStance(x, y) - cannon.x;
      const coronetY = 0.06 - 0.28 * offsetX;
      return Math.max(y - coronetY, Math.abs(offsetX) - 0.25, -z * side);
    },
  };
}

export const legs = {
  leftFore: createLeg(FORELEG_SECTIONS, FORE_CANNON, 1, 0.025),
  rightFore: createLeg(FORELEG_SECTIONS, FORE_CANNON, -1, -0.075),
  leftHind: createLeg(HIND_LEG_SECTIONS, HIND_CANNON, 1, 0.02),
  rightHind: createLeg(HIND_LEG_SECTIONS, HIND_CANNON, -1, -0.15),
};
