import { normalizeVector, subtractVectors } from '../../../src/domain/mesh/vector';
import { createFractions, smoothstep } from '../geometry/curves';
import {
  createOutline,
  getOutlineDistance,
  insetOutline,
  scaleOutline,
} from '../geometry/outlines';
import { joinRings } from '../geometry/rings';
import { mergeSurfaces, shadeSurface } from '../geometry/surfaces';
import { drapePoint } from './tree';

const FLAP_INNER_LIFT = 0.006;
export const FLAP_OUTER_LIFT = 0.012;
const KNEE_ROLL_HEIGHT = 0.024;

// prettier-ignore
const FLAP_POINTS = [
  [0.04, 1.565], [-0.008, 1.5], [-0.06, 1.41], [-0.082, 1.31], [-0.045, 1.215], [0.05, 1.165],
  [0.16, 1.158], [0.245, 1.2], [0.277, 1.29], [0.285, 1.39], [0.303, 1.48], [0.295, 1.535], [0.17, 1.545],
];
const FLAP_OUTLINE = createOutline(FLAP_POINTS);

// prettier-ignore
const KNEE_ROLL_OUTLINE = createOutline([
  [0.02, 1.505], [-0.022, 1.458], [-0.06, 1.385], [-0.072, 1.305], [-0.04, 1.228], [0.015, 1.205],
  [0.046, 1.27], [0.056, 1.37], [0.056, 1.465],
], 54);

const drapeOutline = (outline, lift) => outline.map(point => drapePoint(point, lift));

/** Returns rings that cover `outline` from its edge inwards, at `getLift(scale)`. */
const createFaceRings = (outline, getLift) =>
  createFractions(14)
    .map(fraction => Math.cos(fraction * 1.52))
    .map(scale => drapeOutline(scaleOutline(outline, scale), getLift(scale)));

export function createFlap() {
  const faceOutline = insetOutline(FLAP_OUTLINE, 0.003);
  const flap = joinRings([
    ...createFaceRings(faceOutline, () => FLAP_INNER_LIFT).reverse(),
    drapeOutline(FLAP_OUTLINE, (FLAP_INNER_LIFT + FLAP_OUTER_LIFT) / 2),
    ...createFaceRings(faceOutline, () => FLAP_OUTER_LIFT),
  ]);
  // Leather darkens towards its burnished edge.
  return shadeSurface(flap, ({ position: [x, y] }) => {
    return 0.7 + 0.3 * smoothstep(0, -0.07, getOutlineDistance(FLAP_OUTLINE, x, y));
  });
}

export function createKneeRoll() {
  const getLift = scale => FLAP_OUTER_LIFT + KNEE_ROLL_HEIGHT * (1 - scale * scale) ** 0.6;
  return joinRings([
    ...createFaceRings(KNEE_ROLL_OUTLINE, () => FLAP_OUTER_LIFT)
      .slice(1)
      .reverse(),
    ...createFaceRings(KNEE_ROLL_OUTLINE, getLift),
  ]);
}

/** Returns a one-sided patch over the counter-clockwise side-view `corners`, at `lift`. */
export function createDecal(corners, lift) {
  const normal = normalizeVector(
    subtractVectors(drapePoint(corners[0], lift + 1), drapePoint(corners[0], lift)),
  );
  return {
    vertices: corners.map(corner => ({ position: drapePoint(corner, lift), normal })),
    triangles: corners.slice(2).map((_, index) => [0, index + 1, index + 2]),
  };
}

/** Returns the stitches along the edge of the flap, between the knee roll and the skirt. */
export function createFlapStitches() {
  const outline = createOutline(FLAP_POINTS, 312);
  const [outer, inner] = [insetOutline(outline, 0.01), insetOutline(outline, 0.0118)];
  const stitchIndices = Array.from({ length: 46 }, (_, index) => 112 + index * 3);
  return mergeSurfaces(
    stitchIndices.map(index =>
      createDecal(
        [outer[index], outer[index + 2], inner[index + 2], inner[index]],
        FLAP_OUTER_LIFT + 0.001,
      ),
    ),
  );
}
