import { AppError } from '../../domain/AppError';
import {
  countMissingFiles,
  countRecords,
  getMediaRecords,
  MAX_BACKUP_BYTE_SIZE,
} from '../../domain/backup/backupFormat';
import { collectRecords } from '../../domain/backup/inventory';
import { throwIfAborted } from '../../domain/throwIfAborted';
import { toCalendarDate } from '../../domain/validation/calendarDate';
import { createSharedDirectoryPath, deleteTemporaryPath } from '../media/temporaryFiles';
import { assertFreeSpace } from './fileJobs';
import { verifyBackupFile } from './verifyBackupFile';
import { writeBackupFile } from './writeBackupFile';

function getSet({ id, files }, fileIndex) {
  return files.length > 1 ? { id, fileNumber: fileIndex + 1, fileCount: files.length } : null;
}

function getFileName(plan, set) {
  const kind = plan.isComplete ? 'backup' : 'selection';
  const suffix = set ? `-${set.fileNumber}-of-${set.fileCount}` : '';
  return `Witherline-${kind}-${toCalendarDate(new Date(plan.exportedAt))}${suffix}.json`;
}

function getLargestMediaByteSize(records) {
  return getMediaRecords(records)
    .filter(record => record.filePath !== null)
    .reduce((largest, record) => Math.max(largest, record.byteSize), 0);
}

/**
 * Writes and verifies file `fileIndex` of `plan`, in the directory that the next launch empties.
 * Resolves to `{path, directory, name, byteSize, counts, missingFileCount}`, or leaves no file.
 * `onProgress` receives `{state: 'running'|'verifying', doneBytes, totalBytes}`.
 */
export async function exportBackupFile(services, plan, fileIndex, { signal, onProgress } = {}) {
  const { fileSystem } = services;
  const { bundles, byteSize: totalBytes } = plan.files[fileIndex];
  if (totalBytes > MAX_BACKUP_BYTE_SIZE) {
    throw new AppError('backupExportTooLarge', { byteSize: totalBytes });
  }
  const records = collectRecords(bundles);
  // Verification needs space for one decoded media file.
  await assertFreeSpace(fileSystem, totalBytes + getLargestMediaByteSize(records));

  const set = getSet(plan, fileIndex);
  const name = getFileName(plan, set);
  const directory = createSharedDirectoryPath(fileSystem);
  const path = `${directory}/${name}`;
  const counts = countRecords(records);
  const createOptions = state => ({
    signal,
    onProgress: doneBytes => onProgress?.({ state, doneBytes, totalBytes }),
  });

  try {
    await fileSystem.makeDirectory(directory);
    const contents = {
      exportedAt: plan.exportedAt,
      set,
      fitterProfile: plan.fitterProfile,
      records,
    };
    await writeBackupFile(fileSystem, path, contents, createOptions('running'));
    const byteSize = await fileSystem.getByteSize(path);
    await verifyBackupFile(services, { path, byteSize }, counts, createOptions('verifying'));
    throwIfAborted(signal);
    return {
      path,
      directory,
      name,
      byteSize,
      counts,
      missingFileCount: countMissingFiles(records),
    };
  } catch (error) {
    await deleteTemporaryPath(fileSystem, directory);
    throw error;
  }
}
