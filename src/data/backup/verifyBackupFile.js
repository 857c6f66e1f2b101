import { AppError } from '../../domain/AppError';
import { ARRAY_NAMES } from '../../domain/backup/backupFormat';
import { checkBackupFile } from './checkBackupFile';
import { readBackup } from './readBackup';

function assertCounts(records, expectedCounts) {
  const arrayName = ARRAY_NAMES.find(name => records[name].length !== expectedCounts[name]);
  if (arrayName) {
    throw new Error(
      `${arrayName} has ${records[arrayName].length} records; expected ${expectedCounts[arrayName]}`,
    );
  }
}

/**
 * Reads `file` as a restore would, and compares its record counts with `expectedCounts`. Each media
 * file is decoded to the same scratch file, where its hash is checked.
 */
export async function verifyBackupFile(services, file, expectedCounts, { signal, onProgress }) {
  const { fileSystem } = services;
  const scratchPath = `${file.path}.media`;

  async function allocateFile() {
    await fileSystem.deletePath(scratchPath);
    return { path: scratchPath };
  }

  onProgress(0);
  try {
    await checkBackupFile(services, file, signal);
    const { records } = await readBackup(fileSystem, file, { allocateFile, signal, onProgress });
    assertCounts(records, expectedCounts);
  } catch (error) {
    const isUnrelatedToContent = signal?.aborted || error.code === 'storageFull';
    throw isUnrelatedToContent ? error : new AppError('backupVerificationFailed', {}, error);
  }
  await fileSystem.deletePath(scratchPath);
}
