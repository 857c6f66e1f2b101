// A model of react-native-nitro-image 0.15, written from its Kotlin and Swift sources. An image is a
// matrix of pixel labels.
import { Platform } from 'react-native';

const mirrorRows = rows => rows.map(row => [...row].reverse());
const transposeRows = rows => rows[0].map((_, x) => rows.map(row => row[x]));
const rotateRows = rows => mirrorRows(transposeRows(rows));

/** The definition of each EXIF orientation: the upright matrix for a stored one. */
export const ORIENT_ROWS = {
  1: rows => rows,
  2: mirrorRows,
  3: rows => mirrorRows(rows).reverse(),
  4: rows => [...rows].reverse(),
  5: transposeRows,
  6: rotateRows,
  7: rows => rotateRows(rows).reverse(),
  8: rows => transposeRows(rows).reverse(),
};

export const createRows = (width, height, getPixel) =>
  Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (__, x) => getPixel(x, y)),
  );

export const undisposedImages = new Set();

/** `orientation` is the flag of a UIImage. An Android Bitmap has none. */
export function createImage(storedRows, orientation = 1) {
  const rows = ORIENT_ROWS[orientation](storedRows);
  const isAndroid = Platform.OS === 'android';
  const image = {
    width: rows[0].length,
    height: rows.length,
    rows,
    dispose: () => undisposedImages.delete(image),
    async cropAsync(startX, startY, endX, endY) {
      if (isAndroid && (endX > image.width || endY > image.height)) {
        throw new Error('x + width must be <= bitmap.width()');
      }
      if (isAndroid && endX - startX === image.width && endY - startY === image.height) {
        throw new Error('Android would return the same bitmap');
      }
      return createImage(storedRows.slice(startY, endY).map(row => row.slice(startX, endX)));
    },
    async resizeAsync(width, height) {
      if (isAndroid && width === image.width && height === image.height) {
        throw new Error('Android would return the same bitmap');
      }
      Images.onResize(width, height);
      const getPixel = (x, y) =>
        rows[Math.floor((y * image.height) / height)][Math.floor((x * image.width) / width)];
      return createImage(createRows(width, height, getPixel));
    },
    async rotateAsync(degrees) {
      const quarterTurns = Array.from({ length: degrees / 90 });
      return createImage(quarterTurns.reduce(rotateRows, rows));
    },
    mirrorHorizontallyAsync: async () =>
      isAndroid ? createImage(mirrorRows(rows)) : createImage(rows, 2),
    renderIntoAsync: async other =>
      createImage(createRows(image.width, image.height, (x, y) => other.rows[y][x] ?? rows[y][x])),
    saveToFileAsync: (path, format, quality) =>
      Images.onSave({ path, format, quality, storedRows }),
  };
  undisposedImages.add(image);
  return image;
}

export const Images = {
  loadFromFileAsync: jest.fn(),
  createBlankImageAsync: async (width, height, hasAlpha, fill) =>
    createImage(createRows(width, height, () => fill)),
  onResize: jest.fn(),
  onSave: jest.fn(),
};
