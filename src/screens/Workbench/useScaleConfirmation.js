import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSetPreference } from '../../data/hooks/settings';
import { rateReference } from '../../domain/workbench/progress';
import { parseReferenceLength } from '../../domain/workbench/referenceLength';
import { useServices } from '../../services';
import { REFERENCE_LENGTH_PREFERENCE } from './useWorkbenchSession';

/** Submits the reference length. `errorKey` is set while a refused length stays unchanged. */
export function useScaleConfirmation({ history, lengthInput }, dispatch) {
  const { haptics } = useServices();
  const setPreference = useSetPreference();
  const [submittedInput, setSubmittedInput] = useState(null);
  const document = history.present;
  const rating = rateReference(document);
  const canConfirm = rating === 'short' || rating === 'good';
  const { errorKey } = parseReferenceLength(lengthInput);

  function confirmScale() {
    setSubmittedInput(lengthInput);
    if (errorKey || !canConfirm) {
      return;
    }
    Keyboard.dismiss();
    haptics.triggerSuccess();
    dispatch({ type: 'confirmScale' });
    setPreference.mutate({ key: REFERENCE_LENGTH_PREFERENCE, value: lengthInput });
    // After a short reference the step stays open, so that its advice is read.
    if (rating === 'good' && !document.isAlignmentConfirmed) {
      dispatch({ type: 'selectTool', tool: 'align' });
    }
  }

  return {
    canConfirm,
    confirmScale,
    errorKey: submittedInput === lengthInput ? errorKey : undefined,
  };
}
