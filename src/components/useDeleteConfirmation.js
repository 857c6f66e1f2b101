import { useTranslation } from 'react-i18next';
import { useConfirmation } from './ConfirmProvider';
import { useToast } from './ToastProvider';

const COUNT_NAMES = ['visitCount', 'photoCount', 'tracingCount', 'comparisonCount'];

function describeImpact(t, impact, areReportsDeleted) {
  const countNames = areReportsDeleted ? [...COUNT_NAMES, 'reportCount'] : COUNT_NAMES;
  const counts = countNames
    .filter(countName => impact[countName] > 0)
    .map(countName => t(`counts.${countName}`, { count: impact[countName] }));
  const hasChangedReports = !areReportsDeleted && impact.reportCount > 0;
  return [
    counts.length > 0 && t('deletion.alsoDeletes', { counts: counts.join(', ') }),
    hasChangedReports && t('deletion.changesReports', { count: impact.reportCount }),
    t('deletion.permanent'),
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * Returns `confirmDelete({title, impact, areReportsDeleted, onDelete})`. It lists the counts in
 * `impact`, awaits `onDelete` if the fitter confirms, and resolves to true once that succeeded.
 */
export function useDeleteConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();
  return async function confirmDelete({ title, impact = {}, areReportsDeleted, onDelete }) {
    const isConfirmed = await requestConfirmation({
      title,
      message: describeImpact(t, impact, areReportsDeleted),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await onDelete();
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
