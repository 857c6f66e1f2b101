import { AppError } from '../../domain/AppError';
import { ARRAY_NAMES, mapArrayNames } from '../../domain/backup/backupFormat';
import { parseBackupProperty, parseBackupRecord } from '../../domain/backup/parseBackupRecord';
import { validateReferences } from '../../domain/backup/references';
import { MAX_PHOTO_BYTES } from '../../domain/validation/limits';
import { detectImageFormat } from '../media/imageFormat';
import { Base64FileWriter } from './Base64FileWriter';
import { parseBackupFile } from './parseBackupFile';
import { WriteBehindQueue } from './WriteBehindQueue';

const ZIP_SIGNATURE = 'PK\x03\x04';

function hasExpectedSignature(arrayName, signatureBytes) {
  return arrayName === 'photos'
    ? detectImageFormat(signatureBytes) !== null
    : String.fromCharCode(...signatureBytes).startsWith(ZIP_SIGNATURE);
}

/**
 * Returns the error code for the file that `writer` wrote, or null if it is intact. A matching hash
 * is sufficient, so that a file that was already corrupt on the phone cannot block its backups.
 */
async function getMediaErrorCode(fileSystem, writer, arrayName, { sha256, byteSize }) {
  if (!writer.isValid || writer.byteSize === 0) {
    return 'backupMediaEncoding';
  }
  if (arrayName === 'photos' && writer.byteSize > MAX_PHOTO_BYTES) {
    return 'backupPhotoTooLarge';
  }
  if (sha256) {
    const actualSha256 = await fileSystem.computeSha256(writer.file.path);
    return actualSha256 === sha256 ? null : 'backupMediaChecksum';
  }
  if (byteSize > 0 && byteSize !== writer.byteSize) {
    return 'backupMediaLength';
  }
  return hasExpectedSignature(arrayName, writer.signatureBytes) ? null : 'backupMediaFormat';
}

/**
 * Parses and validates the whole of `file`, for both restore and export verification. Each media
 * file is decoded to the `{path, filePath}` that `allocateFile(arrayName, signatureBytes)` resolves
 * to. Resolves to `{records, fitterProfile, set}`; a record with `data: null` has `filePath: null`.
 */
export async function readBackup(fileSystem, file, { allocateFile, signal, onProgress }) {
  const records = mapArrayNames(() => []);
  const properties = new Map();
  const writes = new WriteBehindQueue();
  let writer = null;

  async function attachMedia(arrayName, { data, sha256, ...record }, number) {
    if (data === null) {
      return { ...record, filePath: null };
    }
    await writer.end();
    const expected = { sha256, byteSize: record.byteSize };
    const errorCode = await getMediaErrorCode(fileSystem, writer, arrayName, expected);
    if (errorCode) {
      throw new AppError(errorCode, { arrayName, number });
    }
    return { ...record, filePath: writer.file.filePath, byteSize: writer.byteSize };
  }

  async function handleEvents(events) {
    for (const { type, key, value, text } of events) {
      if (type === 'property') {
        properties.set(key, parseBackupProperty(key, value));
      } else if (type === 'dataStart') {
        writer = new Base64FileWriter(fileSystem, writes, signature =>
          allocateFile(key, signature),
        );
      } else if (type === 'dataPart') {
        await writer.write(text);
      } else if (ARRAY_NAMES.includes(key)) {
        const number = records[key].length + 1;
        const record = parseBackupRecord(key, value, number);
        records[key].push('data' in record ? await attachMedia(key, record, number) : record);
      }
    }
  }

  try {
    for await (const { events, doneBytes } of parseBackupFile(fileSystem, file, signal)) {
      await handleEvents(events);
      onProgress?.(doneBytes);
    }
  } finally {
    await writes.waitUntilIdle();
  }

  validateReferences(records);
  return {
    records,
    fitterProfile: properties.get('fitterProfile') ?? null,
    set: properties.get('set') ?? null,
  };
}
