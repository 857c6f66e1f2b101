import { useImage } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '../../components/Banner';
import { PhotoCanvas } from '../../components/PhotoCanvas/PhotoCanvas';
import { usePhotoViewport } from '../../components/PhotoCanvas/usePhotoViewport';
import { ZoomButtons } from '../../components/PhotoCanvas/ZoomButtons';
import { LoadingState } from '../../components/QueryState';
import { AppError } from '../../domain/AppError';
import { createThemedStyles } from '../../theme';

/** Covers the viewfinder with the capture at `uri`, which zooms so that its focus can be judged. */
export function CaptureReview({ uri }) {
  const styles = useStyles();
  const [error, setError] = useState(null);
  const image = useImage(uri, cause => setError(new AppError('photoUndecodable', {}, cause)));
  return (
    <View style={styles.review}>
      {image ? <ZoomablePhoto image={image} /> : null}
      {image || error ? null : <LoadingState />}
      <ErrorBanner error={error} />
    </View>
  );
}

function ZoomablePhoto({ image }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewport = usePhotoViewport({ widthPx: image.width(), heightPx: image.height() });
  return (
    <>
      <PhotoCanvas
        image={image}
        viewport={viewport}
        accessibilityLabel={t('camera.review.photo')}
      />
      <ZoomButtons viewport={viewport} style={styles.zoomButtons} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  review: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  zoomButtons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
}));
