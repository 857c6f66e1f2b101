import { Platform } from 'react-native';
import { createMarkedJpeg } from '../../test/createMarkedJpeg';
import {
  createImage,
  createRows,
  Images,
  ORIENT_ROWS,
  undisposedImages,
} from '../../test/fakeNitroImage';
import { createImageResizer } from './imageResizer';

jest.mock('react-native-nitro-image', () => jest.requireActual('../../test/fakeNitroImage'));
jest.mock('@dr.pogodin/react-native-fs', () => ({ getFSInfo: async () => ({ freeSpace: 0 }) }));

const STORED_ROWS = createRows(16, 8, (x, y) => `${x},${y}`);
const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

function resizeImage({ orientation = 1, rows = STORED_ROWS, headerBytes, ...options } = {}) {
  const fileSystem = {
    readBase64: async () => (headerBytes ?? createMarkedJpeg({ orientation })).toString('base64'),
    decodeBase64: base64 => new Uint8Array(Buffer.from(base64, 'base64')),
  };
  Images.loadFromFileAsync.mockImplementation(async () =>
    createImage(rows, Platform.OS === 'ios' ? orientation : 1),
  );
  return createImageResizer(fileSystem).resizeImage({
    sourcePath: '/source.jpg',
    outputPath: '/output.jpg',
    maxSidePx: 100,
    quality: 85,
    ...options,
  });
}

const getSavedFile = () => Images.onSave.mock.calls[0][0];

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    jest.resetAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    undisposedImages.clear();
  });

  test.each(ORIENTATIONS)('stores EXIF orientation %i as upright pixels', async orientation => {
    await resizeImage({ orientation });
    expect(getSavedFile().storedRows).toEqual(ORIENT_ROWS[orientation](STORED_ROWS));
  });

  test('reports upright sizes', async () => {
    expect(await resizeImage({ orientation: 6, maxSidePx: 4 })).toEqual({
      widthPx: 2,
      heightPx: 4,
      sourceWidthPx: 8,
      sourceHeightPx: 16,
    });
  });

  test('reduces each side by at most half per step', async () => {
    await resizeImage({ maxSidePx: 3 });
    expect(Images.onResize.mock.calls).toEqual([
      [8, 4],
      [4, 2],
      [3, 2],
    ]);
  });

  test('saves a JPEG at the given path and quality', async () => {
    await resizeImage();
    expect(getSavedFile()).toMatchObject({ path: '/output.jpg', format: 'jpg', quality: 85 });
  });

  test('frees every intermediate image', async () => {
    await resizeImage({ orientation: 5, maxSidePx: 2 });
    expect(undisposedImages.size).toBe(0);
  });

  test('turns the transparent pixels of a PNG white', async () => {
    await resizeImage({ headerBytes: Buffer.from('89504e47', 'hex'), rows: [['ink', null]] });
    expect(getSavedFile().storedRows).toEqual([['ink', { r: 1, g: 1, b: 1, a: 1 }]]);
  });

  test('treats a JPEG with damaged metadata as upright', async () => {
    await resizeImage({ headerBytes: Buffer.from('ffd8ffe1001045786966', 'hex') });
    expect(getSavedFile().storedRows).toEqual(STORED_ROWS);
  });

  test('rejects with photoUndecodable when the decoder fails', async () => {
    Images.loadFromFileAsync.mockRejectedValueOnce(new Error('Failed to load Image from file!'));
    await expect(resizeImage()).rejects.toMatchObject({ code: 'photoUndecodable' });
  });

  test('rejects with storageFull when saving fails on a full disk', async () => {
    Images.onSave.mockRejectedValueOnce(new Error('Failed to compress 16x8 Image to file'));
    await expect(resizeImage()).rejects.toMatchObject({ code: 'storageFull' });
  });
});
