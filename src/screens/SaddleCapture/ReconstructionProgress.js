import Box from 'lucide-react-native/icons/box';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

export function ReconstructionProgress({ progress, onCancel }) {
  const { t } = useTranslation();
  const title = t('saddleCapture.building.title');
  return (
    <Screen
      title={t('saddleCapture.title')}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
    >
      <EmptyState icon={Box} title={title} message={t('saddleCapture.building.message')}>
        <Text variant="display" isCentered isTabular>
          {t('saddleCapture.building.percent', { percent: Math.floor(progress * 100) })}
        </Text>
        <ProgressBar label={title} fraction={progress} />
      </EmptyState>
    </Screen>
  );
}
