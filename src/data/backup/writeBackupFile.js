import { serializeBackup } from '../../domain/backup/serializeBackup';
import { getAbsolutePath } from '../media/mediaPaths';
import { CHUNK_BYTE_SIZE, readChunks, throwIfAborted } from './fileJobs';

/** Streams `contents` (see `serializeBackup`) to a new file at `path`. */
export async function writeBackupFile(fileSystem, path, contents, { signal, onProgress }) {
  let pendingText = '';
  let writtenLength = 0;

  async function flushText() {
    throwIfAborted(signal);
    await fileSystem.appendText(path, pendingText);
    writtenLength += pendingText.length;
    pendingText = '';
    onProgress(writtenLength);
  }

  for (const segment of serializeBackup(contents)) {
    if (typeof segment === 'string') {
      pendingText += segment;
    } else if (segment.type === 'sha256') {
      pendingText += await fileSystem.computeSha256(getAbsolutePath(fileSystem, segment.filePath));
    } else {
      const file = {
        path: getAbsolutePath(fileSystem, segment.filePath),
        byteSize: segment.byteSize,
      };
      for await (const { base64 } of readChunks(fileSystem, file, signal)) {
        pendingText += base64;
        await flushText();
      }
    }
    if (pendingText.length >= CHUNK_BYTE_SIZE) {
      await flushText();
    }
  }
  await flushText();
}
