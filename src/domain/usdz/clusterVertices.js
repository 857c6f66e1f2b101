const FINEST_RESOLUTION = 4096;
const FIRST_COARSE_RESOLUTION = 192;
const MAX_RESOLUTION_STEP = 0.95;

/** Returns the minimum corner of the bounding box of `positions`, and its longest side. */
function getBoundingCube(positions) {
  const origin = [Infinity, Infinity, Infinity];
  let sideLength = 0;
  for (let axis = 0; axis < 3; axis++) {
    let minimum = Infinity;
    let maximum = -Infinity;
    for (let offset = axis; offset < positions.length; offset += 3) {
      const value = positions[offset];
      if (value < minimum) {
        minimum = value;
      }
      if (value > maximum) {
        maximum = value;
      }
    }
    origin[axis] = minimum;
    sideLength = Math.max(sideLength, maximum - minimum);
  }
  return { origin, sideLength };
}

/** Returns the key of each vertex's cell in a grid of `resolution` cells per side. */
function getCellKeys(positions, { origin, sideLength }, resolution) {
  const cellKeys = new Float64Array(positions.length / 3);
  const scale = resolution / sideLength;
  const stride = resolution + 1;
  const [originX, originY, originZ] = origin;
  for (let vertex = 0, offset = 0; vertex < cellKeys.length; vertex++, offset += 3) {
    const column = ((positions[offset] - originX) * scale) | 0;
    const row = ((positions[offset + 1] - originY) * scale) | 0;
    const layer = ((positions[offset + 2] - originZ) * scale) | 0;
    cellKeys[vertex] = column + stride * (row + stride * layer);
  }
  return cellKeys;
}

/** Returns the first vertex of each triangle whose corners are in three different cells. */
function findKeptTriangles(cellKeys) {
  const firstVertices = [];
  for (let vertex = 0; vertex < cellKeys.length; vertex += 3) {
    const first = cellKeys[vertex];
    const second = cellKeys[vertex + 1];
    const third = cellKeys[vertex + 2];
    if (first !== second && second !== third && first !== third) {
      firstVertices.push(vertex);
    }
  }
  return firstVertices;
}

/**
 * Assigns the vertices of unindexed triangles to the cells of the finest grid found that keeps at
 * most `maxTriangleCount` triangles. Returns `{cellKeys, keptTriangles}`.
 */
export function clusterVertices(positions, maxTriangleCount) {
  const cube = getBoundingCube(positions);
  const isWithinBudget = positions.length / 9 <= maxTriangleCount;
  let resolution = isWithinBudget ? FINEST_RESOLUTION : FIRST_COARSE_RESOLUTION;
  for (;;) {
    const cellKeys = getCellKeys(positions, cube, resolution);
    const keptTriangles = findKeptTriangles(cellKeys);
    if (keptTriangles.length <= maxTriangleCount) {
      return { cellKeys, keptTriangles };
    }
    // The number of cells on a surface grows with the square of the resolution.
    const step = Math.sqrt(maxTriangleCount / keptTriangles.length) * MAX_RESOLUTION_STEP;
    resolution = Math.floor(resolution * step);
  }
}
