import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { MAX_BACKUP_BYTE_SIZE } from '../../domain/backup/backupFormat';
import { sumByteSizes } from '../../domain/backup/inventory';
import { useServices } from '../../services';
import { checkBackupFile } from '../backup/checkBackupFile';
import { restoreBackupFile } from '../backup/restoreBackupFile';
import { deleteTemporaryPath } from '../media/temporaryFiles';
import { refreshRecordQueries } from './recordQueries';
import { BACKUP_INVENTORY_KEY } from './useBackupInventory';
import { useBackupJob } from './useBackupJob';

const PICKER_OPTIONS = { kind: 'backup', allowMultiple: true, maxByteSize: MAX_BACKUP_BYTE_SIZE };

const compareFileNumbers = (first, second) =>
  (first.set?.fileNumber ?? 0) - (second.set?.fileNumber ?? 0);

/** The picker does not copy an oversized file, which then has no `path`. */
async function deleteTemporaryCopy({ fileSystem }, { path }) {
  if (path) {
    await deleteTemporaryPath(fileSystem, path);
  }
}

/**
 * Picks backup files, checks them (`checkJob`, whose result is the files in set order), and
 * restores them one at a time (`restoreJob`). `results` has one entry per restored file. Each job
 * reports the current file as `fileName`.
 */
export function useBackupRestore() {
  const services = useServices();
  const queryClient = useQueryClient();
  const checkJob = useBackupJob('import');
  const restoreJob = useBackupJob('import');
  const [pickedFiles, setPickedFiles] = useState([]);
  const [results, setResults] = useState([]);
  const idMapsBySetIdRef = useRef(null);

  useEffect(
    () => () => pickedFiles.forEach(file => deleteTemporaryCopy(services, file)),
    [services, pickedFiles],
  );

  async function checkFiles(files, { signal, onProgress }) {
    const checkedFiles = [];
    for (const file of files) {
      onProgress({ fileName: file.name });
      checkedFiles.push(await checkBackupFile(services, file, signal));
    }
    return checkedFiles.sort(compareFileNumbers);
  }

  async function restoreRemainingFiles({ signal, onProgress }) {
    const files = checkJob.result;
    const totalBytes = sumByteSizes(files);
    for (let index = results.length; index < files.length; index++) {
      const file = files[index];
      const startBytes = sumByteSizes(files.slice(0, index));
      onProgress({ state: 'running', fileName: file.name, totalBytes, doneBytes: startBytes });
      const result = await restoreBackupFile(services, file, {
        signal,
        idMapsBySetId: idMapsBySetIdRef.current,
        onProgress: fileBytes => onProgress({ doneBytes: startBytes + fileBytes }),
      });
      setResults(current => [...current, result]);
      refreshRecordQueries(queryClient);
      queryClient.resetQueries({ queryKey: BACKUP_INVENTORY_KEY });
      await deleteTemporaryCopy(services, file);
    }
    services.haptics.triggerSuccess();
  }

  const picking = useMutation({
    mutationFn: () => services.documentPicker.pickFiles(PICKER_OPTIONS),
    onSuccess(files) {
      if (files.length > 0) {
        restoreJob.reset();
        idMapsBySetIdRef.current = new Map();
        setResults([]);
        setPickedFiles(files);
        checkJob.run(options => checkFiles(files, options));
      }
    },
  });

  function close() {
    checkJob.reset();
    restoreJob.reset();
    setPickedFiles([]);
  }

  return {
    isOpen: pickedFiles.length > 0,
    picking,
    checkJob,
    restoreJob,
    results,
    start: () => restoreJob.run(restoreRemainingFiles),
    close,
  };
}
