import {
  addScaledVector,
  addVectors,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../../../src/domain/mesh/vector';

const getCentroid = points => scaleVector(points.reduce(addVectors), 1 / points.length);

function getFaceNormal(positions, triangle) {
  const [first, second, third] = triangle.map(index => positions[index]);
  return getCrossProduct(subtractVectors(second, first), subtractVectors(third, first));
}

/** Returns the closed surface of `triangles`, wound outwards, with area-weighted normals. */
function createClosedSurface(positions, triangles) {
  const signedVolume = triangles.reduce(
    (sum, triangle) =>
      sum + getDotProduct(positions[triangle[0]], getFaceNormal(positions, triangle)),
    0,
  );
  const outward = signedVolume > 0 ? triangles : triangles.map(triangle => triangle.toReversed());
  const normals = positions.map(() => [0, 0, 0]);
  for (const triangle of outward) {
    for (const index of triangle) {
      normals[index] = addVectors(normals[index], getFaceNormal(positions, triangle));
    }
  }
  return {
    vertices: positions.map((position, index) => ({
      position,
      normal: normalizeVector(normals[index]),
    })),
    triangles: outward,
  };
}

/** Returns the solid that joins `rings` (closed loops with equal point counts), with capped ends. */
export function joinRings(rings) {
  const ringSize = rings[0].length;
  const getIndex = (ring, corner) => ring * ringSize + (corner % ringSize);
  const lastRing = rings.length - 1;
  const [startCap, endCap] = [rings.length * ringSize, rings.length * ringSize + 1];
  const triangles = rings[0].flatMap((_, corner) => [
    [startCap, getIndex(0, corner + 1), getIndex(0, corner)],
    [endCap, getIndex(lastRing, corner), getIndex(lastRing, corner + 1)],
    ...rings.slice(1).flatMap((__, ring) => [
      [getIndex(ring, corner), getIndex(ring, corner + 1), getIndex(ring + 1, corner + 1)],
      [getIndex(ring, corner), getIndex(ring + 1, corner + 1), getIndex(ring + 1, corner)],
    ]),
  ]);
  const capCenters = [getCentroid(rings[0]), getCentroid(rings[lastRing])];
  return createClosedSurface([...rings.flat(), ...capCenters], triangles);
}

/**
 * Sweeps `profile` along `path`. A profile point is `[across, outwards]`: along `acrossAxis`, and
 * perpendicular to both that axis and the path.
 */
export function sweepProfile(path, acrossAxis, profile) {
  return joinRings(
    path.map((point, index) => {
      const tangent = subtractVectors(path[index + 1] ?? point, path[index - 1] ?? point);
      const outwardAxis = normalizeVector(getCrossProduct(tangent, acrossAxis));
      return profile.map(([across, outwards]) =>
        addScaledVector(addScaledVector(point, acrossAxis, across), outwardAxis, outwards),
      );
    }),
  );
}

export const createEllipseProfile = (radiusAcross, radiusOutwards, cornerCount) =>
  Array.from({ length: cornerCount }, (_, index) => [
    radiusAcross * Math.cos((2 * Math.PI * index) / cornerCount),
    radiusOutwards * Math.sin((2 * Math.PI * index) / cornerCount),
  ]);

export const createStrapProfile = (width, thickness) => [
  [-width / 2, -thickness / 2],
  [width / 2, -thickness / 2],
  [width / 2, thickness / 2],
  [-width / 2, thickness / 2],
];
