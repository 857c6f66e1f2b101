import { rmSync } from 'node:fs';
import fc from 'fast-check';
import { SMALL_PRACTICE } from '../../../test/backup/buildPractice';
import {
  checkAndRestore,
  exportEverything,
  readComparableSnapshot,
  storePractice,
} from '../../../test/backup/storePractice';
import { createTestStore } from '../../../test/createTestStore';
import { setUpTestStore } from '../../../test/setUpTestStore';
import { planSplitExport } from '../../domain/backup/planExport';
import { getAbsolutePath } from '../media/mediaPaths';
import { exportBackupFile } from './exportBackupFile';
import { CHUNK_BYTE_SIZE } from './fileJobs';
import { loadInventory } from './loadInventory';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 20 };
/** Holds any one generated horse or model, but not several large ones. */
const SPLIT_BYTE_SIZE = 120_000;

const source = setUpTestStore();
const target = setUpTestStore();

const mediaByteSize = fc.integer({ min: 1, max: 12_000 });
const practiceShape = fc.record({
  clientCount: fc.nat(3),
  horses: fc.array(
    fc.record({
      clientIndex: fc.nat(3),
      visits: fc.array(fc.array(mediaByteSize, { maxLength: 2 }), { maxLength: 3 }),
    }),
    { minLength: 1, maxLength: 10 },
  ),
  modelByteSizes: fc.array(mediaByteSize, { maxLength: 2 }),
  text: fc.string({ unit: 'binary', maxLength: 30 }),
});

/** Runs `check(filledStore, emptyStore)` for each generated practice. */
function assertForAllPractices(check) {
  const property = fc.asyncProperty(practiceShape, async shape => {
    const stores = [await createTestStore(), await createTestStore()];
    try {
      await storePractice(stores[0], shape);
      await check(...stores);
    } finally {
      stores.forEach(store => store.dispose());
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

async function exportSet(store, maxByteSize) {
  const plan = planSplitExport(await loadInventory(store), maxByteSize);
  const files = [];
  for (const fileIndex of plan.files.keys()) {
    files.push(await exportBackupFile(store, plan, fileIndex));
  }
  return files;
}

async function restoreSet(store, files) {
  const idMapsBySetId = new Map();
  for (const file of files) {
    await checkAndRestore(store, file, { idMapsBySetId });
  }
}

async function expectEqualStores(actualStore, expectedStore) {
  expect(await readComparableSnapshot(actualStore)).toEqual(
    await readComparableSnapshot(expectedStore),
  );
}

test('a complete backup restores equal records and identical media', () =>
  assertForAllPractices(async (filledStore, emptyStore) => {
    await checkAndRestore(emptyStore, await exportEverything(filledStore));
    await expectEqualStores(emptyStore, filledStore);
  }));

test('a split backup restores equal records and identical media', () =>
  assertForAllPractices(async (filledStore, emptyStore) => {
    await restoreSet(emptyStore, await exportSet(filledStore, SPLIT_BYTE_SIZE));
    await expectEqualStores(emptyStore, filledStore);
  }));

test('the estimate is at least the real size, and at most 200 bytes more', () =>
  assertForAllPractices(async filledStore => {
    const { byteSize: estimatedByteSize } = await loadInventory(filledStore);
    const { byteSize } = await exportEverything(filledStore);
    expect(estimatedByteSize - byteSize).toBeGreaterThanOrEqual(0);
    expect(estimatedByteSize - byteSize).toBeLessThanOrEqual(200);
  }));

test('media that spans several chunks is restored byte for byte', async () => {
  const byteSizes = [CHUNK_BYTE_SIZE, CHUNK_BYTE_SIZE + 1, 2 * CHUNK_BYTE_SIZE + 2];
  await storePractice(source, { horses: [{ visits: [byteSizes] }] });
  await checkAndRestore(target, await exportEverything(source));
  await expectEqualStores(target, source);
});

test('a missing photo is restored as missing, with its tracing', async () => {
  const { photos } = await storePractice(source, SMALL_PRACTICE);
  rmSync(getAbsolutePath(source.fileSystem, photos[0].filePath));
  const { missingFileCount } = await checkAndRestore(target, await exportEverything(source));
  expect(missingFileCount).toBe(1);
  await expectEqualStores(target, source);
});

describe('a horse divided over a set', () => {
  beforeEach(() =>
    storePractice(source, {
      clientCount: 1,
      horses: [{ clientIndex: 0, visits: [[40_000], [40_000], [40_000]] }],
    }),
  );

  test('becomes one horse with linked visits when the files are restored together', async () => {
    await restoreSet(target, (await exportSet(source, SPLIT_BYTE_SIZE)).reverse());
    const { clients, horses, visits } = await readComparableSnapshot(source);
    expect(await readComparableSnapshot(target)).toMatchObject({ clients, horses, visits });
  });

  test('can be restored from any one file', async () => {
    const files = await exportSet(source, SPLIT_BYTE_SIZE);
    const { counts } = await checkAndRestore(target, files[1]);
    expect(counts).toMatchObject({ clients: 1, horses: 1, visits: 1, photos: 1 });
  });
});
