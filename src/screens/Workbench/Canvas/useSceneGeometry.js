import { useDerivedValue } from 'react-native-reanimated';
import { buildPolylinePath } from '../../../components/PhotoCanvas/buildPolylinePath';
import { displaceSpan } from '../../../domain/workbench/controlPoints';

function useHandlePosition(scene, field) {
  return useDerivedValue(() => {
    const { document, handle, position } = scene.get();
    return handle?.field === field ? position : document[field];
  });
}

/**
 * Splits the scene into shared values. A derived value notifies only when its result is another
 * object, so a drag frame rebuilds the dragged span and leaves the rest of the contour alone.
 */
export function useSceneGeometry(scene, stroke) {
  const points = useDerivedValue(() => scene.get().document.points);
  const span = useDerivedValue(() => scene.get().handle?.span ?? null);
  const finishedStroke = useDerivedValue(() => scene.get().finishedStroke);
  const fixedPath = useDerivedValue(() => {
    const allPoints = points.get();
    const dragSpan = span.get();
    return dragSpan === null
      ? buildPolylinePath(allPoints)
      : buildPolylinePath(
          allPoints.slice(0, dragSpan.startIndex + 1),
          allPoints.slice(dragSpan.endIndex),
        );
  });
  const spanPath = useDerivedValue(() => {
    const { document, handle, position } = scene.get();
    return buildPolylinePath(
      handle?.span ? displaceSpan(document.points, handle.span, position) : [],
    );
  });
  return {
    points,
    span,
    fixedPath,
    spanPath,
    strokePath: useDerivedValue(() => buildPolylinePath(stroke.get(), finishedStroke.get())),
    selectedPoint: useDerivedValue(() => scene.get().position),
    focusPoint: useDerivedValue(
      () => stroke.get()[stroke.get().length - 1] ?? scene.get().position,
    ),
    scalePx1: useHandlePosition(scene, 'scalePx1'),
    scalePx2: useHandlePosition(scene, 'scalePx2'),
    alignOrigin: useHandlePosition(scene, 'alignOrigin'),
    axisPx1: useHandlePosition(scene, 'axisPx1'),
    axisPx2: useHandlePosition(scene, 'axisPx2'),
  };
}
