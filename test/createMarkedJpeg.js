import jpeg from 'jpeg-js';

const JPEG_START_BYTE_COUNT = 2;

/** An APP1 segment whose only tag is Orientation. */
function createExifSegment(orientation) {
  const tiffHex = `4d4d002a00000008 0001 011200030000000100${orientation.toString(16).padStart(2, '0')}0000 00000000`;
  const payload = Buffer.from(`457869660000${tiffHex.replaceAll(' ', '')}`, 'hex');
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, payload.length + 2]), payload]);
}

/**
 * Encodes a white JPEG stored as `width` x `height` px, with a black top-left quadrant and the EXIF
 * `orientation` (1 to 8).
 */
export function createMarkedJpeg({ width = 64, height = 32, orientation = 1 } = {}) {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let y = 0; y < height / 2; y++) {
    data.fill(0, y * width * 4, (y * width + width / 2) * 4);
  }
  const encoded = jpeg.encode({ data, width, height }, 95).data;
  return Buffer.concat([
    encoded.subarray(0, JPEG_START_BYTE_COUNT),
    createExifSegment(orientation),
    encoded.subarray(JPEG_START_BYTE_COUNT),
  ]);
}

/** The quadrant that holds the mark once each EXIF orientation is applied. */
export const UPRIGHT_QUADRANTS = [
  [1, 'topLeft'],
  [2, 'topRight'],
  [3, 'bottomRight'],
  [4, 'bottomLeft'],
  [5, 'topLeft'],
  [6, 'topRight'],
  [7, 'bottomRight'],
  [8, 'bottomLeft'],
];

/** Returns the names of the black quadrants of `jpegBytes`, as stored. */
export function findBlackQuadrants(jpegBytes) {
  const { data, width, height } = jpeg.decode(jpegBytes);
  const centers = { topLeft: [1, 1], topRight: [3, 1], bottomLeft: [1, 3], bottomRight: [3, 3] };
  return Object.keys(centers).filter(name => {
    const x = Math.floor((centers[name][0] * width) / 4);
    const y = Math.floor((centers[name][1] * height) / 4);
    return data[(y * width + x) * 4] < 128;
  });
}
