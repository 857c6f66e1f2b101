// A 16-hand (1.63 m) riding horse, in metres. It faces -x, with the withers at x = 0, the ground at
// y = 0 and its left side towards +z.
import {
  addFields,
  createEllipsoid,
  createLoft,
  createTube,
  mirrorField,
} from '../geometry/fields';

// Topline x, y; underline x, y; half width; bulge.
const barrel = createLoft([
  [-0.39, 1.3, -0.39, 1.05, 0.1, 0.1],
  [-0.32, 1.44, -0.33, 0.98, 0.15, 0.2],
  [-0.18, 1.55, -0.19, 0.915, 0.18, 0.3],
  [0.0, 1.575, 0.0, 0.88, 0.215, 0.3],
  [0.18, 1.545, 0.17, 0.868, 0.26, 0.18],
  [0.36, 1.525, 0.36, 0.875, 0.298, 0.05],
  [0.54, 1.54, 0.54, 0.93, 0.305, -0.03],
  [0.71, 1.575, 0.71, 1.015, 0.268, -0.12],
  [0.87, 1.612, 0.87, 1.07, 0.255, -0.2],
  [1.02, 1.59, 1.01, 1.11, 0.23, -0.18],
  [1.12, 1.54, 1.11, 1.08, 0.165, -0.1],
  [1.18, 1.46, 1.16, 1.15, 0.09, 0],
]);

// Crest x, y; throat x, y; half width; bulge.
export const neck = createLoft([
  [-0.85, 2.0, -0.83, 1.8, 0.066, 0],
  [-0.73, 2.015, -0.765, 1.715, 0.08, 0.05],
  [-0.56, 1.975, -0.665, 1.605, 0.097, 0.1],
  [-0.37, 1.865, -0.565, 1.45, 0.12, 0.16],
  [-0.19, 1.725, -0.48, 1.28, 0.145, 0.25],
  [-0.04, 1.62, -0.38, 1.14, 0.15, 0.3],
]);

const withers = createTube([
  [-0.2, 1.66, 0, 0.03],
  [-0.02, 1.595, 0, 0.03],
  [0.12, 1.545, 0, 0.028],
  [0.3, 1.47, 0, 0.03],
]);

// Front x, y; back x, y; half width; bulge; centre z.
const shoulder = createLoft([
  [-0.17, 1.57, -0.02, 1.54, 0.03, 0, 0.03],
  [-0.28, 1.46, 0.02, 1.42, 0.055, 0, 0.085],
  [-0.37, 1.32, 0.04, 1.28, 0.075, 0, 0.13],
  [-0.42, 1.185, 0.035, 1.15, 0.088, 0.05, 0.14],
  [-0.36, 1.07, 0.005, 1.04, 0.08, 0, 0.145],
  [-0.28, 0.99, -0.03, 0.97, 0.055, 0, 0.14],
]);
const pointOfShoulder = createEllipsoid([-0.375, 1.18, 0.1], [0.06, 0.085, 0.055]);
const pectoral = createEllipsoid([-0.335, 1.06, 0.06], [0.095, 0.125, 0.068], 0.3);
const pointOfHip = createEllipsoid([0.77, 1.44, 0.19], [0.075, 0.05, 0.05], -0.4);
const gluteal = createEllipsoid([0.96, 1.45, 0.105], [0.24, 0.135, 0.14], -0.3);

export const torso = mirrorField(
  addFields(barrel, [
    [neck, 0.06],
    [withers, 0.06],
    [shoulder, 0.045],
    [pointOfShoulder, 0.06],
    [pectoral, 0.04],
    [pointOfHip, 0.07],
    [gluteal, 0.03],
  ]),
);

/** The back and ribs without their hollows: the form that the saddle is shaped to. */
export const smoothBack = mirrorField(
  addFields(barrel, [
    [withers, 0.08],
    [shoulder, 0.1],
  ]),
);

/** Surface anatomy of the side view, for `embossField`. */
// prettier-ignore
export const MUSCLE_STROKES = {
  jugularGroove: { path: [[-0.76, 1.79], [-0.65, 1.665], [-0.54, 1.5], [-0.43, 1.3]], width: 0.022, height: -0.011 },
  neckMuscle: { path: [[-0.76, 1.92], [-0.6, 1.73], [-0.47, 1.53], [-0.37, 1.3]], width: 0.045, height: 0.009 },
  frontOfShoulder: { path: [[-0.12, 1.63], [-0.26, 1.52], [-0.36, 1.38], [-0.43, 1.24]], width: 0.035, height: -0.01 },
  shoulderHollow: { path: [[-0.1, 1.42], [-0.2, 1.27], [-0.27, 1.15], [-0.3, 1.03]], width: 0.04, height: -0.007 },
  behindShoulder: { path: [[0.0, 1.5], [0.035, 1.34], [0.04, 1.18], [0.01, 1.02]], width: 0.035, height: -0.007 },
  aboveForearm: { path: [[-0.33, 1.05], [-0.22, 1.0], [-0.12, 0.985], [-0.01, 1.0]], width: 0.028, height: -0.006 },
  forearmGroove: { path: [[-0.14, 0.96], [-0.15, 0.84], [-0.16, 0.7], [-0.165, 0.55]], width: 0.014, height: -0.005 },
  flank: { path: [[0.66, 1.47], [0.69, 1.36], [0.71, 1.22], [0.7, 1.05]], width: 0.05, height: -0.016 },
  thighGroove: { path: [[0.92, 1.42], [0.94, 1.28], [0.92, 1.13], [0.86, 0.98]], width: 0.035, height: -0.009 },
  hamstringGroove: { path: [[1.12, 1.45], [1.17, 1.29], [1.14, 1.1], [1.08, 0.9]], width: 0.03, height: -0.009 },
  aboveGaskin: { path: [[0.84, 0.95], [0.95, 0.93], [1.06, 0.91], [1.14, 0.84]], width: 0.03, height: -0.007 },
  hockHollow: { path: [[1.12, 0.8], [1.155, 0.7], [1.195, 0.62], [1.21, 0.56]], width: 0.02, height: -0.014 },
};
