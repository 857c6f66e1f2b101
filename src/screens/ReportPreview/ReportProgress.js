import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';

const RECORDS_FRACTION = 0.1;
const PAGES_FRACTION = 0.8;

function getFraction({ stage, number, total }) {
  if (stage === 'photos') {
    return RECORDS_FRACTION + ((PAGES_FRACTION - RECORDS_FRACTION) * (number - 1)) / total;
  }
  return stage === 'pages' ? PAGES_FRACTION : RECORDS_FRACTION;
}

export function ReportProgress({ progress, onCancel }) {
  const { t } = useTranslation();
  const title = t('reportPreview.progressTitle');
  return (
    <EmptyState
      icon={FileText}
      title={title}
      message={t(`reportPreview.stages.${progress.stage}`, progress)}
    >
      <Stack gap="xl">
        <ProgressBar label={title} fraction={getFraction(progress)} />
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </Stack>
    </EmptyState>
  );
}
