// The padded parts of the saddle, which are modelled as fields.
import { sampleSpline, smoothstep } from '../geometry/curves';
import { blendIntersection, blendUnion } from '../geometry/fields';
import { meshField } from '../geometry/meshField';
import { createOutline, getOutlineDistance } from '../geometry/outlines';
import { partitionSurface, splitSurface } from '../geometry/surfaces';
import { getBackDistance, getTreeDistance } from './tree';

const POMMEL_X = 0.035;
const CANTLE_X = 0.515;
const CELL_SIZE = 0.003;

// Evenly spaced from pommel to cantle: centre line height; crosswise camber; half width.
const SEAT_SECTIONS = [
  [1.694, 9, 0.092],
  [1.68, 9.5, 0.088],
  [1.652, 8.5, 0.082],
  [1.632, 5.8, 0.094],
  [1.627, 3.6, 0.122],
  [1.634, 2.6, 0.148],
  [1.66, 2.4, 0.16],
  [1.706, 2.8, 0.16],
  [1.736, 3.2, 0.156],
];

const getSeatSection = x => sampleSpline(SEAT_SECTIONS, (x - POMMEL_X) / (CANTLE_X - POMMEL_X));

function getSeatDistance(x, y, z) {
  const [, camber, halfWidth] = getSeatSection(x);
  // The dish of the seat rises earlier at its sides.
  const [height] = getSeatSection(x + 1.2 * z * z * smoothstep(0.25, 0.42, x));
  const treeDistance = getTreeDistance(x, y, z);
  const cushion = (y - height + camber * z * z) / Math.hypot(1.1, 2 * camber * z);
  const top = blendUnion(cushion, treeDistance - 0.03, 0.012);
  const front = POMMEL_X + 0.12 * (y - 1.68) - x;
  const back = x - CANTLE_X + 2.2 * z * z + 0.22 * (1.74 - y);
  const side = Math.abs(z) - halfWidth;
  const plan = blendIntersection(blendIntersection(side, back, 0.05), front, 0.03);
  return blendIntersection(
    blendIntersection(top, plan, 0.02 + 0.035 * smoothstep(0.38, 0.5, x)),
    -treeDistance,
    0.008,
  );
}

/** Returns the left half of the `pommel`, `cantle` and `seat`: three regions of one solid. */
export function createSeatParts() {
  const grid = { min: [0, 1.48, -4 * CELL_SIZE], max: [0.54, 1.78, 0.18], cellSize: CELL_SIZE };
  const leftHalf = splitSurface(
    meshField(getSeatDistance, grid),
    vertex => -vertex.position[2],
  ).inside;
  return partitionSurface(leftHalf, [
    { id: 'pommel', field: (x, y, z) => x - 0.105 + 3 * z * z },
    { id: 'cantle', field: (x, y, z) => 0.435 - 2.6 * z * z - x },
    { id: 'seat' },
  ]);
}

// prettier-ignore
const SKIRT_OUTLINE = createOutline([
  [0.06, 1.68], [0.04, 1.595], [0.042, 1.535], [0.085, 1.502], [0.15, 1.5], [0.22, 1.52],
  [0.29, 1.532], [0.35, 1.55], [0.33, 1.66],
], 54);

function getSkirtDistance(x, y, z) {
  const sheet = Math.abs(getTreeDistance(x, y, z) - 0.0225) - 0.0045;
  const outline = getOutlineDistance(SKIRT_OUTLINE, x, y);
  const seam = getSeatSection(x)[2] - 0.002 - z;
  return blendIntersection(sheet, Math.max(outline, seam), 0.004);
}

export const createSkirt = () =>
  meshField(getSkirtDistance, {
    min: [0, 1.47, 0.05],
    max: [0.42, 1.68, 0.28],
    cellSize: CELL_SIZE,
  });

// prettier-ignore
const PANEL_OUTLINE = createOutline([
  [0.05, 1.7], [0.026, 1.57], [0.0, 1.46], [-0.03, 1.35], [0.0, 1.26], [0.09, 1.245], [0.17, 1.29],
  [0.22, 1.39], [0.3, 1.46], [0.41, 1.485], [0.5, 1.5], [0.55, 1.57], [0.48, 1.7],
], 65);

const CHANNEL_HALF_WIDTH = 0.03;

function getPanelDistance(x, y, z) {
  const slab = blendIntersection(-getBackDistance(x, y, z), getTreeDistance(x, y, z), 0.012);
  const outerEdge = z - 0.175 - 0.9 * Math.max(0.42 - x, 0) ** 1.5;
  const rear = x - 0.515 + 1.6 * z * z;
  const plan = blendIntersection(Math.max(CHANNEL_HALF_WIDTH - z, outerEdge), rear, 0.04);
  const outline = blendIntersection(getOutlineDistance(PANEL_OUTLINE, x, y), plan, 0.02);
  return blendIntersection(slab, outline, 0.012 + 0.02 * smoothstep(1.35, 1.52, y));
}

export const createPanel = () =>
  meshField(getPanelDistance, {
    min: [-0.06, 1.22, 0.01],
    max: [0.55, 1.7, 0.32],
    cellSize: CELL_SIZE,
  });
