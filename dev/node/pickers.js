import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

/** Copies `sourcePath` into the cache directory, as a system picker does. */
async function createTemporaryCopy(fileSystem, sourcePath, maxByteSize = Infinity) {
  const name = path.basename(sourcePath);
  const byteSize = await fileSystem.getByteSize(sourcePath);
  if (byteSize > maxByteSize) {
    return { path: null, name, byteSize };
  }
  const copyPath = `${fileSystem.cacheDirectory}/${randomUUID()}${path.extname(sourcePath)}`;
  await fileSystem.copyFile(sourcePath, copyPath);
  return { path: copyPath, name, byteSize };
}

/** `pickPhoto` returns the photos given to `enqueuePhoto` in order, then null (cancelled). */
export function createPhotoLibrary(fileSystem) {
  const queuedPaths = [];
  return {
    enqueuePhoto: sourcePath => queuedPaths.push(sourcePath),
    async pickPhoto() {
      if (queuedPaths.length === 0) {
        return null;
      }
      const copy = await createTemporaryCopy(fileSystem, queuedPaths.shift());
      return { path: copy.path };
    },
  };
}

/**
 * `pickFiles` returns the selections given to `enqueueFiles` in order, then [] (cancelled).
 * `savedFiles` records each `saveFile` call with the file's `bytes`.
 */
export function createDocumentPicker(fileSystem) {
  const queuedSelections = [];
  const savedFiles = [];
  return {
    savedFiles,
    enqueueFiles: sourcePaths => queuedSelections.push(sourcePaths),
    pickFiles({ maxByteSize }) {
      const sourcePaths = queuedSelections.shift() ?? [];
      return Promise.all(
        sourcePaths.map(source => createTemporaryCopy(fileSystem, source, maxByteSize)),
      );
    },
    async saveFile(options) {
      savedFiles.push({ ...options, bytes: await fs.readFile(options.path) });
      return true;
    },
  };
}

/** `sharedFiles` records each `shareFile` call. Like Android, shares only from the cache. */
export function createSharing(fileSystem) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(options) {
      if (!options.path.startsWith(`${fileSystem.cacheDirectory}/`)) {
        throw new Error(`path ${options.path} is outside cacheDirectory`);
      }
      await fs.access(options.path);
      sharedFiles.push(options);
      return true;
    },
  };
}
