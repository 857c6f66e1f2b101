import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Columns, Stack } from '../../components/Stack';
import { FormTextField } from '../../components/TextField';
import { getErrorMessage } from '../../i18n';
import { AdjustmentRows } from './AdjustmentRows';
import { MeasurementRows } from './MeasurementRows';
import { PreviousVisitPanel } from './PreviousVisitPanel';
import { RestoredDraftBanner } from './RestoredDraftBanner';
import { SaddleFields } from './SaddleFields';
import { useVisitForm } from './useVisitForm';
import { VisitDateField } from './VisitDateField';

export function VisitEditor({ timeline, onDraftDiscarded, ...sources }) {
  const { t } = useTranslation();
  const { horse, draft } = sources;
  const { form, mode, isSaving, submit, discardDraft, draftError } = useVisitForm(sources);

  const startAgain = async () => {
    await discardDraft();
    onDraftDiscarded();
  };

  const footer = (
    <>
      {draftError ? (
        <Banner
          tone="warning"
          title={t('visitForm.draftFailed')}
          message={getErrorMessage(draftError)}
        />
      ) : null}
      <Button label={t('visitForm.save')} isBusy={isSaving} onPress={submit} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen isWide title={t(`visitForm.titles.${mode}`)} subtitle={horse.name} footer={footer}>
        {draft ? <RestoredDraftBanner draft={draft} onStartAgain={startAgain} /> : null}
        <Columns gap="xl">
          <Stack gap="lg">
            {mode === 'followUp' ? <PreviousVisitPanel timeline={timeline} /> : null}
            <VisitDateField />
            <Section title={t('visit.saddle')}>
              <SaddleFields horseId={horse.id} />
            </Section>
          </Stack>
          <Stack gap="lg">
            <MeasurementRows horseId={horse.id} />
            <AdjustmentRows />
            <FormTextField
              control={form.control}
              name="notes"
              label={t('common.notes')}
              hint={t('visitForm.notesHint')}
              multiline
            />
          </Stack>
        </Columns>
      </Screen>
    </FormProvider>
  );
}
