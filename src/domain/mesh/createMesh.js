import { addScaledVector, lerpVectors, scaleVector, subtractVectors } from './vector';

/** The largest mesh that `buildFrame` processes well within the frame budget. */
export const MAX_TRIANGLE_COUNT = 13000;

const PART_DEFAULTS = {
  id: null,
  gloss: 0.3,
  metalness: 0,
  explodeOffset: [0, 0, 0],
  sortOffset: [0, 0, 0],
};
/** A part whose lowest point is within this fraction of the mesh height stands on the ground. */
const CONTACT_HEIGHT_FRACTION = 0.005;

const isStationary = part => part.explodeOffset.every(component => component === 0);

function getBox(positions) {
  const min = [Infinity, Infinity, Infinity];
  const max = [-Infinity, -Infinity, -Infinity];
  positions.forEach((component, index) => {
    min[index % 3] = Math.min(min[index % 3], component);
    max[index % 3] = Math.max(max[index % 3], component);
  });
  return { min, max };
}

function getExtent(corners) {
  const { min, max } = getBox(corners.flat());
  return {
    center: lerpVectors(min, max, 0.5),
    halfSize: scaleVector(subtractVectors(max, min), 0.5),
  };
}

function getPartsExtent(parts, boxes, explode) {
  return getExtent(
    parts.flatMap((part, index) =>
      [boxes[index].min, boxes[index].max].map(corner =>
        addScaledVector(corner, part.explodeOffset, explode),
      ),
    ),
  );
}

/**
 * Returns the renderer's input: `parts` with defaults, and their extents. A part has flat xyz
 * `positions` and unit `normals` (y up), counter-clockwise `indices` and an sRGB `color` in 0..1.
 * Optional: `id` (makes it selectable), `gloss`, `metalness`, per-vertex `shades`, `explodeOffset`
 * (its translation at explode = 1) and `sortOffset` (a translation applied only to depth sorting,
 * which keeps a thin layer in front of the surface under it). Zooming converges on `focus`.
 */
export function createMesh(inputParts, { focus } = {}) {
  const parts = inputParts
    .filter(part => part.indices.length > 0)
    .map(part => ({
      ...PART_DEFAULTS,
      ...part,
      shades: part.shades ?? new Float32Array(part.positions.length / 3).fill(1),
    }));
  const boxes = parts.map(part => getBox(part.positions));
  const extent = getPartsExtent(parts, boxes, 0);
  const contactY = extent.center[1] + extent.halfSize[1] * (2 * CONTACT_HEIGHT_FRACTION - 1);
  return {
    parts,
    extent,
    explodedExtent: getPartsExtent(parts, boxes, 1),
    contactExtents: boxes
      .filter((box, index) => box.min[1] <= contactY && isStationary(parts[index]))
      .map(box => getExtent([box.min, box.max])),
    focus: focus ?? extent.center,
    triangleCount: parts.reduce((count, part) => count + part.indices.length / 3, 0),
  };
}
