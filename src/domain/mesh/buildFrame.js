import {
  addScaledVector,
  addVectors,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from './vector';

/** A vertex's `lighting.x` is `partIndex × PART_STRIDE + DIFFUSE_BIAS + diffuse light`. */
export const PART_STRIDE = 4;
export const DIFFUSE_BIAS = 1;

const DEPTH_BUCKET_COUNT = 2048;
/** Half the sorted depth range in bounding radii; the margin leaves room for sort offsets. */
const DEPTH_RANGE_RADII = 1.5;
const AMBIENT_LIGHT = 0.16;
/** Direction to the key light in camera space: above the viewer's right shoulder. */
const KEY_LIGHT = [0.28, 0.7, 0.66];

function toModelDirection(view, direction) {
  'worklet';
  const horizontal = scaleVector(view.right, direction[0]);
  const planar = addScaledVector(horizontal, view.up, direction[1]);
  return normalizeVector(addScaledVector(planar, view.back, direction[2]));
}

/** Links the front-facing triangles of `part` into `buckets`, farthest bucket first. */
function bucketVisibleTriangles(part, view, buckets) {
  'worklet';
  const translation = scaleVector(part.explodeOffset, view.explode);
  const [eyeX, eyeY, eyeZ] = subtractVectors(view.eye, translation);
  const depthAxis = scaleVector(view.back, buckets.length / (2 * DEPTH_RANGE_RADII * view.radius));
  const [depthX, depthY, depthZ] = depthAxis;
  const sortOrigin = subtractVectors(addVectors(translation, part.sortOffset), view.center);
  const depthOffset = buckets.length / 2 + getDotProduct(sortOrigin, depthAxis);

  const { triangles } = part;
  for (let index = 0, count = triangles.length; index < count; index++) {
    const triangle = triangles[index];
    const eyeOffset = triangle.normalX * eyeX + triangle.normalY * eyeY + triangle.normalZ * eyeZ;
    if (eyeOffset > triangle.planeOffset) {
      const depth =
        triangle.centerX * depthX + triangle.centerY * depthY + triangle.centerZ * depthZ;
      const bucket = (depth + depthOffset) | 0;
      triangle.nextInBucket = buckets[bucket];
      buckets[bucket] = triangle;
      triangle.first.isVisible = true;
      triangle.second.isVisible = true;
      triangle.third.isVisible = true;
    }
  }
}

/** Projects and lights the vertices of `part` that are marked visible; appends them to `frame`. */
function appendVisibleVertices(part, partIndex, view, frame) {
  'worklet';
  const { positions, lightings } = frame;
  const { originX, originY } = view;
  const [eyeX, eyeY, eyeZ] = addScaledVector(view.eye, part.explodeOffset, -view.explode);
  const [rightX, , rightZ] = scaleVector(view.right, view.focalLength);
  const [upX, upY, upZ] = scaleVector(view.up, view.focalLength);
  const [backX, backY, backZ] = view.back;
  const light = toModelDirection(view, KEY_LIGHT);
  const [lightX, lightY, lightZ] = scaleVector(light, 0.5);
  const [halfwayX, halfwayY, halfwayZ] = normalizeVector(addVectors(light, view.back));
  const lightingOrigin = partIndex * PART_STRIDE + DIFFUSE_BIAS;
  const ambientLight = AMBIENT_LIGHT;

  const { vertices } = part;
  let frameIndex = positions.length;
  for (let index = 0, count = vertices.length; index < count; index++) {
    const vertex = vertices[index];
    if (vertex.isVisible) {
      const { position, lighting, normalX, normalY, normalZ } = vertex;
      const x = vertex.modelX - eyeX;
      const y = vertex.modelY - eyeY;
      const z = vertex.modelZ - eyeZ;
      const viewZ = x * backX + y * backY + z * backZ;
      position.x = originX - (x * rightX + z * rightZ) / viewZ;
      position.y = originY + (x * upX + y * upY + z * upZ) / viewZ;

      const halfLambert = 0.5 + normalX * lightX + normalY * lightY + normalZ * lightZ;
      lighting.x = lightingOrigin + vertex.shade * (ambientLight + halfLambert * halfLambert);
      lighting.y = normalX * halfwayX + normalY * halfwayY + normalZ * halfwayZ;

      positions[frameIndex] = position;
      lightings[frameIndex] = lighting;
      vertex.frameIndex = frameIndex++;
      vertex.isVisible = false;
    }
  }
}

function collectIndices(buckets) {
  'worklet';
  const indices = [];
  for (let bucket = 0, count = buckets.length; bucket < count; bucket++) {
    for (let triangle = buckets[bucket]; triangle !== null; triangle = triangle.nextInBucket) {
      indices.push(
        triangle.first.frameIndex,
        triangle.second.frameIndex,
        triangle.third.frameIndex,
      );
    }
  }
  return indices;
}

/**
 * Returns the arguments of `Skia.MakeVertices` for one frame: screen `positions`, `lightings` (the
 * texture coordinates: x holds the part and diffuse light, y the specular cosine) and `indices`
 * sorted back to front, since Skia has no depth buffer. Only front-facing triangles and their
 * vertices are included. The next call overwrites the points.
 */
export function buildFrame(scene, view) {
  'worklet';
  const frame = { positions: [], lightings: [] };
  const buckets = new Array(DEPTH_BUCKET_COUNT).fill(null);
  scene.parts.forEach((part, partIndex) => {
    bucketVisibleTriangles(part, view, buckets);
    appendVisibleVertices(part, partIndex, view, frame);
  });
  return { ...frame, indices: collectIndices(buckets) };
}
