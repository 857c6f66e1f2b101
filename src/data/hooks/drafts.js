import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services';
import { refreshRecordQueries, useRecordQuery } from './recordQueries';

const DRAFT_WRITE_DELAY_MS = 400;

export const useDrafts = () => useRecordQuery(['drafts'], ({ drafts }) => drafts.list());

/** Reads the draft that an editor starts from, once for each mount of the editor. */
function useInitialDraft(methodName, options) {
  const { repositories } = useServices();
  const mountId = useId();
  return useQuery({
    queryKey: ['initialDraft', mountId, methodName, options],
    queryFn: () => repositories.drafts[methodName](options),
    gcTime: 0,
  });
}

export const useVisitDraft = ({ horseId, visitId }) =>
  useInitialDraft('findForVisit', { horseId, visitId });
export const useTracingDraft = ({ photoId, tracingId }) =>
  useInitialDraft('findForTracing', { photoId, tracingId });

/**
 * Stores an editor's state as a draft. `saveDraft(content)` writes within DRAFT_WRITE_DELAY_MS, or
 * sooner if the app leaves the foreground. Call `flushDraft()` before saving the record, so that no
 * later write brings the draft back. No function rejects: `error` is the last write's failure.
 */
export function useDraftWriter({ id, kind, horseId, photoId }) {
  const { drafts } = useServices().repositories;
  const queryClient = useQueryClient();
  const [error, setError] = useState(null);
  const pendingWriteRef = useRef(null);

  const takePendingWrite = useCallback(() => {
    const pendingWrite = pendingWriteRef.current;
    pendingWriteRef.current = null;
    clearTimeout(pendingWrite?.timerId);
    return pendingWrite;
  }, []);

  const reportWrite = useCallback(
    async writePromise => {
      try {
        await writePromise;
        setError(null);
        refreshRecordQueries(queryClient, ['drafts']);
      } catch (writeError) {
        setError(writeError);
      }
    },
    [queryClient],
  );

  const flushDraft = useCallback(async () => {
    const pendingWrite = takePendingWrite();
    if (pendingWrite) {
      await reportWrite(drafts.save({ id, kind, horseId, photoId, content: pendingWrite.content }));
    }
  }, [drafts, horseId, id, kind, photoId, reportWrite, takePendingWrite]);

  const saveDraft = useCallback(
    content => {
      const timerId =
        pendingWriteRef.current?.timerId ?? setTimeout(flushDraft, DRAFT_WRITE_DELAY_MS);
      pendingWriteRef.current = { content, timerId };
    },
    [flushDraft],
  );

  const discardDraft = useCallback(() => {
    takePendingWrite();
    return reportWrite(drafts.delete(id));
  }, [drafts, id, reportWrite, takePendingWrite]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushDraft);
    return () => {
      subscription.remove();
      flushDraft();
    };
  }, [flushDraft]);

  return { saveDraft, flushDraft, discardDraft, error };
}
