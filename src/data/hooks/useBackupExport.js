import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services';
import { exportBackupFile } from '../backup/exportBackupFile';
import { deleteTemporaryPath } from '../media/temporaryFiles';
import { LAST_BACKUP_KEY, useSetPreference } from './settings';
import { useBackupJob } from './useBackupJob';

const MIME_TYPE = 'application/json';

/** Makes and saves the files of an export plan one at a time. `plan` is null between exports. */
export function useBackupExport() {
  const services = useServices();
  const job = useBackupJob('export');
  const setPreference = useSetPreference();
  const [plan, setPlan] = useState(null);
  const [fileIndex, setFileIndex] = useState(0);
  const [savedFileCount, setSavedFileCount] = useState(0);
  const file = job.result;

  // The receiver of a share reads the file later, so the next launch deletes a shared file.
  const sharedFileRef = useRef(null);
  useEffect(
    () => () => {
      if (file && file !== sharedFileRef.current) {
        deleteTemporaryPath(services.fileSystem, file.directory);
      }
    },
    [services, file],
  );

  function sendFile(destination) {
    const { path, name } = file;
    if (destination === 'files') {
      return services.documentPicker.saveFile({ path, fileName: name, mimeType: MIME_TYPE });
    }
    sharedFileRef.current = file;
    return services.sharing.shareFile({ path, title: name, mimeType: MIME_TYPE });
  }

  const saving = useMutation({
    async mutationFn(destination) {
      if (!(await sendFile(destination))) {
        return;
      }
      services.haptics.triggerSuccess();
      setSavedFileCount(fileIndex + 1);
      if (plan.isComplete && fileIndex === plan.files.length - 1) {
        await setPreference.mutateAsync({ key: LAST_BACKUP_KEY, value: plan.exportedAt });
      }
    },
  });

  function makeFile(currentPlan, index) {
    saving.reset();
    setFileIndex(index);
    job.run(options => exportBackupFile(services, currentPlan, index, options));
  }

  /** A single file starts at once. A set waits for `makeNextFile`. */
  function start(newPlan) {
    setPlan(newPlan);
    if (newPlan.files.length === 1) {
      makeFile(newPlan, 0);
    }
  }

  function close() {
    job.reset();
    saving.reset();
    setPlan(null);
    setFileIndex(0);
    setSavedFileCount(0);
  }

  return {
    plan,
    job,
    fileIndex,
    savedFileCount,
    isFileSaved: savedFileCount > fileIndex,
    isFinished: savedFileCount === plan?.files.length,
    saving,
    start,
    makeNextFile: () => makeFile(plan, savedFileCount),
    close,
  };
}
