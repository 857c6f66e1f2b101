import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function ReconstructionProgress({ progress, onCancel }) {
  const { t } = useTranslation();
  const title = t('saddleCapture.building.title');
  const indicator = (
    <Stack style={styles.indicator}>
      <Text variant="display" color="accent" isCentered isTabular>
        {t('saddleCapture.building.percent', { percent: Math.floor(progress * 100) })}
      </Text>
      <ProgressBar label={title} fraction={progress} />
    </Stack>
  );
  return (
    <Screen
      title={t('saddleCapture.title')}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
    >
      <EmptyState
        illustration={indicator}
        title={title}
        message={t('saddleCapture.building.message')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ indicator: { width: '100%', maxWidth: 340 } });
