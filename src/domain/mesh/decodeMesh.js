import { createMesh } from './createMesh';

/** Quantisation of the generated mesh files: stored integer = value × scale. */
export const POSITION_SCALE = 10000;
export const NORMAL_SCALE = 127;
export const SHADE_SCALE = 255;

function decodeArray(base64, ArrayType) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return new ArrayType(bytes.buffer);
}

const dequantizeValues = (values, scale) => new Float32Array(values).map(value => value / scale);

/** Returns the mesh stored in a file written by `npm run generate:models`. */
export function decodeMesh({ parts, focus }) {
  return createMesh(
    parts.map(part => ({
      ...part,
      positions: dequantizeValues(decodeArray(part.positions, Int16Array), POSITION_SCALE),
      normals: dequantizeValues(decodeArray(part.normals, Int8Array), NORMAL_SCALE),
      shades: dequantizeValues(decodeArray(part.shades, Uint8Array), SHADE_SCALE),
      indices: decodeArray(part.indices, Uint16Array),
    })),
    { focus },
  );
}
