import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRecordForm } from '../../components/useRecordForm';
import { useDraftWriter } from '../../data/hooks/drafts';
import { useSaveVisit } from '../../data/hooks/visits';
import { createId } from '../../domain/createId';
import { getToday } from '../../domain/validation/calendarDate';
import { visitFormSchema } from '../../domain/validation/formSchemas';
import { createNewVisitValues, getSavedVisitValues } from '../../domain/visitFormValues';

/** A draft's `content` is `{mode, values}`, where `mode` is 'new', 'followUp' or 'edit'. */
function createInitialState({ draft, savedVisit, previousVisit }) {
  if (draft) {
    return { visitId: draft.id, ...draft.content };
  }
  if (savedVisit) {
    return { visitId: savedVisit.id, mode: 'edit', values: getSavedVisitValues(savedVisit) };
  }
  const values = createNewVisitValues(getToday(), previousVisit);
  return { visitId: createId(), mode: previousVisit ? 'followUp' : 'new', values };
}

/** The visit form's state, which is stored as a draft while it differs from where it started. */
export function useVisitForm({ horse, draft, savedVisit, previousVisit }) {
  const navigation = useNavigation();
  const horseId = horse.id;
  const [{ visitId, mode, values: initialValues }] = useState(() =>
    createInitialState({ draft, savedVisit, previousVisit }),
  );
  const isDraftRestored = draft !== null;
  const saveVisit = useSaveVisit();
  const {
    saveDraft,
    flushDraft,
    discardDraft,
    error: draftError,
  } = useDraftWriter({ id: visitId, kind: 'visit', horseId });
  const { form, isSaving, submit } = useRecordForm({
    schema: visitFormSchema,
    defaultValues: initialValues,
    isDraftRestored,
    onDiscard: discardDraft,
    onSave: async values => {
      await flushDraft();
      await saveVisit.mutateAsync({ ...values, id: visitId, horseId });
    },
    onSaved: () => navigation.popTo('Visit', { visitId }),
  });

  const { subscribe } = form;
  useEffect(() => {
    const initialJson = JSON.stringify(initialValues);
    let lastJson = initialJson;
    const storeValues = ({ values }) => {
      const json = JSON.stringify(values);
      if (json === lastJson) {
        return;
      }
      lastJson = json;
      if (json === initialJson && !isDraftRestored) {
        discardDraft();
      } else {
        saveDraft({ mode, values });
      }
    };
    return subscribe({ formState: { values: true }, callback: storeValues });
  }, [discardDraft, initialValues, isDraftRestored, mode, saveDraft, subscribe]);

  return { form, mode, isSaving, submit, discardDraft, draftError };
}
