import { AppError } from '../../domain/AppError';
import { createId } from '../../domain/createId';
import { getDerivedImagePath } from '../media/derivedImages';

const MAX_REPORT_PHOTO_COUNT = 200;
// Keeps a report small enough to email, and its HTML under the 20 MiB that Android's WebView loads.
const TOTAL_PHOTO_BYTES = 6000000;
const REDUCED_SIDES_PX = [1000, 700, 500, 350, 250];
const REDUCED_QUALITY = 72;
const SKIPPED_ERROR_CODES = ['photoMissing', 'photoUndecodable'];

/** Reads the photo's report copy, reduced further until it is at most `maxByteSize`. */
async function readPhotoBase64(services, photo, maxByteSize) {
  const { fileSystem, imageResizer } = services;
  const sourcePath = await getDerivedImagePath(services, photo, 'report');
  let byteSize = await fileSystem.getByteSize(sourcePath);
  if (byteSize <= maxByteSize) {
    return fileSystem.readBase64(sourcePath, 0, byteSize);
  }
  const outputPath = `${fileSystem.cacheDirectory}/${createId()}.jpg`;
  try {
    for (const maxSidePx of REDUCED_SIDES_PX) {
      await imageResizer.resizeImage({
        sourcePath,
        outputPath,
        maxSidePx,
        quality: REDUCED_QUALITY,
      });
      byteSize = await fileSystem.getByteSize(outputPath);
      if (byteSize <= maxByteSize) {
        break;
      }
    }
    return await fileSystem.readBase64(outputPath, 0, byteSize);
  } finally {
    await fileSystem.deletePath(outputPath);
  }
}

/**
 * Gives each photo of `visits` a `dataUri`, decoding one at a time, and resolves to
 * `{visits, skippedPhotoCount}`. A missing or undecodable photo is left out.
 * `onPhoto({number, total})` runs before each one and may throw to stop.
 */
export async function embedPhotos(services, visits, onPhoto) {
  const photos = visits.flatMap(visit => visit.photos);
  const total = photos.length;
  if (total > MAX_REPORT_PHOTO_COUNT) {
    throw new AppError('reportTooManyPhotos', { count: total, maxCount: MAX_REPORT_PHOTO_COUNT });
  }
  const dataUris = new Map();
  for (const [index, photo] of photos.entries()) {
    onPhoto({ number: index + 1, total });
    try {
      const base64 = await readPhotoBase64(services, photo, TOTAL_PHOTO_BYTES / total);
      dataUris.set(photo.id, `data:image/jpeg;base64,${base64}`);
    } catch (error) {
      if (!SKIPPED_ERROR_CODES.includes(error.code)) {
        throw error;
      }
    }
  }
  return {
    skippedPhotoCount: total - dataUris.size,
    visits: visits.map(visit => ({
      ...visit,
      photos: visit.photos
        .filter(photo => dataUris.has(photo.id))
        .map(photo => ({ ...photo, dataUri: dataUris.get(photo.id) })),
    })),
  };
}
