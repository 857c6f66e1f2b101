import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { getErrorMessage } from '../../i18n';
import { useServices } from '../../services';

export function CaptureFailure({ error, onRetry }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  return (
    <Screen title={t('saddleCapture.title')}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('saddleCapture.failedTitle')}
        message={getErrorMessage(error)}
      >
        {error.code === 'captureCameraDenied' ? (
          <Button label={t('saddleCapture.openSettings')} onPress={() => camera.openSettings()} />
        ) : null}
        <Button label={t('common.tryAgain')} variant="secondary" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
