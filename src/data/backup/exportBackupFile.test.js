import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { SMALL_PRACTICE } from '../../../test/backup/buildPractice';
import {
  exportDocument,
  exportEverything,
  storePractice,
} from '../../../test/backup/storePractice';
import { setUpTestStore } from '../../../test/setUpTestStore';
import { ARRAY_NAMES } from '../../domain/backup/backupFormat';
import { planSplitExport } from '../../domain/backup/planExport';
import { getAbsolutePath } from '../media/mediaPaths';
import { exportBackupFile } from './exportBackupFile';
import { CHUNK_BYTE_SIZE } from './fileJobs';
import { loadInventory } from './loadInventory';

const store = setUpTestStore();
let photoPath;

beforeEach(async () => {
  const { photos } = await storePractice(store, SMALL_PRACTICE);
  photoPath = getAbsolutePath(store.fileSystem, photos[0].filePath);
});

const listCachedFiles = () =>
  readdirSync(store.fileSystem.cacheDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);

function alterWrittenText(alterText) {
  const { appendText } = store.fileSystem;
  store.fileSystem.appendText = (path, text) => appendText(path, alterText(text));
}

test('writes the documented top-level properties', async () => {
  expect(Object.keys(await exportDocument(store)).sort()).toEqual(
    ['schemaVersion', 'exportedAt', 'fitterProfile', ...ARRAY_NAMES].sort(),
  );
});

test("writes a photo's data and hash in place of its path", async () => {
  const bytes = readFileSync(photoPath);
  const [photo] = (await exportDocument(store)).photos;
  expect(photo.data).toBe(bytes.toString('base64'));
  expect(photo.sha256).toBe(createHash('sha256').update(bytes).digest('hex'));
  expect(photo).not.toHaveProperty('filePath');
});

test('writes null data for a missing photo', async () => {
  rmSync(photoPath);
  expect((await exportDocument(store)).photos[0].data).toBeNull();
});

test('counts an empty photo file as missing', async () => {
  truncateSync(photoPath, 0);
  expect((await exportEverything(store)).missingFileCount).toBe(1);
});

test('exports a photo that is already corrupt on the phone', async () => {
  writeFileSync(photoPath, 'not an image');
  expect((await exportDocument(store)).photos[0].data).toBe(btoa('not an image'));
});

test('leaves only the finished file', async () => {
  const { name } = await exportEverything(store);
  expect(listCachedFiles()).toEqual([name]);
});

test('numbers the files of a set', async () => {
  const inventory = await loadInventory(store);
  const plan = planSplitExport(inventory, inventory.byteSize - 1);
  const { name, path } = await exportBackupFile(store, plan, 1);
  expect(name).toMatch(/^Witherline-backup-\d{4}-\d\d-\d\d-2-of-2\.json$/);
  expect(JSON.parse(readFileSync(path)).set).toEqual({ id: plan.id, fileNumber: 2, fileCount: 2 });
});

test('refuses a backup over 500 MB', async () => {
  truncateSync(photoPath, 375_000_000);
  await expect(exportEverything(store)).rejects.toMatchObject({ code: 'backupExportTooLarge' });
});

test('states the shortfall of free space', async () => {
  store.fileSystem.setFreeBytes(1000);
  const { code, details } = await exportEverything(store).catch(error => error);
  expect(code).toBe('backupLowStorage');
  expect(details.shortfallByteSize).toBe(details.requiredByteSize - 1000);
});

test.each([
  ['altered media', text => text.replace('"data":"/9j/', '"data":"/9k/')],
  ['a lost record', text => text.replace(/("adjustments":\[\n).*\n/, '$1')],
  ['invalid JSON', text => text.replace('"horses":[', '"horses":')],
])('verification deletes a file with %s', async (_, alterText) => {
  alterWrittenText(alterText);
  await expect(exportEverything(store)).rejects.toMatchObject({ code: 'backupVerificationFailed' });
  expect(listCachedFiles()).toEqual([]);
});

describe.each([
  ['running', 0],
  ['running', CHUNK_BYTE_SIZE],
  ['verifying', 0],
  ['verifying', CHUNK_BYTE_SIZE],
])('cancelling while %s, from byte %d', (cancelledState, minDoneBytes) => {
  async function exportAndCancel() {
    truncateSync(photoPath, 4 * CHUNK_BYTE_SIZE);
    const controller = new AbortController();
    const readBase64 = jest.spyOn(store.fileSystem, 'readBase64');
    function onProgress({ state, doneBytes }) {
      if (state === cancelledState && doneBytes >= minDoneBytes && !controller.signal.aborted) {
        controller.abort();
        readBase64.mockClear();
      }
    }
    await expect(
      exportEverything(store, { signal: controller.signal, onProgress }),
    ).rejects.toThrow('cancelled');
    return { laterReadCount: readBase64.mock.calls.length };
  }

  test('reads no further chunk', async () => {
    expect((await exportAndCancel()).laterReadCount).toBe(0);
  });

  test('deletes the partial file', async () => {
    await exportAndCancel();
    expect(listCachedFiles()).toEqual([]);
  });
});
