import ndarray from 'ndarray';
import surfaceNets from 'surface-nets';
import { addScaledVector } from '../../../src/domain/mesh/vector';
import { getFieldNormal } from './fields';

/** Fields overestimate distances near sharp tapers, so only this share of one is skipped. */
const SKIP_FACTOR = 0.4;

function sampleField(field, min, shape, cellSize) {
  const grid = ndarray(new Float32Array(shape[0] * shape[1] * shape[2]), shape);
  for (let column = 0; column < shape[0]; column++) {
    for (let row = 0; row < shape[1]; row++) {
      for (let layer = 0; layer < shape[2];) {
        const distance = field(...addScaledVector(min, [column, row, layer], cellSize));
        const runLength = Math.max(1, Math.floor((Math.abs(distance) * SKIP_FACTOR) / cellSize));
        const runStart = grid.index(column, row, layer);
        grid.data.fill(distance, runStart, runStart + Math.min(runLength, shape[2] - layer));
        layer += runLength;
      }
    }
  }
  return grid;
}

/**
 * Returns the surface of `field` inside the box `min`..`max` as `{vertices, triangles}`: vertices of
 * `{position, normal}` and index triples. A greater `getNormalStep(position)` gives smoother shading.
 */
export function meshField(field, { min, max, cellSize, getNormalStep = () => 2 * cellSize }) {
  const shape = min.map((start, axis) => Math.ceil((max[axis] - start) / cellSize) + 1);
  const { positions, cells } = surfaceNets(sampleField(field, min, shape, cellSize));
  const vertices = positions.map(gridPosition => {
    const position = addScaledVector(min, gridPosition, cellSize);
    return { position, normal: getFieldNormal(field, position, getNormalStep(position)) };
  });
  return { vertices, triangles: cells };
}
