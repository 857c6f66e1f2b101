import { useMemo } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { getFitTransform, resizeTransform, zoomTransform } from '../../domain/workbench/viewport';

const UNMEASURED_CANVAS_SIZE = { width: 1, height: 1 };

/** Holds the zoom and pan of a `PhotoCanvas` in shared values, which outlive the canvas. */
export function usePhotoViewport({ widthPx, heightPx }) {
  const imageSize = useMemo(() => ({ width: widthPx, height: heightPx }), [widthPx, heightPx]);
  const canvasSize = useSharedValue(UNMEASURED_CANVAS_SIZE);
  const transform = useSharedValue(
    getFitTransform({ canvasSize: UNMEASURED_CANVAS_SIZE, imageSize }),
  );
  const scale = useDerivedValue(() => transform.get().scale);

  return useMemo(() => {
    const applyCanvasSize = size => {
      'worklet';
      const layout = { canvasSize: canvasSize.get(), imageSize };
      transform.set(resizeTransform(layout, transform.get(), size));
      canvasSize.set(size);
    };
    const applyZoom = (factor, focusPoint) => {
      'worklet';
      const layout = { canvasSize: canvasSize.get(), imageSize };
      transform.set(zoomTransform(layout, transform.get(), factor, focusPoint));
    };
    return {
      imageSize,
      canvasSize,
      transform,
      scale,
      resizeCanvas: size => scheduleOnUI(applyCanvasSize, size),
      zoomBy: (factor, focusPoint) => scheduleOnUI(applyZoom, factor, focusPoint),
    };
  }, [canvasSize, imageSize, scale, transform]);
}
