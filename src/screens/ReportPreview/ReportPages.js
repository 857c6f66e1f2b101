import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../services';
import { createThemedStyles } from '../../theme';

const ZOOM_LEVELS = [1, 1.5, 2, 3, 4];

/** Shows the pages of `file`. The zoom buttons do what pinching does, with one finger. */
export function ReportPages({ file }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useServices().pdf;
  const [pageNumber, setPageNumber] = useState(1);
  const [zoomIndex, setZoomIndex] = useState(0);
  const [viewerError, setViewerError] = useState(null);
  const { path, fileName, pageCount } = file;
  return (
    <Stack style={styles.container}>
      {viewerError ? <Banner tone="danger" message={t('reportPreview.viewerFailed')} /> : null}
      <View role="document" aria-label={fileName} style={styles.frame}>
        <PdfView
          path={path}
          zoom={ZOOM_LEVELS[zoomIndex]}
          maxZoom={Math.max(...ZOOM_LEVELS)}
          onPageChange={setPageNumber}
          onError={setViewerError}
          style={styles.viewer}
        />
        <Row gap="xs" style={styles.toolbar}>
          <IconButton
            isPlain
            icon={ZoomOut}
            label={t('reportPreview.zoomOut')}
            isDisabled={zoomIndex === 0}
            onPress={() => setZoomIndex(zoomIndex - 1)}
          />
          <Text
            variant="captionStrong"
            isCentered
            isTabular
            aria-live="polite"
            style={styles.pageLabel}
          >
            {t('reportDocument.pageNumber', { number: pageNumber, total: pageCount })}
          </Text>
          <IconButton
            isPlain
            icon={ZoomIn}
            label={t('reportPreview.zoomIn')}
            isDisabled={zoomIndex === ZOOM_LEVELS.length - 1}
            onPress={() => setZoomIndex(zoomIndex + 1)}
          />
        </Row>
      </View>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  container: { flex: 1 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  viewer: { flex: 1, backgroundColor: colors.fill },
  toolbar: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
  pageLabel: { flex: 1 },
}));
