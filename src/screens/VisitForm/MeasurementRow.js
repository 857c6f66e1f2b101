import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/TextField';
import { METHODS } from '../../domain/validation/enums';
import { spacing } from '../../theme';
import { FieldPair } from './FieldPair';
import { LocationField } from './LocationField';
import { OptionField } from './OptionField';
import { RowCard } from './RowCard';

export function MeasurementRow({ index, horseId, onRemove }) {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext();
  const name = `measurements.${index}`;
  const number = index + 1;
  return (
    <RowCard
      title={t('visitForm.measurementTitle', { number })}
      removeLabel={t('visitForm.removeMeasurement', { number })}
      confirmation={{
        title: t('visitForm.removeMeasurementTitle'),
        message: t('visitForm.removeMeasurementMessage'),
      }}
      hasTypedText={() => getValues([`${name}.valueMm`, `${name}.notes`]).some(Boolean)}
      onRemove={onRemove}
    >
      <LocationField rowName={name} horseId={horseId} />
      <FieldPair>
        <OptionField
          name={`${name}.method`}
          label={t('visitForm.method')}
          values={METHODS}
          labelsKey="methods"
        />
        <FormTextField
          control={control}
          name={`${name}.valueMm`}
          label={t('visitForm.value')}
          unit={t('units.mm')}
          inputMode="decimal"
        />
      </FieldPair>
      <NoteField name={`${name}.notes`} />
    </RowCard>
  );
}

/** Most rows have no note, so an empty one is a button until it is asked for. */
function NoteField({ name }) {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext();
  const [hadText] = useState(() => getValues(name) !== '');
  const [isRequested, setIsRequested] = useState(false);
  return hadText || isRequested ? (
    <FormTextField
      control={control}
      name={name}
      label={t('visitForm.measurementNote')}
      autoFocus={isRequested}
      multiline
    />
  ) : (
    <Button
      icon={MessageSquarePlus}
      label={t('visitForm.addNote')}
      variant="quiet"
      isSmall
      onPress={() => setIsRequested(true)}
      style={styles.addNote}
    />
  );
}

const styles = StyleSheet.create({
  addNote: { alignSelf: 'flex-start', marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
});
