import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { darkColors, spacing, ThemeScope } from '../../theme';
import { ZoomButtons } from '../PhotoCanvas/ZoomButtons';
import { MeshCanvas } from './MeshCanvas';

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
        <ZoomButtons viewport={camera} style={styles.zoomButtons} />
        {children}
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: darkColors.background, overflow: 'hidden' },
  zoomButtons: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
