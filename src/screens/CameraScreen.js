import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../components/Screen';
import { usePreference } from '../data/hooks/settings';
import { useVisit } from '../data/hooks/visits';
import { formatDate, formatLocation, joinDetails } from '../i18n/format';
import { ThemeScope } from '../theme';
import { CameraAccessState } from './Camera/CameraAccessState';
import { GuidedCamera } from './Camera/GuidedCamera';
import { useCameraAccess } from './Camera/useCameraAccess';
import { GUIDES_PREFERENCE_KEY } from './Camera/useGuides';

/** Takes a photo for the visit `visitId` and, if given, its measurement `measurementId`. */
export function CameraScreen({ route }) {
  return (
    <ThemeScope scheme="dark">
      <CameraContent visitId={route.params.visitId} measurementId={route.params.measurementId} />
    </ThemeScope>
  );
}

function CameraContent({ visitId, measurementId }) {
  const { t } = useTranslation();
  const visitQuery = useVisit(visitId);
  const guidesQuery = usePreference(GUIDES_PREFERENCE_KEY);
  const access = useCameraAccess();
  const visit = visitQuery.data;
  if (!visit || guidesQuery.isLoading) {
    return <PendingScreen queries={[visitQuery, guidesQuery]} title={t('camera.title')} />;
  }

  const measurement = visit.measurements.find(({ id }) => id === measurementId);
  const target = { visitId, measurementId };
  const header = {
    title: measurement ? formatLocation(measurement) : t('camera.title'),
    subtitle: joinDetails([visit.horseName, formatDate(visit.visitDate)]),
  };
  return access.status === 'ready' ? (
    <GuidedCamera
      target={target}
      header={header}
      device={access.device}
      savedGuides={guidesQuery.data}
    />
  ) : (
    <CameraAccessState target={target} header={header} access={access} />
  );
}
