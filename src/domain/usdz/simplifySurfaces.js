import { clusterVertices } from './clusterVertices';

/** Colours are rounded to this many levels per channel when there are too many for one part each. */
const COARSE_COLOR_LEVEL_COUNT = 6;
const MAX_PART_COUNT = COARSE_COLOR_LEVEL_COUNT ** 3;
const NORMAL_DIRECTION_COUNT = 6;

function concatenateArrays(arrays) {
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

/** True if the corners `{x, y, z}` run clockwise about the normal at `offset`. */
function isClockwise([first, second, third], normals, offset) {
  const edge = { x: second.x - first.x, y: second.y - first.y, z: second.z - first.z };
  const nextEdge = { x: third.x - first.x, y: third.y - first.y, z: third.z - first.z };
  return (
    (edge.y * nextEdge.z - edge.z * nextEdge.y) * normals[offset] +
      (edge.z * nextEdge.x - edge.x * nextEdge.z) * normals[offset + 1] +
      (edge.x * nextEdge.y - edge.y * nextEdge.x) * normals[offset + 2] <
    0
  );
}

/**
 * Returns the vertices of a triangle in the order that is counter-clockwise about its normal once
 * they are clustered. Mirror transforms and clustering can both reverse a triangle.
 */
function getOrientedVertices({ normals, cellKeys, cellCenters }, firstVertex) {
  const vertices = [firstVertex, firstVertex + 1, firstVertex + 2];
  const corners = vertices.map(vertex => cellCenters.get(cellKeys[vertex]));
  return isClockwise(corners, normals, firstVertex * 3) ? vertices.reverse() : vertices;
}

/** Returns the mean position of the vertices in each cell, by cell key. */
function getCellCenters(positions, cellKeys) {
  const sums = new Map();
  for (let vertex = 0; vertex < cellKeys.length; vertex++) {
    addVector(sums, cellKeys[vertex], positions, vertex * 3);
  }
  return new Map(
    [...sums].map(([cellKey, { x, y, z, count }]) => [
      cellKey,
      { x: x / count, y: y / count, z: z / count },
    ]),
  );
}

/**
 * Indexes `triangles`. Corners in one cell share a position, and also a vertex unless their normals
 * face different ways, which keeps sharp edges and both sides of a thin flap.
 */
function createPart(clusters, triangles, color) {
  const { normals, cellKeys, cellCenters } = clusters;
  const normalSums = new Map();
  const cornerKeys = [];
  for (const firstVertex of triangles) {
    for (const vertex of getOrientedVertices(clusters, firstVertex)) {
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
    const center = cellCenters.get(Math.floor(vertexKey / NORMAL_DIRECTION_COUNT));
    const length = Math.hypot(normal.x, normal.y, normal.z) || 1;
    vertexIndices.set(vertexKey, vertexIndices.size);
    partPositions.push(center.x, center.y, center.z);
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
  const positions = concatenateArrays(orderedSurfaces.map(surface => surface.positions));
  const normals = concatenateArrays(orderedSurfaces.map(surface => surface.normals));
  const { cellKeys, keptTriangles } = clusterVertices(positions, maxTriangleCount);
  const clusters = { normals, cellKeys, cellCenters: getCellCenters(positions, cellKeys) };

  const parts = [];
  let endVertex = 0;
  for (const group of groups) {
    const startVertex = endVertex;
    endVertex += group.surfaces.reduce((total, surface) => total + surface.positions.length / 3, 0);
    const triangles = keptTriangles.filter(vertex => vertex >= startVertex && vertex < endVertex);
    if (triangles.length > 0) {
      parts.push(createPart(clusters, triangles, group.color));
    }
  }
  return parts;
}
