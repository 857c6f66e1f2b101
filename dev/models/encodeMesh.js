import { NORMAL_SCALE, POSITION_SCALE, SHADE_SCALE } from '../../src/domain/mesh/decodeMesh';

function encodeArray(ArrayType, values, scale = 1) {
  const array = ArrayType.from(values.flat(), value => Math.round(value * scale));
  return Buffer.from(array.buffer).toString('base64');
}

/** Returns the JSON value that `decodeMesh` reads: `parts` with quantised arrays in base64. */
export function encodeMesh({ parts, focus }) {
  return {
    focus,
    parts: parts.map(({ vertices, triangles, ...properties }) => {
      const positions = vertices.map(vertex => vertex.position);
      const normals = vertices.map(vertex => vertex.normal);
      const shades = vertices.map(vertex => vertex.shade ?? 1);
      return {
        ...properties,
        positions: encodeArray(Int16Array, positions, POSITION_SCALE),
        normals: encodeArray(Int8Array, normals, NORMAL_SCALE),
        shades: encodeArray(Uint8Array, shades, SHADE_SCALE),
        indices: encodeArray(Uint16Array, triangles),
      };
    }),
  };
}
