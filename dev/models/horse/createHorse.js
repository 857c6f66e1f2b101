import { addScaledVector, subtractVectors } from '../../../src/domain/mesh/vector';
import { lerp, smoothstep } from '../geometry/curves';
import { addFields, boundField, embossField } from '../geometry/fields';
import { meshField } from '../geometry/meshField';
import { simplifyParts } from '../geometry/simplifyParts';
import { partitionSurface, shadeSurface } from '../geometry/surfaces';
import { MATERIALS } from '../materials';
import { MUSCLE_STROKES, torso } from './body';
import { getManeDistance, getTailDistance } from './hair';
import { blazeField, eyeField, forelock, getHeadShade, head, HEAD_CENTER } from './head';
import { legs } from './legs';

const GRID = {
  min: [-1.35, -0.023, -0.36],
  max: [1.52, 2.2, 0.36],
  cellSize: 0.006,
  getNormalStep: ([x]) => lerp(0.007, 0.022, smoothstep(-0.85, -0.65, x)),
};

const plainBody = addFields(
  torso,
  Object.values(legs).map(leg => [leg.field, 0.035]),
);
const body = embossField(plainBody, Object.values(MUSCLE_STROKES));
const skin = addFields(body, [[boundField(head, [-1.35, 1.4], [-0.7, 2.2]), 0.016]]);
const hair = addFields(boundField(getManeDistance, [-0.95, 1.55], [0, 2.1]), [
  [boundField(forelock, [-1.05, 1.85], [-0.8, 2.1]), 0.01],
  [boundField(getTailDistance, [1.05, 0.5], [1.5, 1.6]), 0.01],
]);

/** A bay's markings: black lower legs, and a coat that darkens along the topline and between muscles. */
function getCoatShade({ position, normal }) {
  const legShade = 0.08 + 0.92 * smoothstep(0.48, 0.95, position[1]);
  const toplineShade = 1 - 0.35 * smoothstep(0.4, 1, normal[1]);
  const grooveDepth = body(...position) - plainBody(...position);
  const grooveShade = 1 - 0.24 * smoothstep(0, 0.014, grooveDepth);
  return legShade * toplineShade * grooveShade * getHeadShade(...position);
}

/** Enlarges the head for the simplifier, since a viewer judges it more closely than the body. */
function magnifyHead(position) {
  const offset = subtractVectors(position, HEAD_CENTER);
  return addScaledVector(position, offset, 1.2 * smoothstep(-0.6, -0.9, position[0]));
}

/** Returns the horse at full resolution, as one part per material and hoof. */
export function createHorse() {
  const surface = meshField(addFields(skin, [[hair, 0.006]]), GRID);
  const parts = partitionSurface(surface, [
    { ...MATERIALS.hair, field: (x, y, z) => hair(x, y, z) - skin(x, y, z) - 0.002 },
    { ...MATERIALS.eye, field: eyeField },
    { ...MATERIALS.whiteCoat, field: blazeField },
    ...Object.values(legs).map(leg => ({ ...MATERIALS.hoof, field: leg.hoofField })),
    MATERIALS.bayCoat,
  ]);
  return [...parts.slice(0, -1), shadeSurface(parts.at(-1), getCoatShade)];
}

export const simplifyHorse = (parts, triangleCount) =>
  simplifyParts(parts, { triangleCount, normalWeight: 0.3, magnify: magnifyHead });
