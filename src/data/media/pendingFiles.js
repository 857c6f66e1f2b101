import { deleteDerivedImages } from './derivedImages';
import { getAbsolutePath } from './mediaPaths';

/**
 * Deletes those of `filePaths` that are still pending, so never a file that a record references.
 * Does not reject: a path stays pending after a failure, and the next launch tries again.
 */
export async function deletePendingFiles({ fileSystem, repositories }, filePaths) {
  try {
    const pendingPaths = new Set(await repositories.pendingFiles.listAll());
    const deletedPaths = filePaths.filter(filePath => pendingPaths.has(filePath));
    for (const filePath of deletedPaths) {
      await fileSystem.deletePath(getAbsolutePath(fileSystem, filePath));
      await deleteDerivedImages(fileSystem, filePath);
    }
    if (deletedPaths.length > 0) {
      await repositories.pendingFiles.remove(deletedPaths);
    }
  } catch (error) {
    console.warn('deletePendingFiles failed; the next launch retries.', error);
  }
}

/** Deletes the files of deleted records. Call after the deleting transaction has committed. */
export async function deleteReleasedFiles(services) {
  await deletePendingFiles(services, await services.repositories.pendingFiles.listReleased());
}

/**
 * Moves the temporary file `sourcePath` to the media path `filePath` and resolves to the result of
 * `addRecord()`, which inserts the record that references it. A failure leaves no file there.
 */
export async function storeMediaFile(services, { sourcePath, filePath }, addRecord) {
  const { fileSystem, repositories } = services;
  await repositories.pendingFiles.reserve([filePath]);
  try {
    await fileSystem.moveFile(sourcePath, getAbsolutePath(fileSystem, filePath));
    return await addRecord();
  } catch (error) {
    await deletePendingFiles(services, [filePath]);
    throw error;
  }
}
