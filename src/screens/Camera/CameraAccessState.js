import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../services';
import { useLibraryImport } from './useLibraryImport';

/** The buttons of each access status. The first is the main action. */
const ACTION_NAMES = {
  unasked: ['request', 'library'],
  denied: ['request', 'settings', 'library'],
  blocked: ['settings', 'library'],
  unavailable: ['library'],
};

/** Explains why the camera is not running, and always offers the photo library. */
export function CameraAccessState({ target, header, access }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { showError } = useToast();
  const library = useLibraryImport(target);
  const { status } = access;
  if (status === 'loading') {
    return (
      <Screen {...header}>
        <LoadingState />
      </Screen>
    );
  }

  const actions = {
    request: {
      label: t(`camera.access.${status}.request`),
      isBusy: access.isRequesting,
      onPress: access.requestPermission,
    },
    settings: {
      label: t('camera.openSettings'),
      onPress: () => camera.openSettings().catch(showError),
    },
    library: {
      label: t('camera.library'),
      icon: Images,
      isBusy: library.isImporting,
      onPress: library.importPhoto,
    },
  };
  return (
    <Screen {...header}>
      <EmptyState
        icon={status === 'unasked' ? Camera : CameraOff}
        tone={status === 'unasked' ? 'accent' : 'warning'}
        title={t(`camera.access.${status}.title`)}
        message={t(`camera.access.${status}.message`)}
      >
        <ErrorBanner error={library.error} />
        {ACTION_NAMES[status].map((name, index) => (
          <Button key={name} variant={index === 0 ? 'primary' : 'secondary'} {...actions[name]} />
        ))}
      </EmptyState>
    </Screen>
  );
}
