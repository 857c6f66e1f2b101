import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../theme';
import { cameraColors } from '../../theme/cameraColors';

/** Covers the viewfinder while `status` is 'starting', 'interrupted' or 'failed'. */
export function SessionNotice({ status, onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <ScrollView
      accessibilityLiveRegion="polite"
      style={styles.notice}
      contentContainerStyle={styles.content}
    >
      {status === 'starting' ? (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('camera.session.starting')}
          color={colors.accent}
          size="large"
        />
      ) : (
        <>
          <Icon icon={CameraOff} color="warning" size={32} />
          <Text role="heading" variant="heading" isCentered>
            {t(`camera.session.${status}.title`)}
          </Text>
          <Text color="textSecondary" isCentered style={styles.message}>
            {t(`camera.session.${status}.message`)}
          </Text>
        </>
      )}
      {status === 'failed' ? (
        <Button label={t('common.tryAgain')} variant="tonal" onPress={onRestart} />
      ) : null}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { position: 'absolute', inset: 0, backgroundColor: cameraColors.guideBackground },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  message: { maxWidth: 280 },
}));
