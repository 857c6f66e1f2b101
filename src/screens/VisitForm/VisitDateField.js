import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from './DateField';

/** The visit's date. Adjustments that were done on the day of the visit move with it. */
export function VisitDateField() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();

  const moveAdjustments = (formerDate, newDate) => {
    getValues('adjustments').forEach(({ performedAt }, index) => {
      if (performedAt === formerDate) {
        setValue(`adjustments.${index}.performedAt`, newDate, { shouldDirty: true });
      }
    });
  };

  return (
    <DateField
      name="visitDate"
      label={t('visitForm.date')}
      pattern="EEE d MMM yyyy"
      onDateChange={moveAdjustments}
    />
  );
}
