import {
  formatMediaSuffix,
  MEDIA_PREFIX,
  serializeBackup,
} from '../../domain/backup/serializeBackup';
import { throwIfAborted } from '../../domain/throwIfAborted';
import { getAbsolutePath } from '../media/mediaPaths';
import { CHUNK_BYTE_SIZE, markHandled, readChunks } from './fileJobs';
import { WriteBehindQueue } from './WriteBehindQueue';

/** Streams `contents` (see `serializeBackup`) to a new file at `path`. */
export async function writeBackupFile(fileSystem, path, contents, { signal, onProgress }) {
  const writes = new WriteBehindQueue();
  let pendingText = '';
  let writtenLength = 0;

  async function flushText() {
    throwIfAborted(signal);
    await writes.enqueue(() => fileSystem.appendText(path, pendingText));
    writtenLength += pendingText.length;
    pendingText = '';
    onProgress(writtenLength);
  }

  async function writeMedia({ filePath, byteSize }) {
    const file = { path: getAbsolutePath(fileSystem, filePath), byteSize };
    const pendingSha256 = markHandled(fileSystem.computeSha256(file.path));
    pendingText += MEDIA_PREFIX;
    for await (const { base64 } of readChunks(fileSystem, file, signal)) {
      pendingText += base64;
      await flushText();
    }
    pendingText += formatMediaSuffix(await pendingSha256);
  }

  onProgress(0);
  try {
    for (const segment of serializeBackup(contents)) {
      if (typeof segment === 'string') {
        pendingText += segment;
      } else {
        await writeMedia(segment);
      }
      if (pendingText.length >= CHUNK_BYTE_SIZE) {
        await flushText();
      }
    }
    await flushText();
    await writes.flush();
  } finally {
    await writes.waitUntilIdle();
  }
}
