import { useEffect, useRef, useState } from 'react';
import { createId } from '../../domain/createId';

const IDLE_JOB = {
  id: null,
  state: 'idle',
  totalBytes: 0,
  doneBytes: 0,
  error: null,
  result: null,
};
const ACTIVE_STATES = ['sizing', 'running', 'verifying'];

/**
 * Holds one in-memory job of `kind` 'export' or 'import'. `run(operation)` calls
 * `operation({signal, onProgress})`; `onProgress` merges its argument into the job. After a
 * cancel or failure, `previousState` is the state that was interrupted. Unmounting cancels the job.
 */
export function useBackupJob(kind) {
  const [job, setJob] = useState(IDLE_JOB);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const cancel = () => controllerRef.current?.abort();

  async function run(operation) {
    cancel();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const id = createId();
    // A job that was reset or replaced still runs to the end of its current chunk.
    const updateJob = changes =>
      setJob(current =>
        current.id === id ? { ...current, ...changes, previousState: current.state } : current,
      );

    setJob({ ...IDLE_JOB, id, state: 'sizing' });
    try {
      updateJob({ state: 'done', result: await operation({ signal, onProgress: updateJob }) });
    } catch (error) {
      updateJob(signal.aborted ? { state: 'cancelled' } : { state: 'failed', error });
    }
  }

  function reset() {
    cancel();
    setJob(IDLE_JOB);
  }

  return { ...job, kind, isActive: ACTIVE_STATES.includes(job.state), run, cancel, reset };
}
