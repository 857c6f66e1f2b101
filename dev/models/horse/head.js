// Head coordinates start at the poll: x runs down the face to the muzzle, y from the face to the jaw.
import { smoothstep } from '../geometry/curves';
import {
  addFields,
  createEllipsoid,
  createLoft,
  createTube,
  embossField,
  subtractField,
} from '../geometry/fields';

const POLL = [-0.885, 2.01];
/** Angle of the face below the horizontal. */
const FACE_ANGLE = 0.92;
const [FACE_COS, FACE_SIN] = [Math.cos(FACE_ANGLE), Math.sin(FACE_ANGLE)];

export const HEAD_CENTER = [-1.0, 1.76, 0];

/** Returns `field`, defined on the left side in head coordinates, as a field of the whole horse. */
const placeOnHead = field => (x, y, z) =>
  field(
    -(x - POLL[0]) * FACE_COS - (y - POLL[1]) * FACE_SIN,
    (x - POLL[0]) * FACE_SIN - (y - POLL[1]) * FACE_COS,
    Math.abs(z),
  );

// Jaw x, y; face x, y; half width; bulge.
const skull = createLoft([
  [0.01, 0.13, 0.01, 0.015, 0.052, 0],
  [0.06, 0.19, 0.06, -0.004, 0.078, 0.2],
  [0.13, 0.245, 0.13, -0.016, 0.092, 0.4],
  [0.21, 0.27, 0.21, -0.018, 0.094, 0.45],
  [0.3, 0.245, 0.3, -0.01, 0.078, 0.35],
  [0.38, 0.198, 0.38, -0.005, 0.063, 0.22],
  [0.46, 0.168, 0.46, -0.002, 0.054, 0.1],
  [0.53, 0.155, 0.53, 0.002, 0.054, 0],
  [0.58, 0.145, 0.58, 0.016, 0.054, 0],
  [0.61, 0.125, 0.61, 0.042, 0.044, 0],
]);

const jowl = createEllipsoid([0.215, 0.175, 0.053], [0.135, 0.105, 0.043]);
const brow = createEllipsoid([0.172, 0.04, 0.074], [0.042, 0.028, 0.032], -0.2);
const eyelids = createEllipsoid([0.198, 0.066, 0.082], [0.038, 0.028, 0.022], -0.5);
const eyeball = createEllipsoid([0.2, 0.066, 0.092], [0.029, 0.019, 0.019], -0.5);
const nostrilRim = createEllipsoid([0.568, 0.042, 0.038], [0.04, 0.03, 0.024], 0.5);
const nostril = createEllipsoid([0.58, 0.042, 0.052], [0.026, 0.014, 0.022], 0.6);
const upperLip = createEllipsoid([0.605, 0.085, 0], [0.036, 0.04, 0.048]);
const chin = createEllipsoid([0.56, 0.14, 0], [0.05, 0.03, 0.038]);

const earShell = createTube([
  [0.035, 0.035, 0.054, 0.025],
  [-0.005, -0.002, 0.07, 0.032],
  [-0.04, -0.038, 0.08, 0.026],
  [-0.07, -0.082, 0.074, 0.007],
]);
const earOpening = createTube([
  [0.022, -0.002, 0.082, 0.012],
  [0.002, -0.02, 0.089, 0.022],
  [-0.028, -0.049, 0.095, 0.019],
  [-0.056, -0.08, 0.085, 0.004],
]);

// prettier-ignore
const FACE_STROKES = {
  facialCrest: { path: [[0.2, 0.11], [0.27, 0.1], [0.33, 0.092], [0.38, 0.088]], width: 0.016, height: 0.005 },
  belowNasalBone: { path: [[0.27, 0.05], [0.36, 0.052], [0.45, 0.055], [0.53, 0.06]], width: 0.018, height: -0.005 },
  temple: { path: [[0.08, 0.04], [0.11, 0.035], [0.14, 0.025]], width: 0.016, height: -0.005 },
  mouth: { path: [[0.48, 0.112], [0.52, 0.116], [0.58, 0.125], [0.63, 0.128], [0.68, 0.12]], width: 0.006, height: -0.006 },
};

const face = addFields(skull, [
  [jowl, 0.012],
  [brow, 0.02],
  [eyelids, 0.012],
  [eyeball, 0.003],
  [nostrilRim, 0.014],
  [upperLip, 0.015],
  [chin, 0.015],
  [subtractField(earShell, earOpening, 0.006), 0.015],
]);

export const head = placeOnHead(
  subtractField(embossField(face, Object.values(FACE_STROKES)), nostril, 0.008),
);

export const eyeField = placeOnHead((x, y, z) => eyeball(x, y, z) - 0.002);

/** Negative on a white star between the eyes that runs into a stripe. */
export const blazeField = placeOnHead((x, y, z) => {
  const star = 0.03 - 0.45 * Math.abs(x - 0.19);
  const stripe = Math.min(0.01 + 0.02 * (x - 0.2), 0.5 * (0.52 - x), x - 0.19);
  return Math.max(z - Math.max(star, stripe), y - 0.04);
});

export const forelock = placeOnHead(
  createTube([
    [-0.005, 0.025, 0, 0.024],
    [0.03, -0.004, 0.004, 0.028],
    [0.08, -0.014, 0.008, 0.022],
    [0.15, -0.02, 0.004, 0.006],
  ]),
);

/** The coat's shade on the head: a bay's dark muzzle, nostrils, eye rims and ear tips. */
export const getHeadShade = placeOnHead((x, y, z) => {
  if (y > 0.25 || x > 0.75) {
    return 1;
  }
  const darkness = Math.max(
    0.9 * smoothstep(0.42, 0.56, x),
    smoothstep(0.008, 0, nostril(x, y, z)),
    0.75 * smoothstep(0.025, 0, eyeball(x, y, z)),
    0.85 * smoothstep(0, -0.07, x) * smoothstep(0.04, 0, y),
  );
  return 1 - darkness;
});
