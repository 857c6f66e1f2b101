import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ToolScreen } from '../../components/ToolScreen';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { CaptureControls } from './CaptureControls';

/** The camera with the instruction and controls of the stage in `status`. */
export function CaptureViewfinder({ status }) {
  const { t } = useTranslation();
  const { CaptureView, startDetecting } = useServices().usdzViewer;
  const [hasDetectionFailed, setHasDetectionFailed] = useState(false);
  const { stage, shotCount, isPassComplete } = status;
  const step = stage === 'capturing' && isPassComplete ? 'passComplete' : stage;
  const feedback = status.feedback ?? (hasDetectionFailed ? 'noObject' : null);

  async function handleDetect() {
    setHasDetectionFailed(!(await startDetecting()));
  }

  const canvas = (
    <>
      <CaptureView aria-label={t('saddleCapture.viewfinderLabel')} style={styles.viewfinder} />
      {feedback ? (
        <View style={styles.feedback}>
          <Banner tone="warning" title={t(`saddleCapture.feedback.${feedback}`)} />
        </View>
      ) : null}
    </>
  );

  return (
    <ToolScreen
      title={t('saddleCapture.title')}
      subtitle={t('counts.photoCount', { count: shotCount })}
      canvas={canvas}
      footer={<CaptureControls step={step} shotCount={shotCount} onDetect={handleDetect} />}
    >
      <Stack gap="xs" aria-live="polite">
        <Text role="heading" variant="title">
          {t(`saddleCapture.steps.${step}.title`)}
        </Text>
        <Text color="textSecondary">{t(`saddleCapture.steps.${step}.message`)}</Text>
      </Stack>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
  feedback: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
});
