import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { darkColors, spacing, ThemeScope } from '../../theme';
import { IconButton } from '../IconButton';
import { MeshCanvas } from './MeshCanvas';

const ZOOM_STEP = 1.5;
/** The drag distance, in points, that each screen reader action stands for. */
const ROTATION_STEPS = { turnLeft: -80, turnRight: 80 };

/**
 * An orbitable view of `mesh` (from `createMesh`) through `camera` (from `useOrbitCamera`), with
 * `children` drawn over it. Optional: `explode` (a shared value in 0..1), `selectedPartId`,
 * `translucentPartIds` and `onPartPress(id)`, whose id is null when the tap hits no selectable part.
 */
export function MeshViewer({ camera, accessibilityLabel, style, children, ...canvasProps }) {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState(null);

  // A screen that is covered by another can report an empty layout.
  const measureViewport = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) {
      setViewport({ width: layout.width, height: layout.height });
    }
  };

  return (
    <ThemeScope scheme="dark">
      <View style={[styles.viewer, style]}>
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          accessibilityActions={Object.keys(ROTATION_STEPS).map(name => ({
            name,
            label: t(`meshViewer.${name}`),
          }))}
          onAccessibilityAction={event =>
            camera.rotateBy(ROTATION_STEPS[event.nativeEvent.actionName])
          }
          onLayout={measureViewport}
          style={StyleSheet.absoluteFill}
        >
          {viewport ? (
            <MeshCanvas orbit={camera.orbit} viewport={viewport} {...canvasProps} />
          ) : null}
        </View>
        <View style={styles.zoomButtons}>
          <IconButton
            icon={Plus}
            label={t('meshViewer.zoomIn')}
            onPress={() => camera.zoomBy(ZOOM_STEP)}
          />
          <IconButton
            icon={Minus}
            label={t('meshViewer.zoomOut')}
            onPress={() => camera.zoomBy(1 / ZOOM_STEP)}
          />
        </View>
        {children}
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: darkColors.background, overflow: 'hidden' },
  zoomButtons: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.lg,
    gap: spacing.sm,
  },
});
