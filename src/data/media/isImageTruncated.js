const CHUNK_BYTE_COUNT = 256 * 1024;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = '\xff\xd9';
const PNG_END_CHUNK = 'IEND';
const RIFF_HEADER_BYTE_COUNT = 8;

/** Returns the position after the JPEG's metadata segments, which can hold whole thumbnails. */
function skipJpegSegments(headerBytes) {
  let position = 2;
  while (
    position + 4 <= headerBytes.length &&
    headerBytes[position] === 0xff &&
    headerBytes[position + 1] !== JPEG_START_OF_SCAN
  ) {
    const isFillByte = headerBytes[position + 1] === 0xff;
    position += isFillByte ? 1 : 2 + headerBytes[position + 2] * 256 + headerBytes[position + 3];
  }
  return position;
}

/** Searches from the end of the file back to `startPosition`, because other data can follow. */
async function hasEndMarker(fileSystem, { path, byteSize }, marker, startPosition) {
  for (let endPosition = byteSize; endPosition > startPosition; endPosition -= CHUNK_BYTE_COUNT) {
    const position = Math.max(startPosition, endPosition - CHUNK_BYTE_COUNT - marker.length);
    const base64 = await fileSystem.readBase64(path, position, endPosition - position);
    if (atob(base64).includes(marker)) {
      return true;
    }
  }
  return false;
}

/**
 * Returns whether `file` (`{path, byteSize, format, headerBytes}`) stops before the end of its
 * image. Decoders accept such a file and leave the missing rows blank.
 */
export async function isImageTruncated(fileSystem, file) {
  const { byteSize, format, headerBytes } = file;
  switch (format) {
    case 'jpg':
      return !(await hasEndMarker(
        fileSystem,
        file,
        JPEG_END_OF_IMAGE,
        skipJpegSegments(headerBytes),
      ));
    case 'png':
      return !(await hasEndMarker(fileSystem, file, PNG_END_CHUNK, 0));
    default: {
      const riffByteSize = new DataView(headerBytes.buffer, headerBytes.byteOffset).getUint32(
        4,
        true,
      );
      return byteSize < RIFF_HEADER_BYTE_COUNT + riffByteSize;
    }
  }
}
