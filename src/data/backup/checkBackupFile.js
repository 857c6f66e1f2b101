import { AppError } from '../../domain/AppError';
import { MAX_BACKUP_BYTE_SIZE, SCHEMA_VERSION } from '../../domain/backup/backupFormat';
import { parseBackupProperty } from '../../domain/backup/parseBackupRecord';
import { quoteValue } from '../../domain/backup/quoteValue';
import { parseBackupFile } from './parseBackupFile';

const TAIL_BYTE_SIZE = 1024;

/** Reads up to the end of the chunk with `schemaVersion`, which export writes into the first. */
async function readLeadingProperties(fileSystem, file, signal) {
  const properties = new Map();
  for await (const { events } of parseBackupFile(fileSystem, file, signal)) {
    for (const { type, key, value } of events) {
      if (type === 'property') {
        properties.set(key, value);
      }
    }
    if (properties.has('schemaVersion')) {
      return properties;
    }
  }
  throw new AppError('backupMissingVersion');
}

async function assertClosingBrace(fileSystem, { path, byteSize }) {
  const length = Math.min(TAIL_BYTE_SIZE, byteSize);
  const tail = atob(await fileSystem.readBase64(path, byteSize - length, length)).trimEnd();
  if (tail !== '' && !tail.endsWith('}')) {
    throw new AppError('backupTruncated');
  }
}

/**
 * Rejects a file that is too large, not a backup, of an unknown version or cut short, without
 * reading all of it. Resolves to `file` with its `exportedAt` and `set`, each null if not found.
 */
export async function checkBackupFile({ fileSystem }, file, signal) {
  if (file.byteSize > MAX_BACKUP_BYTE_SIZE) {
    throw new AppError('backupFileTooLarge', { byteSize: file.byteSize });
  }
  const properties = await readLeadingProperties(fileSystem, file, signal);
  const schemaVersion = properties.get('schemaVersion');
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new AppError('backupUnknownVersion', { value: quoteValue(schemaVersion) });
  }
  await assertClosingBrace(fileSystem, file);
  const getProperty = key => parseBackupProperty(key, properties.get(key) ?? null);
  return { ...file, exportedAt: getProperty('exportedAt'), set: getProperty('set') };
}
