import { AppError } from '../domain/AppError';
import { getAbsolutePath, MODEL_DIRECTORY, PHOTO_DIRECTORY } from './media/mediaPaths';
import { deletePendingFiles } from './media/pendingFiles';
import { deleteTemporaryPath, getSharedDirectory } from './media/temporaryFiles';
import { migrateDatabase } from './migrations/migrateDatabase';
import { createRepositories } from './repositories/createRepositories';

async function openDatabase(database) {
  try {
    await database.open();
    await migrateDatabase(database);
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('databaseUnreadable', {}, error);
  }
}

/**
 * Opens and migrates the database, deletes the files that the last run left behind, and resolves
 * to the repositories. A database that cannot be used is reported and left as it is.
 */
export async function openStore({ database, fileSystem }) {
  // First, because this can free the space that a migration needs.
  await deleteTemporaryPath(fileSystem, getSharedDirectory(fileSystem));
  await openDatabase(database);
  const repositories = createRepositories(database);
  await fileSystem.makeDirectory(getAbsolutePath(fileSystem, PHOTO_DIRECTORY));
  await fileSystem.makeDirectory(getAbsolutePath(fileSystem, MODEL_DIRECTORY));
  await deletePendingFiles({ fileSystem, repositories }, await repositories.pendingFiles.listAll());
  return repositories;
}
