import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocationLabels } from '../data/hooks/visits';
import { getLocationKey } from '../domain/geometry';
import { locationFormSchema } from '../domain/validation/formSchemas';
import { listLocationChoices } from '../domain/workbench/sites';
import { formatLocation } from '../i18n/format';
import { Button } from './Button';
import { CardList } from './Card';
import { ChoiceRow } from './ChoiceRow';
import { Sheet } from './Sheet';
import { FormTextField } from './TextField';

/** One tap picks a named location or an earlier label. A new label is typed below them. */
export function LocationSheet({ horseId, site, onChange, onClose }) {
  const { t } = useTranslation();
  const earlierLabels = useLocationLabels(horseId).data ?? [];
  const labels = [site.locationLabel, ...earlierLabels, t('workbench.location.topline')];
  return (
    <Sheet title={t('workbench.location.title')} onClose={onClose}>
      <CardList>
        {listLocationChoices(labels).map(choice => (
          <ChoiceRow
            key={getLocationKey(choice)}
            role="radio"
            title={formatLocation(choice)}
            isChecked={getLocationKey(choice) === getLocationKey(site)}
            onChange={() => onChange(choice)}
          />
        ))}
      </CardList>
      <NewLabelForm onSubmit={onChange} />
    </Sheet>
  );
}

function NewLabelForm({ onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues: { location: 'other', locationLabel: '' },
  });
  const submit = handleSubmit(site => onSubmit(site));
  return (
    <>
      <FormTextField
        control={control}
        name="locationLabel"
        label={t('workbench.location.label')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button isSmall variant="tonal" label={t('workbench.location.confirm')} onPress={submit} />
    </>
  );
}
