import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { FormTextField } from '../../components/TextField';
import { ADJUSTMENT_KINDS } from '../../domain/validation/enums';
import { createAdjustmentRow } from '../../domain/visitFormValues';
import { DateField } from './DateField';
import { FieldPair } from './FieldPair';
import { OptionField } from './OptionField';
import { RowCard } from './RowCard';

export function AdjustmentRows() {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'adjustments' });
  const addRow = () => append(createAdjustmentRow(getValues('visitDate')), { shouldFocus: false });
  return (
    <Section title={t('visit.adjustments')}>
      {fields.map((field, index) => (
        <AdjustmentRow key={field.id} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        icon={Plus}
        label={t('visitForm.addAdjustment')}
        variant="tonal"
        isSmall
        onPress={addRow}
      />
    </Section>
  );
}

function AdjustmentRow({ index, onRemove }) {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext();
  const name = `adjustments.${index}`;
  const number = index + 1;
  return (
    <RowCard
      title={t('visitForm.adjustmentTitle', { number })}
      removeLabel={t('visitForm.removeAdjustment', { number })}
      confirmation={{
        title: t('visitForm.removeAdjustmentTitle'),
        message: t('visitForm.removeAdjustmentMessage'),
      }}
      hasTypedText={() => getValues(`${name}.description`) !== ''}
      onRemove={onRemove}
    >
      <FieldPair>
        <OptionField
          name={`${name}.kind`}
          label={t('visitForm.kind')}
          values={ADJUSTMENT_KINDS}
          labelsKey="adjustmentKinds"
        />
        <DateField
          name={`${name}.performedAt`}
          label={t('visitForm.performedAt')}
          pattern="d MMM yy"
        />
      </FieldPair>
      <FormTextField
        control={control}
        name={`${name}.description`}
        label={t('visitForm.description')}
        multiline
      />
    </RowCard>
  );
}
