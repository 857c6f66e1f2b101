import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useToast } from './ToastProvider';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * A form that asks before unsaved text is left behind. `submit` validates with `schema`, awaits
 * `onSave(values)` and then calls `onSaved`, which may leave the screen. A failed save is shown
 * and keeps the form as it is; a second tap during a save is ignored.
 */
export function useRecordForm({
  schema,
  defaultValues,
  isDraftRestored = false,
  onSave,
  onSaved,
  onDiscard,
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { showError } = useToast();
  const allowLeaving = useDiscardGuard(form.formState.isDirty || isDraftRestored, onDiscard);
  const hasSaveStarted = useRef(false);

  const submit = form.handleSubmit(async values => {
    if (hasSaveStarted.current) {
      return;
    }
    hasSaveStarted.current = true;
    try {
      await onSave(values);
      allowLeaving();
      onSaved();
    } catch (error) {
      hasSaveStarted.current = false;
      showError(error);
    }
  });

  return {
    form,
    control: form.control,
    isSaving: form.formState.isSubmitting,
    submit,
    allowLeaving,
  };
}
