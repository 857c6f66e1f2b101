import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { PendingScreen, Screen } from '../components/Screen';
import { FormTextField } from '../components/TextField';
import { useRecordForm } from '../components/useRecordForm';
import { useFitterProfile, useSaveFitterProfile } from '../data/hooks/settings';
import { fitterProfileFormSchema } from '../domain/validation/formSchemas';

const EMPTY_PROFILE = { name: '', qualifications: '', contactDetails: '' };

export function LetterheadScreen({ navigation }) {
  const profileQuery = useFitterProfile();
  if (profileQuery.data === undefined) {
    return <PendingScreen queries={[profileQuery]} />;
  }
  return <LetterheadForm profile={profileQuery.data ?? EMPTY_PROFILE} navigation={navigation} />;
}

function LetterheadForm({ profile, navigation }) {
  const { t } = useTranslation();
  const saveProfile = useSaveFitterProfile();
  const { control, isSaving, submit } = useRecordForm({
    schema: fitterProfileFormSchema,
    defaultValues: profile,
    onSave: saveProfile.mutateAsync,
    onSaved: () => navigation.goBack(),
  });
  return (
    <Screen
      title={t('settings.letterhead')}
      footer={<Button label={t('settings.save')} isBusy={isSaving} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('settings.name')}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="qualifications" label={t('settings.qualifications')} />
      <FormTextField
        control={control}
        name="contactDetails"
        label={t('settings.contactDetails')}
        hint={t('settings.contactHint')}
        multiline
      />
    </Screen>
  );
}
