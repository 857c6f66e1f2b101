import { countMissingFiles, countRecords } from '../../domain/backup/backupFormat';
import { deriveFields } from '../../domain/backup/deriveFields';
import { remapIds } from '../../domain/backup/references';
import { createId } from '../../domain/createId';
import { throwIfAborted } from '../../domain/throwIfAborted';
import { detectImageFormat } from '../media/imageFormat';
import { createModelPath, createPhotoPath, getAbsolutePath } from '../media/mediaPaths';
import { deletePendingFiles } from '../media/pendingFiles';
import { insertSnapshot } from '../repositories/backup';
import { assertFreeSpace } from './fileJobs';
import { measurePhotos } from './measurePhotos';
import { readBackup } from './readBackup';

function createMediaPath(arrayName, imageFormat) {
  return arrayName === 'photos' ? createPhotoPath(imageFormat ?? 'jpg') : createModelPath();
}

/** A record whose file is missing gets a path at which no file exists. */
function assignMissingPaths(records) {
  const assignPaths = arrayName =>
    records[arrayName].map(record => ({
      ...record,
      filePath: record.filePath ?? createMediaPath(arrayName),
    }));
  return { ...records, photos: assignPaths('photos'), saddleModels: assignPaths('saddleModels') };
}

/**
 * Adds copies of the records in `file`, a result of `checkBackupFile`: all of them or none.
 * Resolves to `{counts, missingFileCount, isProfileRestored}`. `onProgress` receives the bytes read.
 *
 * Pass one Map as `idMapsBySetId` for all files of a job. A client or horse that several files of a
 * set repeat is then restored once.
 */
export async function restoreBackupFile(services, file, options = {}) {
  const { signal, onProgress, idMapsBySetId = new Map() } = options;
  const { database, fileSystem, repositories } = services;
  const reservedFilePaths = [];

  // The insert of a record clears its reservation. After a kill, the next launch deletes the rest.
  async function allocateFile(arrayName, signatureBytes) {
    const filePath = createMediaPath(arrayName, detectImageFormat(signatureBytes));
    reservedFilePaths.push(filePath);
    await repositories.pendingFiles.reserve([filePath]);
    return { filePath, path: getAbsolutePath(fileSystem, filePath) };
  }

  await assertFreeSpace(fileSystem, file.byteSize);
  try {
    const backup = await readBackup(fileSystem, file, { allocateFile, signal, onProgress });
    const photos = await measurePhotos(services, backup.records.photos, signal);
    const { records, idMaps } = remapIds(
      deriveFields({ ...backup.records, photos }),
      createId,
      idMapsBySetId.get(backup.set?.id),
    );
    const { isProfileRestored } = await insertSnapshot(
      database,
      { records: assignMissingPaths(records), fitterProfile: backup.fitterProfile },
      () => throwIfAborted(signal),
    );
    if (backup.set) {
      idMapsBySetId.set(backup.set.id, idMaps);
    }
    return {
      counts: countRecords(records),
      missingFileCount: countMissingFiles(records),
      isProfileRestored,
    };
  } finally {
    await deletePendingFiles(services, reservedFilePaths);
  }
}
