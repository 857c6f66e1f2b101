import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { PendingScreen, Screen } from '../components/Screen';
import { Columns } from '../components/Stack';
import { FormTextField } from '../components/TextField';
import { useRecordForm } from '../components/useRecordForm';
import { useHorse, useSaveHorse } from '../data/hooks/horses';
import { createId } from '../domain/createId';
import { horseFormSchema } from '../domain/validation/formSchemas';
import { formatNumberInput } from '../domain/validation/parseNumber';
import { ClientField } from './HorseForm/ClientField';
import { DeleteHorseButton } from './HorseForm/DeleteHorseButton';

const NEW_HORSE = { name: '', breed: '', ageYears: null, colour: '', notes: '' };

export function HorseFormScreen({ route, navigation }) {
  const { horseId, clientId = null } = route.params;
  const horseQuery = useHorse(horseId);
  if (horseId && !horseQuery.data) {
    return <PendingScreen queries={[horseQuery]} />;
  }
  return (
    <HorseForm horse={horseQuery.data ?? { ...NEW_HORSE, clientId }} navigation={navigation} />
  );
}

function HorseForm({ horse, navigation }) {
  const { t } = useTranslation();
  const isNew = horse.id === undefined;
  const [horseId] = useState(() => horse.id ?? createId());
  const saveHorse = useSaveHorse();
  const { name, clientId, breed, ageYears, colour, notes } = horse;
  const { control, isSaving, submit, allowLeaving } = useRecordForm({
    schema: horseFormSchema,
    defaultValues: { name, clientId, breed, ageYears: formatNumberInput(ageYears), colour, notes },
    onSave: values => saveHorse.mutateAsync({ ...values, id: horseId }),
    onSaved: () => (isNew ? navigation.replace('HorseDetail', { horseId }) : navigation.goBack()),
  });

  const leaveDeletedHorse = () => {
    allowLeaving();
    // The horse can be in the stack twice, if it was opened again through its client.
    const { routes } = navigation.getState();
    const firstIndex = routes.findIndex(({ params }) => params?.horseId === horseId);
    navigation.pop(routes.length - firstIndex);
  };

  return (
    <Screen
      title={t(isNew ? 'horseForm.newTitle' : 'horseForm.editTitle')}
      footer={<Button label={t('horseForm.save')} isBusy={isSaving} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('horseForm.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNew}
      />
      <ClientField control={control} />
      <FormTextField
        control={control}
        name="breed"
        label={t('horseForm.breed')}
        autoCapitalize="words"
      />
      <Columns>
        <FormTextField
          control={control}
          name="ageYears"
          label={t('horseForm.age')}
          unit={t('horseForm.years')}
          inputMode="numeric"
        />
        <FormTextField control={control} name="colour" label={t('horseForm.colour')} />
      </Columns>
      <FormTextField
        control={control}
        name="notes"
        label={t('common.notes')}
        hint={t('horseForm.notesHint')}
        multiline
      />
      {isNew ? null : <DeleteHorseButton horse={horse} onDeleted={leaveDeletedHorse} />}
    </Screen>
  );
}
