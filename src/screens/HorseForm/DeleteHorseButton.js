import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../components/DeleteButton';
import { useDeleteHorse, useHorseDeleteImpact } from '../../data/hooks/horses';

export function DeleteHorseButton({ horse, onDeleted }) {
  const { t } = useTranslation();
  const impact = useHorseDeleteImpact(horse.id).data;
  const deleteHorse = useDeleteHorse();
  return (
    <DeleteButton
      label={t('horseForm.delete')}
      title={t('horseForm.deleteTitle', { name: horse.name })}
      impact={impact}
      areReportsDeleted
      onDelete={() => deleteHorse.mutateAsync(horse.id)}
      onDeleted={onDeleted}
    />
  );
}
