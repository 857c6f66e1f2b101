import { createId } from '../../domain/createId';

/** Holds the files that other apps read after a share. It is emptied at launch. */
export function getSharedDirectory(fileSystem) {
  return `${fileSystem.cacheDirectory}/shared`;
}

/** Returns a new directory path for one shared file, which can then keep a readable name. */
export function createSharedDirectoryPath(fileSystem) {
  return `${getSharedDirectory(fileSystem)}/${createId()}`;
}

/** Deletes `path` from the cache directory. A failure is logged and does not fail the caller. */
export async function deleteTemporaryPath(fileSystem, path) {
  try {
    await fileSystem.deletePath(path);
  } catch (error) {
    console.warn(`deletePath(${path}) failed.`, error);
  }
}
