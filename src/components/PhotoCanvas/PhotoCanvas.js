import { Canvas } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PhotoLayer } from './PhotoLayer';
import { useCanvasGesture } from './useCanvasGesture';

/**
 * A zoomable photo that fills its parent. `children` are Skia nodes in image px, and `overlay` holds
 * Skia nodes in screen pt; React context reaches neither. See `useCanvasGesture` for
 * `pointerHandlers`.
 */
export function PhotoCanvas({
  image,
  viewport,
  pointerHandlers = {},
  accessibilityLabel,
  overlay,
  children,
}) {
  const gesture = useCanvasGesture(viewport, pointerHandlers);
  const handleLayout = event => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen, or one squeezed by the keyboard, has no area to fit the photo to.
    if (width > 0 && height > 0) {
      viewport.resizeCanvas({ width, height });
    }
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.filling}
      >
        <Canvas style={styles.filling}>
          <PhotoLayer image={image} imageSize={viewport.imageSize} transform={viewport.transform}>
            {children}
          </PhotoLayer>
          {overlay}
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
