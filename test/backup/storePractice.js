import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { checkBackupFile } from '../../src/data/backup/checkBackupFile';
import { exportBackupFile } from '../../src/data/backup/exportBackupFile';
import { loadInventory } from '../../src/data/backup/loadInventory';
import { restoreBackupFile } from '../../src/data/backup/restoreBackupFile';
import { getAbsolutePath } from '../../src/data/media/mediaPaths';
import { insertSnapshot, selectSnapshot } from '../../src/data/repositories/backup';
import { ARRAY_NAMES, getMediaRecords, mapArrayNames } from '../../src/domain/backup/backupFormat';
import { planCompleteExport } from '../../src/domain/backup/planExport';
import { createId } from '../../src/domain/createId';
import { buildPractice } from './buildPractice';

/** Returns reproducible incompressible bytes that start with a JPEG or ZIP signature. */
function createMediaBytes({ filePath, byteSize, capturedAt, createdAt }) {
  const bytes = createHash('shake128', { outputLength: byteSize })
    .update(capturedAt ?? createdAt)
    .digest();
  bytes.write(filePath.endsWith('.usdz') ? 'PK\x03\x04' : '\xff\xd8\xff', 'latin1');
  return bytes;
}

/** Stores the records and media files of `buildPractice(shape)`, and resolves to the records. */
export async function storePractice({ database, fileSystem }, shape) {
  const snapshot = buildPractice(shape);
  for (const record of getMediaRecords(snapshot.records)) {
    writeFileSync(getAbsolutePath(fileSystem, record.filePath), createMediaBytes(record));
  }
  await insertSnapshot(database, snapshot);
  return snapshot.records;
}

const getIdentity = record =>
  record.sortIndex ?? record.createdAt ?? record.capturedAt ?? record.updatedAt;

/**
 * Resolves to the stored snapshot in a form that a faithful copy shares: each id is replaced by its
 * record's identity (see `buildPractice`), and each file path by the file's hash or null.
 */
export async function readComparableSnapshot({ database, fileSystem }) {
  const { records, fitterProfile } = await selectSnapshot(database);
  const replacements = new Map();
  for (const arrayName of ARRAY_NAMES) {
    for (const record of records[arrayName]) {
      replacements.set(record.id, `${arrayName} ${getIdentity(record)}`);
    }
  }
  for (const { filePath } of getMediaRecords(records)) {
    const path = getAbsolutePath(fileSystem, filePath);
    replacements.set(filePath, existsSync(path) ? await fileSystem.computeSha256(path) : null);
  }
  const replaced = JSON.parse(JSON.stringify(records), (_, value) =>
    replacements.has(value) ? replacements.get(value) : value,
  );
  const compareIds = (first, second) => first.id.localeCompare(second.id);
  return { ...mapArrayNames(arrayName => replaced[arrayName].sort(compareIds)), fitterProfile };
}

export async function exportEverything(store, options) {
  return exportBackupFile(store, planCompleteExport(await loadInventory(store)), 0, options);
}

/** Resolves to a complete backup of `store`, as parsed by `JSON.parse`. */
export async function exportDocument(store) {
  return JSON.parse(readFileSync((await exportEverything(store)).path, 'utf8'));
}

export async function checkAndRestore(store, file, options) {
  return restoreBackupFile(store, await checkBackupFile(store, file), options);
}

/** Writes `content` (text, or a document to serialise) to the cache directory as a picked file. */
export function writeBackupText({ fileSystem }, content) {
  const bytes = Buffer.from(typeof content === 'string' ? content : JSON.stringify(content));
  const path = `${fileSystem.cacheDirectory}/${createId()}.json`;
  writeFileSync(path, bytes);
  return { path, byteSize: bytes.length };
}
