import { MeshoptSimplifier } from 'meshoptimizer';
import { compactSurface, mergeSurfaces } from './surfaces';

const ATTRIBUTE_COUNT = 4;

/**
 * Returns `parts` reduced to `triangleCount` triangles in total, without opening their shared
 * borders. Errors are measured on `magnify(position)`, so a magnified area keeps more triangles.
 * `isUniform` evens out the triangles' sizes at some cost in shape, which makes them sort better.
 * `MeshoptSimplifier.ready` must have resolved.
 */
export function simplifyParts(parts, options) {
  const { triangleCount, normalWeight, isUniform = false, magnify = point => point } = options;
  const { vertices, triangles } = mergeSurfaces(parts);
  const partIndices = parts.flatMap((part, partIndex) => part.vertices.map(() => partIndex));
  const [indices] = MeshoptSimplifier.simplifyWithAttributes(
    Uint32Array.from(triangles.flat()),
    Float32Array.from(vertices.flatMap(vertex => magnify(vertex.position))),
    3,
    Float32Array.from(vertices.flatMap(vertex => [...vertex.normal, vertex.shade ?? 1])),
    ATTRIBUTE_COUNT,
    new Array(ATTRIBUTE_COUNT).fill(normalWeight),
    null,
    triangleCount * 3,
    1,
    [isUniform ? 'Regularize' : 'RegularizeLight'],
  );
  const simplified = Array.from({ length: indices.length / 3 }, (_, index) => [
    ...indices.subarray(index * 3, index * 3 + 3),
  ]);
  return parts.map((part, partIndex) => ({
    ...part,
    ...compactSurface({
      vertices,
      triangles: simplified.filter(triangle => partIndices[triangle[0]] === partIndex),
    }),
  }));
}
