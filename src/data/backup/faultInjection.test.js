import { readdirSync } from 'node:fs';
import { SMALL_PRACTICE } from '../../../test/backup/buildPractice';
import { interceptCalls } from '../../../test/backup/interceptCalls';
import {
  checkAndRestore,
  exportDocument,
  exportEverything,
  storePractice,
  writeBackupText,
} from '../../../test/backup/storePractice';
import { setUpTestStore } from '../../../test/setUpTestStore';
import { listMediaFiles, readAllRows } from '../../../test/storeInspection';
import { openStore } from '../openStore';

/** Guards against a loop that ends before it has injected anything. */
const MIN_CALL_COUNT = 20;

const store = setUpTestStore();
let file;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await storePractice(store, SMALL_PRACTICE);
  file = writeBackupText(store, await exportDocument(store));
  await openStore(store);
});

const readState = async () => ({
  rows: await readAllRows(store.database),
  files: await listMediaFiles(store.fileSystem),
});

function throwIf(condition) {
  if (condition) {
    throw new Error('Injected fault');
  }
}

/**
 * Calls `attempt(faultIndex)` for each index from 0 until it succeeds, and `expectAfterFailure`
 * after each attempt that rejects.
 */
async function expectForEachFault(attempt, expectAfterFailure) {
  const hasFailed = faultIndex =>
    attempt(faultIndex).then(
      () => false,
      () => true,
    );
  let faultIndex = 0;
  for (; await hasFailed(faultIndex); faultIndex++) {
    await expectAfterFailure();
  }
  expect(faultIndex).toBeGreaterThan(MIN_CALL_COUNT);
}

const failOneCall = faultIndex => interceptCalls(store, index => throwIf(index === faultIndex));

/** Every call from `faultIndex` on fails, clean-up included, as when the process has ended. */
const killAtCall = faultIndex => interceptCalls(store, index => throwIf(index >= faultIndex));

test('a fault at any call of a restore leaves the store unchanged', async () => {
  const initialState = await readState();
  await expectForEachFault(
    faultIndex => checkAndRestore(failOneCall(faultIndex), file),
    async () => expect(await readState()).toEqual(initialState),
  );
});

test('a cancel at any call of a restore leaves the store unchanged', async () => {
  const initialState = await readState();
  await expectForEachFault(
    faultIndex => {
      const controller = new AbortController();
      const view = interceptCalls(store, index => index === faultIndex && controller.abort());
      return checkAndRestore(view, file, { signal: controller.signal });
    },
    async () => expect(await readState()).toEqual(initialState),
  );
});

test('a kill at any call of a restore leaves the store unchanged after the next launch', async () => {
  const initialState = await readState();
  await expectForEachFault(
    faultIndex => checkAndRestore(killAtCall(faultIndex), file),
    async () => {
      await openStore(store);
      expect(await readState()).toEqual(initialState);
    },
  );
});

test('a kill just after the commit keeps every restored file', async () => {
  await expectForEachFault(
    faultIndex => checkAndRestore(killAtCall(faultIndex), file),
    () => openStore(store),
  );
  await openStore(store);
  const { rows, files } = await readState();
  expect(files).toEqual([...rows.photos, ...rows.saddleModels].map(row => row.filePath).sort());
  expect(files).toHaveLength(6);
});

test('a fault at any call of an export leaves the store unchanged and no file', async () => {
  const initialState = await readState();
  const sharedDirectory = `${store.fileSystem.cacheDirectory}/shared`;
  await store.fileSystem.makeDirectory(sharedDirectory);
  await expectForEachFault(
    faultIndex => exportEverything(failOneCall(faultIndex)),
    async () => {
      expect(await readState()).toEqual(initialState);
      expect(readdirSync(sharedDirectory)).toEqual([]);
    },
  );
});
