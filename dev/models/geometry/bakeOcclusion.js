import { BufferGeometry, Float32BufferAttribute, FrontSide, Quaternion, Ray, Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { mergeSurfaces, shadeSurface } from './surfaces';

const RAY_COUNT = 96;
const RAY_ORIGIN_OFFSET = 0.003;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const Z_AXIS = new Vector3(0, 0, 1);

/** Cosine-weighted directions about +z, on a Fibonacci spiral. */
const RAY_DIRECTIONS = Array.from({ length: RAY_COUNT }, (_, index) => {
  const radius = Math.sqrt((index + 0.5) / RAY_COUNT);
  const angle = index * GOLDEN_ANGLE;
  return new Vector3(
    radius * Math.cos(angle),
    radius * Math.sin(angle),
    Math.sqrt(1 - radius ** 2),
  );
});

function createHierarchy(surfaces) {
  const { vertices, triangles } = mergeSurfaces(surfaces);
  const positions = vertices.flatMap(vertex => vertex.position);
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setIndex(triangles.flat());
  return new MeshBVH(geometry);
}

/**
 * Returns `parts` with ambient occlusion multiplied into their shades. `occluders` within `range`
 * metres darken a vertex by at most `strength`.
 */
export function bakeOcclusion(parts, { occluders = parts, range, strength }) {
  const hierarchy = createHierarchy(occluders);
  const getShade = vertex => {
    const normal = new Vector3(...vertex.normal);
    const origin = new Vector3(...vertex.position).addScaledVector(normal, RAY_ORIGIN_OFFSET);
    const rotation = new Quaternion().setFromUnitVectors(Z_AXIS, normal);
    const hits = RAY_DIRECTIONS.filter(direction => {
      const ray = new Ray(origin, direction.clone().applyQuaternion(rotation));
      return hierarchy.raycastFirst(ray, FrontSide, 0, range);
    });
    return 1 - (strength * hits.length) / RAY_COUNT;
  };
  return parts.map(part => shadeSurface(part, getShade));
}
