import fs from 'node:fs';
import { loadCanvasKit } from '../../../dev/node/loadCanvasKit';
import { addVisit } from '../../../test/addRecords';
import {
  createMarkedJpeg,
  findBlackQuadrants,
  UPRIGHT_QUADRANTS,
} from '../../../test/createMarkedJpeg';
import { setUpTestStore } from '../../../test/setUpTestStore';
import { listMediaFiles, writeTemporaryFile } from '../../../test/storeInspection';
import { MAX_PHOTO_BYTES } from '../../domain/validation/limits';
import { getDerivedImagePath } from './derivedImages';
import { importPhoto } from './importPhoto';
import { getAbsolutePath } from './mediaPaths';

const store = setUpTestStore();

beforeEach(() => addVisit(store.repositories, { id: 'visit' }));

async function importBytes(bytes, visitId = 'visit') {
  const path = await writeTemporaryFile(store.fileSystem, bytes);
  return importPhoto(store, { path, source: 'library', visitId });
}

async function convertJpeg(formatName) {
  const canvasKit = await loadCanvasKit();
  const image = canvasKit.MakeImageFromEncoded(createMarkedJpeg());
  return image.encodeToBytes(canvasKit.ImageFormat[formatName], 90);
}

/** Returns a JPEG whose frame header declares `sidePx` x `sidePx`. */
function createJpegDeclaring(sidePx) {
  const bytes = createMarkedJpeg();
  const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(sidePx, frameOffset + 5);
  bytes.writeUInt16BE(sidePx, frameOffset + 7);
  return bytes;
}

/** Returns a JPEG with DateTimeOriginal `dateTime` and OffsetTimeOriginal +13:00. */
function createDatedJpeg(dateTime) {
  const tiffHex = [
    '4d4d002a00000008',
    '0001 8769 0004 00000001 0000001a 00000000',
    '0002 9003 0002 00000014 00000038 9011 0002 00000007 0000004c 00000000',
  ].join('');
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiffHex.replaceAll(' ', ''), 'hex'),
    Buffer.from(`${dateTime}\0+13:00\0`),
  ]);
  const bytes = createMarkedJpeg();
  const imageOffset = 4 + bytes.readUInt16BE(4);
  const start = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([start, payload, bytes.subarray(imageOffset)]);
}

/** Returns a JPEG with a complete second JPEG in a metadata segment, as cameras write. */
function createJpegWithThumbnail() {
  const bytes = createMarkedJpeg();
  const start = Buffer.from([0xff, 0xd8, 0xff, 0xe2, 0, 0]);
  start.writeUInt16BE(bytes.length + 2, 4);
  return Buffer.concat([start, bytes, bytes.subarray(2)]);
}

test('accepts a motion photo, which has a video after its image', async () => {
  const bytes = Buffer.concat([createJpegWithThumbnail(), Buffer.alloc(1_500_000, 1)]);
  expect((await importBytes(bytes)).byteSize).toBe(bytes.length);
});

test('stores the file byte for byte', async () => {
  const bytes = createMarkedJpeg({ orientation: 6 });
  const { filePath } = await importBytes(bytes);
  expect(fs.readFileSync(getAbsolutePath(store.fileSystem, filePath))).toEqual(bytes);
});

test.each(UPRIGHT_QUADRANTS)('orientation %i is upright', async (orientation, quadrant) => {
  const photo = await importBytes(createMarkedJpeg({ width: 64, height: 32, orientation }));
  const thumbnailPath = await getDerivedImagePath(store, photo, 'thumbnail');
  expect([photo.widthPx, photo.heightPx]).toEqual(orientation > 4 ? [32, 64] : [64, 32]);
  expect(findBlackQuadrants(fs.readFileSync(thumbnailPath))).toEqual([quadrant]);
});

test.each(['PNG', 'WEBP'])('a %s named .jpg is stored under its own format', async formatName => {
  const photo = await importBytes(await convertJpeg(formatName));
  expect(photo.filePath.split('.').pop()).toBe(formatName.toLowerCase());
});

test('capturedAt is the EXIF time with its offset', async () => {
  const photo = await importBytes(createDatedJpeg('2026:07:12 09:30:00'));
  expect(photo.capturedAt).toBe('2026-07-11T20:30:00.000Z');
});

test('an unset EXIF time gives the time of the import', async () => {
  const startTime = Date.now();
  const photo = await importBytes(createDatedJpeg('0000:00:00 00:00:00'));
  expect(Date.parse(photo.capturedAt)).toBeGreaterThanOrEqual(startTime);
});

describe.each([
  ['an empty file', () => Buffer.alloc(0), 'photoUndecodable'],
  ['a text file', () => Buffer.from('Not a photo'), 'photoFormatUnsupported'],
  ['a HEIC file', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0'), 'photoFormatHeic'],
  ['a JPEG cut off in its header', () => createMarkedJpeg().subarray(0, 80), 'photoTruncated'],
  ['a JPEG cut off in its pixels', () => createMarkedJpeg().subarray(0, -20), 'photoTruncated'],
  [
    'a cut JPEG with a whole thumbnail',
    () => createJpegWithThumbnail().subarray(0, -20),
    'photoTruncated',
  ],
  ['a cut PNG', async () => (await convertJpeg('PNG')).subarray(0, -20), 'photoTruncated'],
  ['a cut WebP', async () => (await convertJpeg('WEBP')).subarray(0, -20), 'photoTruncated'],
  ['a file over the byte limit', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 'photoFileTooLarge'],
  ['a JPEG over the pixel limit', () => createJpegDeclaring(8001), 'photoTooManyPixels'],
])('%s', (_, createBytes, expectedCode) => {
  test(`is refused with ${expectedCode} and leaves nothing behind`, async () => {
    await expect(importBytes(await createBytes())).rejects.toMatchObject({ code: expectedCode });
    await expectNoFiles();
  });
});

test('a failed insert leaves no file', async () => {
  await expect(importBytes(createMarkedJpeg(), 'deleted')).rejects.toMatchObject({
    code: 'recordMissing',
  });
  await expectNoFiles();
});

test('a full disk leaves no file', async () => {
  const bytes = createMarkedJpeg();
  store.fileSystem.setFreeBytes(bytes.length);
  await expect(importBytes(bytes)).rejects.toMatchObject({ code: 'storageFull' });
  await expectNoFiles();
});

async function expectNoFiles() {
  const cacheEntries = fs.readdirSync(store.fileSystem.cacheDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  expect(cacheEntries.filter(entry => entry.isFile())).toEqual([]);
  expect(await listMediaFiles(store.fileSystem)).toEqual([]);
  expect(await store.repositories.pendingFiles.listAll()).toEqual([]);
}
