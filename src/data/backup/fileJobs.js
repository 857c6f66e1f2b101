import { AppError } from '../../domain/AppError';

/** Bytes per file call. A multiple of 3, so that base64 chunks concatenate without padding. */
export const CHUNK_BYTE_SIZE = 768 * 1024;

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new AppError('backupCancelled');
  }
}

export async function assertFreeSpace(fileSystem, requiredByteSize) {
  const shortfallByteSize = requiredByteSize - (await fileSystem.getFreeBytes());
  if (shortfallByteSize > 0) {
    throw new AppError('backupLowStorage', { requiredByteSize, shortfallByteSize });
  }
}

/** Yields the file as `{base64, byteSize}` chunks, and checks `signal` before each read. */
export async function* readChunks(fileSystem, { path, byteSize }, signal) {
  for (let position = 0; position < byteSize; position += CHUNK_BYTE_SIZE) {
    throwIfAborted(signal);
    const length = Math.min(CHUNK_BYTE_SIZE, byteSize - position);
    yield { base64: await fileSystem.readBase64(path, position, length), byteSize: length };
  }
}

/** Deletes `path` from the cache directory. A failure is logged and does not fail the job. */
export async function deleteTemporaryPath(fileSystem, path) {
  try {
    await fileSystem.deletePath(path);
  } catch (error) {
    console.warn(`deletePath(${path}) failed.`, error);
  }
}
