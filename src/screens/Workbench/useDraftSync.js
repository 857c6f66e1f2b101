import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useDraftWriter } from '../../data/hooks/drafts';

/** Keeps a draft of unsaved edits, and asks before the fitter leaves them. */
export function useDraftSync(session, { history, lengthInput, tool }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { saveDraft, flushDraft, discardDraft, error } = useDraftWriter({
    id: session.tracingId,
    kind: 'tracing',
    photoId: session.photo.id,
  });
  const document = history.present;
  const hasChanges = session.isDraftRestored || document !== session.document;
  const allowLeaving = useDiscardGuard(hasChanges, discardDraft);
  const hadChangesRef = useRef(false);

  useEffect(() => {
    if (hasChanges) {
      saveDraft({ document, lengthInput, tool });
    } else if (hadChangesRef.current) {
      discardDraft();
    }
    hadChangesRef.current = hasChanges;
  }, [discardDraft, document, hasChanges, lengthInput, saveDraft, tool]);

  useEffect(() => {
    if (session.isDraftRestored) {
      showSuccess(t('workbench.draftRestored'));
    }
  }, [session, showSuccess, t]);

  return { flushDraft, allowLeaving, error };
}
