// Upright, downscaled JPEG copies of photos, without metadata. The system may delete them.
import { AppError } from '../../domain/AppError';
import { createTaskQueue } from '../../domain/createTaskQueue';
import { getAbsolutePath } from './mediaPaths';

const VARIANTS = {
  thumbnail: { maxSidePx: 320, quality: 80 },
  report: { maxSidePx: 1400, quality: 72 },
  display: { maxSidePx: 4096, quality: 92 },
};

/** Only one full-size photo is decoded at a time. */
const enqueueResize = createTaskQueue();

const getDirectory = fileSystem => `${fileSystem.cacheDirectory}/derived`;

function getPath(fileSystem, filePath, variant) {
  return `${getDirectory(fileSystem)}/${filePath.split('/').pop()}-${variant}.jpg`;
}

/** Writes under another name first, so that a kill never leaves a truncated image in the cache. */
async function writeImage({ fileSystem, imageResizer }, filePath, variant) {
  const partialPath = `${getDirectory(fileSystem)}/partial.jpg`;
  await fileSystem.makeDirectory(getDirectory(fileSystem));
  try {
    const sizes = await imageResizer.resizeImage({
      sourcePath: getAbsolutePath(fileSystem, filePath),
      outputPath: partialPath,
      ...VARIANTS[variant],
    });
    await fileSystem.moveFile(partialPath, getPath(fileSystem, filePath, variant));
    return sizes;
  } catch (error) {
    await fileSystem.deletePath(partialPath);
    throw error;
  }
}

/** Creates the thumbnail of a new photo file. Resolves to the result of `resizeImage`. */
export function createThumbnail(services, filePath) {
  return enqueueResize(() => writeImage(services, filePath, 'thumbnail'));
}

/**
 * Resolves to the absolute path of the photo's `variant`, and creates it if needed. Rejects with
 * AppError('photoMissing') or AppError('photoUndecodable').
 */
export async function getDerivedImagePath(services, { filePath }, variant) {
  const { fileSystem } = services;
  if (!(await fileSystem.exists(getAbsolutePath(fileSystem, filePath)))) {
    throw new AppError('photoMissing');
  }
  const path = getPath(fileSystem, filePath, variant);
  if (!(await fileSystem.exists(path))) {
    await enqueueResize(async () => {
      // An earlier task in the queue may have created it.
      if (!(await fileSystem.exists(path))) {
        await writeImage(services, filePath, variant);
      }
    });
  }
  return path;
}

export async function deleteDerivedImages(fileSystem, filePath) {
  for (const variant of Object.keys(VARIANTS)) {
    await fileSystem.deletePath(getPath(fileSystem, filePath, variant));
  }
}
