// A surface is {vertices, triangles}: vertices of {position, normal, shade?} and index triples.
import { addVectors, lerpVectors, normalizeVector } from '../../../src/domain/mesh/vector';
import { clamp, lerp } from './curves';

/** Returns a surface of `triangles` that holds only the `vertices` they use. */
export function compactSurface({ vertices, triangles }) {
  const usedIndices = [...new Set(triangles.flat())];
  const newIndices = new Map(usedIndices.map((oldIndex, newIndex) => [oldIndex, newIndex]));
  return {
    vertices: usedIndices.map(index => vertices[index]),
    triangles: triangles.map(triangle => triangle.map(index => newIndices.get(index))),
  };
}

export function mergeSurfaces(surfaces) {
  let vertexCount = 0;
  const triangles = surfaces.flatMap(surface => {
    const offset = vertexCount;
    vertexCount += surface.vertices.length;
    return surface.triangles.map(triangle => triangle.map(index => index + offset));
  });
  return { vertices: surfaces.flatMap(surface => surface.vertices), triangles };
}

export function translateSurface(surface, offset) {
  return {
    ...surface,
    vertices: surface.vertices.map(vertex => ({
      ...vertex,
      position: addVectors(vertex.position, offset),
    })),
  };
}

export const mirrorVector = ([x, y, z]) => [x, y, -z];

export function mirrorSurface({ vertices, triangles }) {
  return {
    vertices: vertices.map(vertex => ({
      ...vertex,
      position: mirrorVector(vertex.position),
      normal: mirrorVector(vertex.normal),
    })),
    triangles: triangles.map(([first, second, third]) => [first, third, second]),
  };
}

/** Returns `surface` with each vertex's shade multiplied by `getShade(vertex)`. */
export function shadeSurface(surface, getShade) {
  return {
    ...surface,
    vertices: surface.vertices.map(vertex => ({
      ...vertex,
      shade: (vertex.shade ?? 1) * getShade(vertex),
    })),
  };
}

function lerpVertices(start, end, fraction) {
  return {
    position: lerpVectors(start.position, end.position, fraction),
    normal: normalizeVector(lerpVectors(start.normal, end.normal, fraction)),
    shade: lerp(start.shade ?? 1, end.shade ?? 1, fraction),
  };
}

/** Cuts `surface` along the zero line of `getValue(vertex)`; `inside` has the negative values. */
export function splitSurface(surface, getValue) {
  const vertices = [...surface.vertices];
  const values = vertices.map(getValue);
  const crossings = new Map();
  const getCrossing = (start, end) => {
    const [low, high] = start < end ? [start, end] : [end, start];
    const key = `${low} ${high}`;
    if (!crossings.has(key)) {
      // The clamp keeps a crossing distinct from the ends of its edge.
      const fraction = clamp(values[low] / (values[low] - values[high]), 0.02, 0.98);
      crossings.set(key, vertices.push(lerpVertices(vertices[low], vertices[high], fraction)) - 1);
    }
    return crossings.get(key);
  };

  const inside = [];
  const outside = [];
  const getSide = index => (values[index] < 0 ? inside : outside);
  for (const triangle of surface.triangles) {
    const sides = triangle.map(getSide);
    const loneCorner = sides.findIndex(side => sides.indexOf(side) === sides.lastIndexOf(side));
    if (loneCorner === -1) {
      sides[0].push(triangle);
    } else {
      const [lone, next, previous] = [0, 1, 2].map(step => triangle[(loneCorner + step) % 3]);
      const [exit, entry] = [getCrossing(lone, next), getCrossing(previous, lone)];
      getSide(lone).push([lone, exit, entry]);
      getSide(next).push([exit, next, previous], [exit, previous, entry]);
    }
  }
  return {
    inside: compactSurface({ vertices, triangles: inside }),
    outside: compactSurface({ vertices, triangles: outside }),
  };
}

/**
 * Returns one part per region: the region's other properties, and the portion of `surface` that is
 * inside its `field` and no earlier one. The last region has no field and takes the remainder.
 */
export function partitionSurface(surface, regions) {
  let remainder = surface;
  return regions.map(({ field, ...part }) => {
    if (!field) {
      return { ...part, ...remainder };
    }
    const { inside, outside } = splitSurface(remainder, vertex => field(...vertex.position));
    remainder = outside;
    return { ...part, ...inside };
  });
}
