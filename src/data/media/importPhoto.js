import { AppError } from '../../domain/AppError';
import { createId } from '../../domain/createId';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../../domain/validation/limits';
import { createThumbnail } from './derivedImages';
import { detectImageFormat } from './imageFormat';
import { isImageTruncated } from './isImageTruncated';
import { createPhotoPath } from './mediaPaths';
import { storeMediaFile } from './pendingFiles';
import { readPhotoMetadata } from './photoMetadata';

/** Covers the metadata segments that precede a camera JPEG's dimensions. */
const HEADER_BYTE_COUNT = 1_000_000;

/** Rounds up, so that a value just past a limit never reads as equal to it. */
const toMillions = count => Math.ceil(count / 100_000) / 10;

function assertPixelCount(pixelCount) {
  if (pixelCount > MAX_PHOTO_PIXELS) {
    throw new AppError('photoTooManyPixels', {
      megapixels: toMillions(pixelCount),
      limitMegapixels: toMillions(MAX_PHOTO_PIXELS),
    });
  }
}

/** Refuses a file by its size, header and end, before any decoding. */
async function inspectPhotoFile(fileSystem, path) {
  const byteSize = await fileSystem.getByteSize(path);
  if (byteSize > MAX_PHOTO_BYTES) {
    throw new AppError('photoFileTooLarge', {
      sizeMb: toMillions(byteSize),
      limitMb: toMillions(MAX_PHOTO_BYTES),
    });
  }
  if (byteSize === 0) {
    throw new AppError('photoUndecodable');
  }
  const headerBytes = fileSystem.decodeBase64(
    await fileSystem.readBase64(path, 0, Math.min(byteSize, HEADER_BYTE_COUNT)),
  );
  const format = detectImageFormat(headerBytes);
  if (format === 'heic') {
    throw new AppError('photoFormatHeic');
  }
  if (format === null) {
    throw new AppError('photoFormatUnsupported');
  }
  const { capturedAt, pixelCount } = await readPhotoMetadata(headerBytes);
  assertPixelCount(pixelCount);
  if (await isImageTruncated(fileSystem, { path, byteSize, format, headerBytes })) {
    throw new AppError('photoTruncated');
  }
  return { byteSize, format, capturedAt };
}

/**
 * Stores the temporary file `path` unchanged as a photo of the visit, and resolves to the record.
 * The temporary file is gone afterwards. A failure leaves no record and no file.
 */
export async function importPhoto(services, { path, source, visitId, measurementId = null }) {
  const { fileSystem, repositories } = services;
  try {
    const { byteSize, format, capturedAt } = await inspectPhotoFile(fileSystem, path);
    const filePath = createPhotoPath(format);
    return await storeMediaFile(services, { sourcePath: path, filePath }, async () => {
      const { sourceWidthPx, sourceHeightPx } = await createThumbnail(services, filePath);
      assertPixelCount(sourceWidthPx * sourceHeightPx);
      return repositories.photos.add({
        id: createId(),
        visitId,
        measurementId,
        filePath,
        widthPx: sourceWidthPx,
        heightPx: sourceHeightPx,
        source,
        capturedAt,
        byteSize,
      });
    });
  } finally {
    await fileSystem.deletePath(path);
  }
}
