import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../components/DeleteButton';
import { useComparisonDeleteImpact, useDeleteComparison } from '../../data/hooks/comparisons';

export function DeleteComparisonButton({ comparisonId, onDeleted }) {
  const { t } = useTranslation();
  const impact = useComparisonDeleteImpact(comparisonId).data;
  const deleteComparison = useDeleteComparison();
  return (
    <DeleteButton
      label={t('compare.delete')}
      title={t('compare.deleteTitle')}
      impact={impact}
      onDelete={() => deleteComparison.mutateAsync(comparisonId)}
      onDeleted={onDeleted}
    />
  );
}
