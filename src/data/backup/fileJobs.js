import { AppError } from '../../domain/AppError';
import { throwIfAborted } from '../../domain/throwIfAborted';

/** Bytes per file call. A multiple of 3, so that base64 chunks concatenate without padding. */
export const CHUNK_BYTE_SIZE = 768 * 1024;

export async function assertFreeSpace(fileSystem, requiredByteSize) {
  const shortfallByteSize = requiredByteSize - (await fileSystem.getFreeBytes());
  if (shortfallByteSize > 0) {
    throw new AppError('backupLowStorage', { requiredByteSize, shortfallByteSize });
  }
}

/** Returns `promise`, marked as handled: a job that stops early never awaits it. */
export function markHandled(promise) {
  promise.catch(() => {});
  return promise;
}

/**
 * Yields the file as `{base64, endPosition}` chunks, and checks `signal` before each. It reads one
 * chunk ahead, so that native I/O overlaps the consumer's JavaScript.
 */
export async function* readChunks(fileSystem, { path, byteSize }, signal) {
  async function readChunk(position) {
    const endPosition = Math.min(position + CHUNK_BYTE_SIZE, byteSize);
    const base64 = await fileSystem.readBase64(path, position, endPosition - position);
    return { base64, endPosition };
  }
  const startRead = position => (position < byteSize ? markHandled(readChunk(position)) : null);

  throwIfAborted(signal);
  let pendingRead = startRead(0);
  while (pendingRead) {
    const chunk = await pendingRead;
    throwIfAborted(signal);
    pendingRead = startRead(chunk.endPosition);
    yield chunk;
  }
}
