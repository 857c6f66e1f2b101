import { addVectors, scaleVector } from '../../../src/domain/mesh/vector';
import { simplifyParts } from '../geometry/simplifyParts';
import {
  mirrorSurface,
  mirrorVector,
  partitionSurface,
  translateSurface,
} from '../geometry/surfaces';
import { MATERIALS } from '../materials';
import { createFlap, createFlapStitches, createKneeRoll } from './flap';
import {
  createBilletHoles,
  createBillets,
  createGirth,
  createSkirtNail,
  createStirrupIron,
  createStirrupLeather,
} from './straps';
import { createPanel, createSeatParts, createSkirt } from './top';
import { SADDLE_X } from './tree';

/** The sort offset of one layer on the left side: outwards, and a little upwards. */
const LAYER_STEP = [0, 0.012, 0.02];
const NORMAL_WEIGHT = 0.5;
const MOUNTED_EXPLODE_OFFSET = [0, 0.25, 0];
/** The girth sorts downwards below this height, where it passes under the horse. */
const GIRTH_SPLIT_Y = 1.08;
/** The mounted saddle and the horse have larger triangles, which need wider sort offsets. */
const MOUNTED_SORT_SCALE = 1.9;

/** Where each left-side part lies in the stack of layers, and where it moves when exploded. */
const PLACEMENTS = {
  panels: { layer: 1, explodeOffset: [0, 0, 0.04] },
  billets: { layer: 2, explodeOffset: [0.26, -0.14, 0.12] },
  flaps: { layer: 3, explodeOffset: [-0.04, -0.2, 0.17] },
  kneeRolls: { layer: 4, explodeOffset: [-0.2, -0.2, 0.2] },
  stirrups: { layer: 4, explodeOffset: [-0.02, -0.2, 0.3] },
  skirts: { layer: 5, explodeOffset: [0, 0.08, 0.14] },
};
const SEAT_PLACEMENT = { sortOffset: [0, 0.075, 0.055], explodeOffset: [0, 0.2, 0] };

function createLeftPart(id, material, surface, extraLayers = 0) {
  const { layer, explodeOffset } = PLACEMENTS[id];
  const sortOffset = scaleVector(LAYER_STEP, layer + extraLayers);
  return { id, ...material, ...surface, explodeOffset, sortOffset };
}

function addRightParts(leftParts) {
  return leftParts.flatMap(part => [
    part,
    {
      ...part,
      ...mirrorSurface(part),
      explodeOffset: mirrorVector(part.explodeOffset),
      sortOffset: mirrorVector(part.sortOffset),
    },
  ]);
}

/** Returns the large surfaces of the saddle's left side at full resolution, for `assembleSaddle`. */
export const createSaddleSurfaces = () => ({
  seatParts: createSeatParts(),
  skirt: createSkirt(),
  panel: createPanel(),
  flap: createFlap(),
  kneeRoll: createKneeRoll(),
});

/**
 * Returns the saddle's parts. The triangle count grows with `detail`, and is about 9,800 at 1.
 * Stitches, holes and nails are left out below 1.
 */
export function assembleSaddle(surfaces, detail) {
  const scaleCount = count => Math.round(count * detail);
  const simplifyToCount = (parts, triangleCount, options) =>
    simplifyParts(parts, {
      triangleCount: scaleCount(triangleCount),
      normalWeight: NORMAL_WEIGHT,
      ...options,
    });
  const [panel] = simplifyToCount([surfaces.panel], 700);
  const [flap] = simplifyToCount([surfaces.flap], 1200, { isUniform: true });
  const [kneeRoll] = simplifyToCount([surfaces.kneeRoll], 400);
  const [skirt] = simplifyToCount([surfaces.skirt], 700);

  const leftParts = [
    ...simplifyToCount(surfaces.seatParts, 1100).map(part => ({
      ...part,
      ...MATERIALS.seatLeather,
      ...SEAT_PLACEMENT,
    })),
    createLeftPart('panels', MATERIALS.panelLeather, panel),
    createLeftPart('billets', MATERIALS.strapLeather, createBillets(3 + scaleCount(6))),
    createLeftPart('flaps', MATERIALS.flapLeather, flap),
    createLeftPart('kneeRolls', MATERIALS.seatLeather, kneeRoll),
    createLeftPart('stirrups', MATERIALS.strapLeather, createStirrupLeather()),
    createLeftPart('stirrups', MATERIALS.steel, createStirrupIron(9 + scaleCount(12))),
    createLeftPart('skirts', MATERIALS.flapLeather, skirt),
  ];
  const decals = [
    createLeftPart('flaps', MATERIALS.thread, createFlapStitches(), 2),
    createLeftPart('billets', MATERIALS.hole, createBilletHoles(), 0.7),
    createLeftPart('skirts', MATERIALS.steel, createSkirtNail(), 2),
  ];
  return addRightParts(detail < 1 ? leftParts : [...leftParts, ...decals]);
}

/** Returns `saddleParts` on the horse's back with a girth; exploding lifts them off it. */
export function mountSaddle(saddleParts) {
  const girthParts = partitionSurface(createGirth(), [
    { field: (x, y) => y - GIRTH_SPLIT_Y, sortOffset: [0, -0.07, 0.075] },
    { sortOffset: [0, 0.02, 0.08] },
  ]).map(part => ({ ...part, ...MATERIALS.panelLeather, explodeOffset: [0, 0, 0] }));
  const mountedParts = saddleParts.map(part => ({
    ...part,
    explodeOffset: addVectors(part.explodeOffset, MOUNTED_EXPLODE_OFFSET),
    sortOffset: scaleVector(part.sortOffset, MOUNTED_SORT_SCALE),
  }));
  return [...mountedParts, ...addRightParts(girthParts)].map(part =>
    translateSurface(part, [SADDLE_X, 0, 0]),
  );
}
