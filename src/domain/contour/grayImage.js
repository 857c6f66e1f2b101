/** Converts RGBA pixels to `{pixels, width, height}` with one Rec. 601 luma byte per pixel. */
export function toGrayImage({ data, width, height }) {
  const pixelCount = width * height;
  if (!Number.isInteger(pixelCount) || data.length !== 4 * pixelCount) {
    throw new RangeError(`data has ${data.length} bytes; expected 4 * ${width} * ${height}`);
  }
  const pixels = new Uint8Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    pixels[index] = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
  }
  return { pixels, width, height };
}

/** Returns the distance in px from (x, y) to the nearest image border; negative outside. */
export function getBorderDistance({ width, height }, { x, y }) {
  return Math.min(x, y, width - x, height - y);
}
