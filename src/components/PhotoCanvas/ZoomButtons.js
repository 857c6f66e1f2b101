import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { ButtonCluster } from './ButtonCluster';

const ZOOM_STEP = 2;

/** Zooms about `focusPoint` (image px), or about the canvas's centre if that is null. */
export function ZoomButtons({ viewport, focusPoint = null, style }) {
  const { t } = useTranslation();
  return (
    <ButtonCluster style={style}>
      <IconButton
        isPlain
        icon={ZoomOut}
        label={t('photoCanvas.zoomOut')}
        onPress={() => viewport.zoomBy(1 / ZOOM_STEP, focusPoint)}
      />
      <IconButton
        isPlain
        icon={ZoomIn}
        label={t('photoCanvas.zoomIn')}
        onPress={() => viewport.zoomBy(ZOOM_STEP, focusPoint)}
      />
    </ButtonCluster>
  );
}
