// nitro-image ignores EXIF orientation on Android. On iOS it applies it in `resize` but drops it in
// `crop`. So both platforms start from the stored pixels, and this module makes them upright.
import { createReader } from 'exifreader/core';
import { jpeg } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { AppError } from '../domain/AppError';
import { getResizedSize } from '../domain/images/getResizedSize';
import { getUprightTransform, transformSize } from '../domain/images/orientation';
import { rethrowWriteError } from './storageErrors';

/** Covers the EXIF segment of a JPEG (at most 64 KiB) and any segment before it. */
const HEADER_BYTE_COUNT = 256 * 1024;
const JPEG_FIRST_BYTE = 0xff;
const WHITE = { r: 1, g: 1, b: 1, a: 1 };

async function readHeader(fileSystem, path) {
  const bytes = fileSystem.decodeBase64(await fileSystem.readBase64(path, 0, HEADER_BYTE_COUNT));
  const reader = createReader({ formats: [jpeg], tags: [Orientation] });
  // Another format, or damaged metadata, does not make the pixels unreadable.
  const tags = await reader.load(bytes).catch(() => ({}));
  return {
    isJpeg: bytes[0] === JPEG_FIRST_BYTE,
    transform: getUprightTransform(tags.exif?.Orientation?.value),
  };
}

/**
 * Resolves to the result of `operation` and frees `image` at once, since a 64 megapixel bitmap
 * takes 256 MB. Callers skip operations that change nothing: Android returns the same bitmap.
 */
async function consumeImage(image, operation) {
  try {
    return await operation(image);
  } finally {
    image.dispose();
  }
}

async function loadStoredImage(path) {
  const image = await Images.loadFromFileAsync(path);
  if (Platform.OS === 'android') {
    return image;
  }
  // Core Graphics clips the rectangle to the image, so this crop only drops the orientation.
  const sidePx = Math.max(image.width, image.height);
  return consumeImage(image, () => image.cropAsync(0, 0, sidePx, sidePx));
}

/** At most halves per step: Android samples bilinearly, and a larger step breaks up thin lines. */
async function downscaleImage(image, size) {
  if (image.width === size.width && image.height === size.height) {
    return image;
  }
  const width = Math.max(size.width, Math.ceil(image.width / 2));
  const height = Math.max(size.height, Math.ceil(image.height / 2));
  return downscaleImage(await consumeImage(image, () => image.resizeAsync(width, height)), size);
}

async function orientImage(storedImage, { isMirrored, clockwiseDegrees }) {
  if (!isMirrored && clockwiseDegrees === 0) {
    return storedImage;
  }
  const image = isMirrored
    ? await consumeImage(storedImage, () => storedImage.mirrorHorizontallyAsync())
    : storedImage;
  // On iOS a mirror only sets a flag. A rotation, also by 0 degrees, draws it into the pixels.
  return consumeImage(image, () => image.rotateAsync(clockwiseDegrees, false));
}

/** Android encodes transparent pixels as black, which would hide a pen line. */
function flattenImage(image) {
  return consumeImage(image, async ({ width, height }) => {
    const background = await Images.createBlankImageAsync(width, height, true, WHITE);
    return consumeImage(background, () => background.renderIntoAsync(image, 0, 0, width, height));
  });
}

async function loadResizedImage(fileSystem, { sourcePath, maxSidePx }) {
  const { isJpeg, transform } = await readHeader(fileSystem, sourcePath);
  let image = await loadStoredImage(sourcePath);
  const sourceSize = transformSize(image, transform);
  const { widthPx, heightPx } = getResizedSize(sourceSize, maxSidePx);

  image = await downscaleImage(
    image,
    transformSize({ width: widthPx, height: heightPx }, transform),
  );
  image = await orientImage(image, transform);
  return {
    image: isJpeg ? image : await flattenImage(image),
    sizes: {
      widthPx,
      heightPx,
      sourceWidthPx: sourceSize.width,
      sourceHeightPx: sourceSize.height,
    },
  };
}

/** Writes upright JPEGs off the JavaScript thread. `quality` is 0-100. */
export function createImageResizer(fileSystem) {
  return {
    async resizeImage({ outputPath, quality, ...options }) {
      const { image, sizes } = await loadResizedImage(fileSystem, options).catch(error => {
        throw new AppError('photoUndecodable', {}, error);
      });
      await consumeImage(image, () => image.saveToFileAsync(outputPath, 'jpg', quality)).catch(
        rethrowWriteError,
      );
      return sizes;
    },
  };
}
