import { getCrossProduct, getDotProduct, readVector, subtractVectors } from './vector';

function createVertex(part, index) {
  'worklet';
  return {
    modelX: part.positions[index * 3],
    modelY: part.positions[index * 3 + 1],
    modelZ: part.positions[index * 3 + 2],
    normalX: part.normals[index * 3],
    normalY: part.normals[index * 3 + 1],
    normalZ: part.normals[index * 3 + 2],
    shade: part.shades[index],
    isVisible: false,
    frameIndex: 0,
    position: { x: 0.5, y: 0.5 },
    lighting: { x: 0.5, y: 0.5 },
  };
}

function createTriangle(part, vertices, index) {
  'worklet';
  const corners = readVector(part.indices, index);
  const first = readVector(part.positions, corners[0]);
  const second = readVector(part.positions, corners[1]);
  const third = readVector(part.positions, corners[2]);
  const normal = getCrossProduct(subtractVectors(second, first), subtractVectors(third, first));
  return {
    first: vertices[corners[0]],
    second: vertices[corners[1]],
    third: vertices[corners[2]],
    normalX: normal[0],
    normalY: normal[1],
    normalZ: normal[2],
    planeOffset: getDotProduct(normal, first),
    centerX: (first[0] + second[0] + third[0]) / 3,
    centerY: (first[1] + second[1] + third[1]) / 3,
    centerZ: (first[2] + second[2] + third[2]) / 3,
    nextInBucket: null,
  };
}

/**
 * Returns the mutable working set of `buildFrame` for `mesh`. It holds objects, not typed arrays:
 * an interpreter reads a property faster than an element, and Skia takes points only as `{x, y}`.
 */
export function createScene(mesh) {
  'worklet';
  return {
    mesh,
    parts: mesh.parts.map(part => {
      const vertices = Array.from({ length: part.shades.length }, (_, index) =>
        createVertex(part, index),
      );
      const triangles = Array.from({ length: part.indices.length / 3 }, (_, index) =>
        createTriangle(part, vertices, index),
      );
      return {
        vertices,
        triangles,
        explodeOffset: part.explodeOffset,
        sortOffset: part.sortOffset,
      };
    }),
  };
}
