import { AppError } from '../../domain/AppError';
import { createId } from '../../domain/createId';
import { throwIfAborted } from '../../domain/throwIfAborted';
import { getAbsolutePath } from '../media/mediaPaths';

const PROBE_OPTIONS = { maxSidePx: 16, quality: 50 };

async function measurePhoto({ fileSystem, imageResizer }, photo, number) {
  const sourcePath = getAbsolutePath(fileSystem, photo.filePath);
  const outputPath = `${fileSystem.cacheDirectory}/${createId()}.jpg`;
  try {
    const size = await imageResizer.resizeImage({ sourcePath, outputPath, ...PROBE_OPTIONS });
    return { ...photo, widthPx: size.sourceWidthPx, heightPx: size.sourceHeightPx };
  } catch (error) {
    throw error.code === 'photoUndecodable'
      ? new AppError('backupMediaFormat', { arrayName: 'photos', number }, error)
      : error;
  } finally {
    await fileSystem.deletePath(outputPath);
  }
}

/** Returns `photos` with `widthPx` and `heightPx`, decoding those that the backup gave none. */
export async function measurePhotos(services, photos, signal) {
  const measuredPhotos = [];
  for (const [index, photo] of photos.entries()) {
    throwIfAborted(signal);
    const hasDimensions = photo.widthPx && photo.heightPx;
    measuredPhotos.push(hasDimensions ? photo : await measurePhoto(services, photo, index + 1));
  }
  return measuredPhotos;
}
