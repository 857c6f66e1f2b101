import { clusterVertices } from './clusterVertices';

/** Colours are rounded to this many levels per channel when there are too many for one part each. */
const COARSE_COLOR_LEVEL_COUNT = 6;
const MAX_PART_COUNT = COARSE_COLOR_LEVEL_COUNT ** 3;
const NORMAL_DIRECTION_COUNT = 6;

function concatenate(arrays) {
  const result = new Float32Array(arrays.reduce((total, array) => total + array.length, 0));
  let offset = 0;
  for (const array of arrays) {
    result.set(array, offset);
    offset += array.length;
  }
  return result;
}

/** Returns `{color, surfaces}` for each colour. */
function groupByColor(surfaces) {
  const hasFewColors = new Set(surfaces.map(({ color }) => color.join())).size <= MAX_PART_COUNT;
  const stepCount = COARSE_COLOR_LEVEL_COUNT - 1;
  const groups = new Map();
  for (const surface of surfaces) {
    const color = surface.color
      .map(channel => Math.min(Math.max(channel, 0), 1))
      .map(channel => (hasFewColors ? channel : Math.round(channel * stepCount) / stepCount));
    const key = color.join();
    if (!groups.has(key)) {
      groups.set(key, { color, surfaces: [] });
    }
    groups.get(key).surfaces.push(surface);
  }
  return [...groups.values()];
}

function addVector(sums, key, vectors, offset) {
  let sum = sums.get(key);
  if (!sum) {
    sum = { x: 0, y: 0, z: 0, count: 0 };
    sums.set(key, sum);
  }
  sum.x += vectors[offset];
  sum.y += vectors[offset + 1];
  sum.z += vectors[offset + 2];
  sum.count++;
}

/** Returns which of the six axis directions is nearest to the normal at `offset`. */
function getNormalDirection(normals, offset) {
  const x = normals[offset];
  const y = normals[offset + 1];
  const z = normals[offset + 2];
  if (x * x >= y * y && x * x >= z * z) {
    return x > 0 ? 0 : 1;
  }
  if (y * y >= z * z) {
    return y > 0 ? 2 : 3;
  }
  return z > 0 ? 4 : 5;
}

/** True if the triangle at `offset` is clockwise about its normal, as after a mirror transform. */
function isClockwise(positions, normals, offset) {
  const firstX = positions[offset + 3] - positions[offset];
  const firstY = positions[offset + 4] - positions[offset + 1];
  const firstZ = positions[offset + 5] - positions[offset + 2];
  const secondX = positions[offset + 6] - positions[offset];
  const secondY = positions[offset + 7] - positions[offset + 1];
  const secondZ = positions[offset + 8] - positions[offset + 2];
  return (
    (firstY * secondZ - firstZ * secondY) * normals[offset] +
      (firstZ * secondX - firstX * secondZ) * normals[offset + 1] +
      (firstX * secondY - firstY * secondX) * normals[offset + 2] <
    0
  );
}

/**
 * Indexes `triangles`. Corners in one cell share a position, and also a vertex unless their normals
 * face different ways, which keeps sharp edges and both sides of a thin flap.
 */
function createPart({ positions, normals, cellKeys, cellSums }, triangles, color) {
  const normalSums = new Map();
  const cornerKeys = [];
  for (const firstVertex of triangles) {
    const corners = isClockwise(positions, normals, firstVertex * 3) ? [0, 2, 1] : [0, 1, 2];
    for (const corner of corners) {
      const vertex = firstVertex + corner;
      const direction = getNormalDirection(normals, vertex * 3);
      const vertexKey = cellKeys[vertex] * NORMAL_DIRECTION_COUNT + direction;
      addVector(normalSums, vertexKey, normals, vertex * 3);
      cornerKeys.push(vertexKey);
    }
  }

  const partPositions = [];
  const partNormals = [];
  const vertexIndices = new Map();
  normalSums.forEach((normal, vertexKey) => {
    const cell = cellSums.get(Math.floor(vertexKey / NORMAL_DIRECTION_COUNT));
    const length = Math.hypot(normal.x, normal.y, normal.z) || 1;
    vertexIndices.set(vertexKey, vertexIndices.size);
    partPositions.push(cell.x / cell.count, cell.y / cell.count, cell.z / cell.count);
    partNormals.push(normal.x / length, normal.y / length, normal.z / length);
  });
  return {
    positions: new Float32Array(partPositions),
    normals: new Float32Array(partNormals),
    indices: Uint32Array.from(cornerKeys, vertexKey => vertexIndices.get(vertexKey)),
    color,
  };
}

/**
 * Reduces the result of `parseUsdSurfaces` by vertex clustering to indexed mesh parts, one per
 * colour, with at most `maxTriangleCount` triangles in all.
 */
export function simplifySurfaces(surfaces, maxTriangleCount) {
  const groups = groupByColor(surfaces);
  const orderedSurfaces = groups.flatMap(group => group.surfaces);
  const positions = concatenate(orderedSurfaces.map(surface => surface.positions));
  const normals = concatenate(orderedSurfaces.map(surface => surface.normals));
  const { cellKeys, keptTriangles } = clusterVertices(positions, maxTriangleCount);

  const cellSums = new Map();
  for (let vertex = 0; vertex < cellKeys.length; vertex++) {
    addVector(cellSums, cellKeys[vertex], positions, vertex * 3);
  }

  const parts = [];
  let endVertex = 0;
  for (const group of groups) {
    const startVertex = endVertex;
    endVertex += group.surfaces.reduce((total, surface) => total + surface.positions.length / 3, 0);
    const triangles = keptTriangles.filter(vertex => vertex >= startVertex && vertex < endVertex);
    if (triangles.length > 0) {
      parts.push(createPart({ positions, normals, cellKeys, cellSums }, triangles, group.color));
    }
  }
  return parts;
}
