import CRC32 from 'crc-32';
import { AppError } from '../AppError';
import { MAX_BACKUP_BYTE_SIZE } from '../backup/backupFormat';
import { readDataPosition, readEntryChunks, readUsdzEntries } from './readUsdzEntries';

const BYTES_PER_MB = 1_000_000;
const BACKUP_RECORDS_BYTE_SIZE = 5 * BYTES_PER_MB;

/** The largest model whose base64 leaves room for the records in one backup. */
export const MAX_MODEL_BYTE_SIZE = (MAX_BACKUP_BYTE_SIZE * 3) / 4 - BACKUP_RECORDS_BYTE_SIZE;

/** Checksums run in JavaScript, so entries beyond this total get only the structural checks. */
const MAX_CHECKSUM_BYTE_SIZE = 32 * BYTES_PER_MB;

const LAYER_SIGNATURES = ['PXR-USDC', '#usda'];
const SIGNATURE_BYTE_SIZE = 8;

async function hasLayerSignature(file, entry) {
  if (entry.byteSize < SIGNATURE_BYTE_SIZE) {
    return false;
  }
  const bytes = await file.readBytes(await readDataPosition(file, entry), SIGNATURE_BYTE_SIZE);
  const text = new TextDecoder().decode(bytes);
  return LAYER_SIGNATURES.some(signature => text.startsWith(signature));
}

async function verifyChecksum(file, entry) {
  let crc32 = 0;
  await readEntryChunks(file, entry, bytes => {
    crc32 = CRC32.buf(bytes, crc32);
  });
  if (crc32 !== entry.crc32) {
    throw new AppError('usdzDamaged');
  }
}

/** Rejects with an AppError that names the cause unless `file` is a USDZ package to keep. */
export async function validateUsdz(file) {
  if (file.byteSize > MAX_MODEL_BYTE_SIZE) {
    throw new AppError('usdzTooLarge', {
      sizeMb: Math.ceil(file.byteSize / BYTES_PER_MB),
      limitMb: MAX_MODEL_BYTE_SIZE / BYTES_PER_MB,
    });
  }
  const entries = await readUsdzEntries(file);
  if (!(await hasLayerSignature(file, entries[0]))) {
    throw new AppError('usdzDamaged');
  }
  let remainingByteSize = MAX_CHECKSUM_BYTE_SIZE;
  for (const entry of entries) {
    if (entry.byteSize <= remainingByteSize) {
      remainingByteSize -= entry.byteSize;
      await verifyChecksum(file, entry);
    } else {
      await readDataPosition(file, entry);
    }
  }
}
