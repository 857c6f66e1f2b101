import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { createReader } from 'exifreader/core';
import { jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';

const reader = createReader({
  formats: [jpeg, png, webp],
  tags: [DateTimeOriginal, OffsetTimeOriginal],
});

/** EXIF writes `YYYY:MM:DD hh:mm:ss`. Without an offset it is read in the device's time zone. */
function getCapturedAt({ exif }) {
  const dateTime = exif?.DateTimeOriginal?.description ?? '';
  const offset = exif?.OffsetTimeOriginal?.description ?? '';
  const date = parseISO(dateTime.replace(/^(\d{4}):(\d\d):/, '$1-$2-') + offset);
  return isValid(date) ? date.toISOString() : null;
}

function getPixelCount({ file, png: pngTags, riff }) {
  const width = file?.['Image Width'] ?? pngTags?.['Image Width'] ?? riff?.ImageWidth;
  const height = file?.['Image Height'] ?? pngTags?.['Image Height'] ?? riff?.ImageHeight;
  return width && height ? width.value * height.value : null;
}

/**
 * Reads `{capturedAt, pixelCount}` from the start of an image file, without decoding it. Each is
 * null when absent or damaged: whether the photo is usable is for the decoder to decide.
 */
export async function readPhotoMetadata(headerBytes) {
  const tags = await reader.load(headerBytes).catch(() => ({}));
  return { capturedAt: getCapturedAt(tags), pixelCount: getPixelCount(tags) };
}
