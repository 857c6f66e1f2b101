import { addVectors } from '../../../src/domain/mesh/vector';
import { createFractions, findRoot, lerp, resampleSpline } from '../geometry/curves';
import { createEllipseProfile, createStrapProfile, sweepProfile } from '../geometry/rings';
import { mergeSurfaces } from '../geometry/surfaces';
import { createDecal, FLAP_OUTER_LIFT } from './flap';
import { getBackDistance, drapePoint } from './tree';

const X_AXIS = [1, 0, 0];
const Z_AXIS = [0, 0, 1];
const BILLET_XS = [0.09, 0.125, 0.16];
const BILLET_LIFT = 0.003;
const LEATHER_X = 0.135;
const STIRRUP_EYE_Y = 1.1;

const drapeColumn = (x, topY, bottomY, pointCount, lift) =>
  createFractions(pointCount).map(fraction => drapePoint([x, lerp(topY, bottomY, fraction)], lift));

export const createBillets = pointCount =>
  mergeSurfaces(
    BILLET_XS.map(x => {
      const path = drapeColumn(x, 1.51, 1.2, pointCount, BILLET_LIFT);
      return sweepProfile(path, X_AXIS, createStrapProfile(0.025, 0.004));
    }),
  );

export const createBilletHoles = () =>
  mergeSurfaces(
    BILLET_XS.flatMap(x =>
      createFractions(6).map(fraction => {
        const y = lerp(1.23, 1.36, fraction);
        const corners = createEllipseProfile(0.003, 0.004, 6).map(([dx, dy]) => [x + dx, y + dy]);
        return createDecal(corners, BILLET_LIFT + 0.0025);
      }),
    ),
  );

/** The leather lies on the flap down to the widest point of the barrel, then hangs straight. */
function getLeatherPath() {
  const draped = drapeColumn(LEATHER_X, 1.51, STIRRUP_EYE_Y, 14, FLAP_OUTER_LIFT + 0.006);
  return draped.map(([x, y], index) => {
    const zsAbove = draped.slice(0, index + 1).map(point => point[2]);
    return [x, y, Math.max(...zsAbove)];
  });
}

export const createStirrupLeather = () =>
  sweepProfile(getLeatherPath(), X_AXIS, createStrapProfile(0.028, 0.006));

// From the tread to the eye, as offsets from the end of the leather.
const IRON_BRANCH = [
  [-0.06, -0.128, 0],
  [-0.064, -0.085, 0],
  [-0.053, -0.04, 0],
  [-0.026, -0.01, 0],
];

export function createStirrupIron(pointCount) {
  const eye = addVectors(getLeatherPath().at(-1), [0, 0.004, 0.004]);
  const placePath = path => path.map(point => addVectors(eye, point));
  const arch = [
    ...IRON_BRANCH,
    [0, -0.003, 0],
    ...IRON_BRANCH.map(([x, y]) => [-x, y, 0]).reverse(),
  ];
  const tread = createFractions(3).map(fraction => [lerp(-0.064, 0.064, fraction), -0.13, 0]);
  return mergeSurfaces([
    sweepProfile(
      placePath(resampleSpline(arch, pointCount)),
      Z_AXIS,
      createEllipseProfile(0.009, 0.006, 6),
    ),
    sweepProfile(placePath(tread), Z_AXIS, createEllipseProfile(0.026, 0.007, 6)),
  ]);
}

/** Returns the steel nail head at the front of the skirt. */
export function createSkirtNail() {
  const corners = createEllipseProfile(0.007, 0.006, 10).map(([x, y]) => [0.062 + x, 1.56 + y]);
  return createDecal(corners, 0.0285);
}

/** Returns the left half of the girth, from under the flap to the sternum. */
export function createGirth() {
  const axisY = 1.2;
  const path = createFractions(16).map(fraction => {
    const angle = (fraction * Math.PI) / 2;
    const x = lerp(0.125, 0.075, Math.sin(angle));
    const getPoint = radius => [x, axisY - radius * Math.sin(angle), radius * Math.cos(angle)];
    return getPoint(findRoot(radius => getBackDistance(...getPoint(radius)) - 0.006, 0, 0.5));
  });
  return sweepProfile(path, X_AXIS, createEllipseProfile(0.048, 0.007, 6));
}
