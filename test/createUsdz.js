import { strToU8, zipSync } from 'fflate';

const formatTuples = tuples => tuples.map(tuple => `(${tuple.join(', ')})`).join(', ');

/** Returns the text of a Mesh prim. `attributes` holds further lines of its body. */
export function createMeshPrim({ name = 'Mesh', points, faces, attributes = '' }) {
  return `def Mesh "${name}"
{
    int[] faceVertexCounts = [${faces.map(face => face.length).join(', ')}]
    int[] faceVertexIndices = [${faces.flat().join(', ')}]
    point3f[] points = [${formatTuples(points)}]
    ${attributes}
}
`;
}

/** Returns the points and outward-facing quads of a torus, `2 * segmentCount ** 2` triangles. */
export function createTorus(segmentCount) {
  const getIndex = (ring, side) => (ring % segmentCount) * segmentCount + (side % segmentCount);
  const points = [];
  const faces = [];
  for (let ring = 0; ring < segmentCount; ring++) {
    for (let side = 0; side < segmentCount; side++) {
      const [ringAngle, sideAngle] = [ring, side].map(step => (2 * Math.PI * step) / segmentCount);
      const radius = 1 + 0.4 * Math.cos(sideAngle);
      const point = [
        radius * Math.cos(ringAngle),
        0.4 * Math.sin(sideAngle),
        radius * Math.sin(ringAngle),
      ];
      points.push(point.map(coordinate => Number(coordinate.toFixed(5))));
      faces.push([
        getIndex(ring, side),
        getIndex(ring, side + 1),
        getIndex(ring + 1, side + 1),
        getIndex(ring + 1, side),
      ]);
    }
  }
  return { points, faces };
}

export function createLayer(prims, upAxis = 'Y') {
  return strToU8(`#usda 1.0\n(\n    upAxis = "${upAxis}"\n)\n\n${prims}`);
}

/** Returns the bytes of a package of `entries`, by default one layer that holds a torus. */
export function createUsdz(
  entries = { 'model.usda': createLayer(createMeshPrim(createTorus(24))) },
) {
  return zipSync(entries, { level: 0 });
}

/** Returns the `file` argument of the functions in `domain/usdz`. */
export function createMemoryFile(bytes) {
  return {
    byteSize: bytes.length,
    readBytes: async (position, length) => bytes.subarray(position, position + length),
  };
}
