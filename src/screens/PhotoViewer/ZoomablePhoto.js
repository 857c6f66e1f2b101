import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { PhotoCanvas } from '../../components/PhotoCanvas/PhotoCanvas';
import { usePhotoViewport } from '../../components/PhotoCanvas/usePhotoViewport';
import { ZoomButtons } from '../../components/PhotoCanvas/ZoomButtons';
import { LoadingState } from '../../components/QueryState';
import { getErrorMessage } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { spacing } from '../../theme';

/** Shows `image`, or the `error` that it could not be loaded with. */
export function ZoomablePhoto({ photo, image, error }) {
  const { t } = useTranslation();
  const viewport = usePhotoViewport(photo);
  const bottom = useSafeAreaInsets().bottom + spacing.sm;
  if (error) {
    return (
      <EmptyState
        icon={ImageOff}
        tone="neutral"
        title={t('photoViewer.unavailable')}
        message={getErrorMessage(error)}
      />
    );
  }
  if (!image) {
    return <LoadingState />;
  }
  const label = t('photoViewer.canvasLabel', {
    horseName: photo.horseName,
    date: formatDate(photo.visitDate),
  });
  return (
    <>
      <PhotoCanvas image={image} viewport={viewport} accessibilityLabel={label} />
      <ZoomButtons viewport={viewport} style={[styles.zoomButtons, { bottom }]} />
    </>
  );
}

const styles = StyleSheet.create({
  zoomButtons: { position: 'absolute', right: spacing.lg },
});
