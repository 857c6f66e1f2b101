import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { PendingScreen, Screen } from '../components/Screen';
import { FormTextField } from '../components/TextField';
import { useRecordForm } from '../components/useRecordForm';
import { useClient, useSaveClient } from '../data/hooks/clients';
import { createId } from '../domain/createId';
import { clientFormSchema } from '../domain/validation/formSchemas';
import { DeleteClientButton } from './ClientForm/DeleteClientButton';

const NEW_CLIENT = { name: '', contactNotes: '', notes: '' };

export function ClientFormScreen({ route, navigation }) {
  const { clientId } = route.params;
  const clientQuery = useClient(clientId);
  if (clientId && !clientQuery.data) {
    return <PendingScreen queries={[clientQuery]} />;
  }
  return <ClientForm client={clientQuery.data ?? NEW_CLIENT} navigation={navigation} />;
}

function ClientForm({ client, navigation }) {
  const { t } = useTranslation();
  const isNew = client.id === undefined;
  const [clientId] = useState(() => client.id ?? createId());
  const saveClient = useSaveClient();
  const { control, isSaving, submit, allowLeaving } = useRecordForm({
    schema: clientFormSchema,
    defaultValues: { name: client.name, contactNotes: client.contactNotes, notes: client.notes },
    onSave: values => saveClient.mutateAsync({ ...values, id: clientId }),
    onSaved: () => (isNew ? navigation.replace('ClientDetail', { clientId }) : navigation.goBack()),
  });

  const leaveDeletedClient = () => {
    allowLeaving();
    // Removes this form and the deleted client's own screen below it.
    navigation.pop(2);
  };

  return (
    <Screen
      title={t(isNew ? 'clientForm.newTitle' : 'clientForm.editTitle')}
      footer={<Button label={t('clientForm.save')} isBusy={isSaving} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('clientForm.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNew}
      />
      <FormTextField
        control={control}
        name="contactNotes"
        label={t('clientForm.contactNotes')}
        placeholder={t('clientForm.contactPlaceholder')}
        multiline
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('common.notes')}
        hint={t('horseForm.notesHint')}
        multiline
      />
      {isNew ? null : <DeleteClientButton client={client} onDeleted={leaveDeletedClient} />}
    </Screen>
  );
}
