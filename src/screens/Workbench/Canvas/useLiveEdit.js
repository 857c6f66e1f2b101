import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findTouchedHandle } from '../../../domain/workbench/handles';
import { getHandlePosition } from '../../../domain/workbench/tracingDocument';
import { clampToImage } from '../../../domain/workbench/viewport';

function createScene(document, handle) {
  'worklet';
  const position = handle === null ? null : getHandlePosition(document, handle);
  return { document, handle, position, finishedStroke: [] };
}

/**
 * Runs a gesture on the UI thread and dispatches one action when it ends. The canvas draws from the
 * shared `scene`, in which the selected `handle` is at `position`, and the shared `stroke`. A
 * finished gesture stays in `scene` until React commits it, so nothing flickers.
 */
export function useLiveEdit(state, dispatch) {
  const { history, selectedHandle, tool, imageSize } = state;
  const scene = useSharedValue(createScene(history.present, selectedHandle));
  const stroke = useSharedValue([]);
  const grab = useSharedValue(null);

  useEffect(() => {
    scene.set(createScene(state.history.present, state.selectedHandle));
  }, [scene, state]);

  const strokeHandlers = {
    onStart: point => {
      'worklet';
      stroke.set([point]);
      return true;
    },
    onMove: point => {
      'worklet';
      stroke.set(points => [...points, point]);
    },
    onEnd: (_, scale) => {
      'worklet';
      const finishedStroke = stroke.get();
      scene.set({ ...scene.get(), finishedStroke });
      stroke.set([]);
      scheduleOnRN(dispatch, { type: 'finishStroke', stroke: finishedStroke, scale });
    },
    onCancel: () => {
      'worklet';
      stroke.set([]);
    },
  };

  /** The handle moves by as much as the finger has, so it never jumps under the finger. */
  const dragHandleTo = point => {
    'worklet';
    const { handle, startPosition, startPoint } = grab.get();
    const position = {
      x: startPosition.x + (point.x - startPoint.x),
      y: startPosition.y + (point.y - startPoint.y),
    };
    scene.set({ ...scene.get(), handle, position: clampToImage(position, imageSize) });
  };

  const handleHandlers = {
    onStart: (point, scale) => {
      'worklet';
      const { document } = scene.get();
      const handle = findTouchedHandle(document, tool, point, scale);
      if (handle === null) {
        return false;
      }
      const startPosition = getHandlePosition(document, handle) ?? point;
      grab.set({ handle, startPosition, startPoint: point });
      dragHandleTo(point);
      return true;
    },
    onMove: dragHandleTo,
    onEnd: point => {
      'worklet';
      dragHandleTo(point);
      const { handle, position } = scene.get();
      scheduleOnRN(dispatch, { type: 'moveHandle', handle, position });
    },
    onCancel: () => {
      'worklet';
      scene.set(createScene(scene.get().document, selectedHandle));
    },
    onTap: (point, scale) => {
      'worklet';
      scheduleOnRN(dispatch, { type: 'tapPhoto', point, scale });
    },
  };

  const isStrokeTool = tool === 'draw' || tool === 'erase';
  return { scene, stroke, pointerHandlers: isStrokeTool ? strokeHandlers : handleHandlers };
}
