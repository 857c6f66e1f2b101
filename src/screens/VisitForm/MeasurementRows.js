import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { createNextMeasurementRow } from '../../domain/visitFormValues';
import { MeasurementRow } from './MeasurementRow';

export function MeasurementRows({ horseId }) {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'measurements' });
  const addRow = () =>
    append(createNextMeasurementRow(getValues('measurements')), { shouldFocus: false });
  return (
    <Section title={t('visit.measurements')}>
      {fields.map((field, index) => (
        <MeasurementRow
          key={field.id}
          index={index}
          horseId={horseId}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        icon={Plus}
        label={t('visitForm.addMeasurement')}
        variant="tonal"
        isSmall
        onPress={addRow}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('visitForm.measurementsHint')}
      </Text>
    </Section>
  );
}
