import { Box3, BufferAttribute, BufferGeometry, Vector3 } from 'three';
import { TessellateModifier } from 'three/addons/modifiers/TessellateModifier.js';

/** As a fraction of the diagonal of the model's bounding box. */
const MAX_EDGE_FRACTION = 1 / 24;

function measureDiagonal(surfaces) {
  const bounds = new Box3();
  surfaces.forEach(({ positions }) => bounds.union(new Box3().setFromArray(positions)));
  return bounds.getSize(new Vector3()).length();
}

/**
 * Splits long triangles as far as `maxTriangleCount` allows. The renderer has no depth buffer: it
 * sorts whole triangles, and misorders those that span much of the model.
 */
export function subdivideSurfaces(surfaces, maxTriangleCount) {
  const triangleCount = surfaces.reduce((total, { positions }) => total + positions.length / 9, 0);
  // Each iteration at most doubles the number of triangles.
  const iterationCount = Math.floor(Math.log2(maxTriangleCount / Math.max(triangleCount, 1)));
  if (iterationCount < 1) {
    return surfaces;
  }
  const maxEdgeLength = measureDiagonal(surfaces) * MAX_EDGE_FRACTION;
  const modifier = new TessellateModifier(maxEdgeLength, iterationCount);
  return surfaces.map(({ positions, normals, color }) => {
    const { attributes } = modifier.modify(
      new BufferGeometry()
        .setAttribute('position', new BufferAttribute(positions, 3))
        .setAttribute('normal', new BufferAttribute(normals, 3)),
    );
    return { positions: attributes.position.array, normals: attributes.normal.array, color };
  });
}
