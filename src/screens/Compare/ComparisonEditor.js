import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Columns, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { useRecordForm } from '../../components/useRecordForm';
import { useSaveComparison } from '../../data/hooks/comparisons';
import { createId } from '../../domain/createId';
import { compareTracings, getLocationKey } from '../../domain/geometry';
import { COMPARISON_MODES } from '../../domain/validation/enums';
import { notesSchema } from '../../domain/validation/fieldSchemas';
import { formatLocation, joinDetails } from '../../i18n/format';
import { MethodsBanner, VisualOnlyBanner } from './ComparisonBanners';
import { ComparisonCard } from './ComparisonCard';
import { ComparisonTables } from './ComparisonTables';
import { DeleteComparisonButton } from './DeleteComparisonButton';
import { TracingPicker } from './TracingPicker';

const observationSchema = z.object({ observation: notesSchema });

/** Shows a comparison and saves it: `savedComparison` again or, without one, a new record. */
export function ComparisonEditor({ horse, horseTracings, savedComparison, initialTracingIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const saveComparison = useSaveComparison();
  const [comparisonId] = useState(() => savedComparison?.id ?? createId());
  const [tracingIds, setTracingIds] = useState(initialTracingIds);
  const [mode, setMode] = useState(savedComparison?.mode ?? 'overlay');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const tracings = useMemo(
    () => tracingIds.flatMap(id => horseTracings.filter(tracing => tracing.id === id)),
    [tracingIds, horseTracings],
  );
  const comparison = useMemo(() => compareTracings(tracings), [tracings]);

  const { control, isSaving, submit, allowLeaving } = useRecordForm({
    schema: observationSchema,
    defaultValues: { observation: savedComparison?.observation ?? '' },
    onSave: ({ observation }) =>
      saveComparison.mutateAsync({
        id: comparisonId,
        horseId: horse.id,
        tracingIds,
        mode,
        observation,
      }),
    onSaved: () => {
      showSuccess(t('compare.saved'));
      navigation.goBack();
    },
  });

  // A saved comparison and its observation are about one location, so another opens separately.
  const selectTracings = selectedIds => {
    const baseline = horseTracings.find(({ id }) => id === selectedIds[0]);
    if (savedComparison && getLocationKey(baseline) !== getLocationKey(tracings[0])) {
      navigation.push('Compare', { horseId: horse.id, tracingIds: selectedIds });
    } else {
      setTracingIds(selectedIds);
    }
  };

  const leaveDeletedComparison = () => {
    allowLeaving();
    navigation.goBack();
  };

  return (
    <Screen
      isWide
      title={t('compare.title')}
      subtitle={joinDetails([horse.name, formatLocation(tracings[0])])}
      actions={
        <IconButton
          icon={ListChecks}
          label={t('compare.chooseTracings')}
          onPress={() => setIsPickerOpen(true)}
        />
      }
      footer={<Button label={t('compare.save')} isBusy={isSaving} onPress={submit} />}
    >
      <Columns>
        <Stack gap="md">
          <SegmentedControl
            label={t('compare.mode')}
            options={COMPARISON_MODES.map(value => ({ value, label: t(`compare.modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          <ComparisonCard tracings={tracings} comparison={comparison} mode={mode} />
        </Stack>
        <Stack gap="md">
          {savedComparison?.isTracingEdited ? (
            <Banner tone="warning" title={t('geometry.editedSinceSaved')} />
          ) : null}
          {comparison.visualOnly ? (
            <VisualOnlyBanner tracings={tracings} reasons={comparison.reasons} />
          ) : (
            <ComparisonTables tracings={tracings} pairs={comparison.pairs} />
          )}
          <MethodsBanner tracings={tracings} />
          <FormTextField
            control={control}
            name="observation"
            label={t('compare.observation')}
            placeholder={t('compare.observationPlaceholder')}
            multiline
          />
          <Text variant="caption" color="textSecondary">
            {t('geometry.accuracyNote')}
          </Text>
          {savedComparison ? (
            <DeleteComparisonButton
              comparisonId={comparisonId}
              onDeleted={leaveDeletedComparison}
            />
          ) : null}
        </Stack>
      </Columns>
      {isPickerOpen ? (
        <TracingPicker
          horseTracings={horseTracings}
          initialTracings={tracings}
          onSelect={selectTracings}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
