import { GestureStateManager, PointerType, useManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { getDistance } from '../../domain/workbench/polyline';
import { clampToImage, followTouches, toImagePoint } from '../../domain/workbench/viewport';

/** A touch that travels less is a tap, so selecting a handle does not shift it. */
const TAP_SLOP_PT = 3;
/** A second finger cancels an edit that travelled less, as the start of a pinch, else ends it. */
const PINCH_SLOP_PT = 40;
/** A touch further outside the photo only pans. */
const EDGE_MARGIN_PT = 24;

/**
 * Two fingers pinch and pan. One finger or a stylus pans, unless `onStart` returns true; it then
 * drives `onMove` and `onEnd` or `onCancel`. An unclaimed tap calls `onTap`. Each handler is an
 * optional worklet of `(point, scale)`, with `point` in image px and `scale` in screen pt per px.
 */
export function useCanvasGesture(viewport, { onStart, onMove, onEnd, onCancel, onTap }) {
  const { transform, canvasSize, imageSize } = viewport;
  const activeDrag = useSharedValue(null);
  const isStylus = useSharedValue(false);

  const getPhotoPoint = touch => {
    'worklet';
    return clampToImage(toImagePoint(transform.get(), touch), imageSize);
  };

  /** `mode` is 'edit', 'tap' (a pan that may prove to be a tap) or 'navigate'. */
  const beginDrag = (mode, touches) => {
    'worklet';
    activeDrag.set({
      mode,
      startTouches: touches.slice(0, 2),
      startTransform: transform.get(),
      lastTouch: touches[0],
      travelPt: 0,
    });
  };

  const beginSingleDrag = touch => {
    'worklet';
    const { scale } = transform.get();
    const point = getPhotoPoint(touch);
    if (getDistance(point, toImagePoint(transform.get(), touch)) * scale > EDGE_MARGIN_PT) {
      beginDrag('navigate', [touch]);
    } else {
      beginDrag(onStart?.(point, scale) ? 'edit' : 'tap', [touch]);
    }
  };

  const endEdit = drag => {
    'worklet';
    onEnd?.(getPhotoPoint(drag.lastTouch), transform.get().scale);
  };

  return useManualGesture({
    // On Android, the first touch event still carries the previous gesture's `pointerType`.
    onBegin: ({ pointerType }) => {
      'worklet';
      isStylus.set(pointerType === PointerType.STYLUS);
    },

    onTouchesDown: ({ allTouches }) => {
      'worklet';
      const drag = activeDrag.get();
      if (allTouches.length === 1) {
        beginSingleDrag(allTouches[0]);
        return;
      }
      if (drag?.mode === 'edit') {
        // A touch beside a stylus is the hand resting on the screen.
        if (isStylus.get()) {
          return;
        }
        if (drag.travelPt < PINCH_SLOP_PT) {
          onCancel?.();
        } else {
          endEdit(drag);
        }
      }
      beginDrag('navigate', allTouches);
    },

    onTouchesMove: ({ allTouches, handlerTag }) => {
      'worklet';
      const drag = activeDrag.get();
      if (drag === null) {
        return;
      }
      const touches = drag.startTouches.map(
        startTouch => allTouches.find(({ id }) => id === startTouch.id) ?? startTouch,
      );
      const travelPt = Math.max(drag.travelPt, getDistance(drag.startTouches[0], touches[0]));
      if (drag.mode !== 'navigate' && travelPt < TAP_SLOP_PT) {
        return;
      }
      if (drag.travelPt === 0) {
        GestureStateManager.activate(handlerTag);
      }
      activeDrag.set({ ...drag, lastTouch: touches[0], travelPt });
      if (drag.mode === 'edit') {
        onMove?.(getPhotoPoint(touches[0]), transform.get().scale);
      } else {
        const layout = { canvasSize: canvasSize.get(), imageSize };
        transform.set(followTouches(layout, drag.startTransform, drag.startTouches, touches));
      }
    },

    onTouchesUp: ({ allTouches, changedTouches, handlerTag }) => {
      'worklet';
      const drag = activeDrag.get();
      // `allTouches` still holds the lifted touches.
      const isDown = touch => !changedTouches.some(({ id }) => id === touch.id);
      const remainingTouches = allTouches.filter(isDown);
      if (drag?.mode === 'edit') {
        if (isDown(drag.lastTouch)) {
          return;
        }
        endEdit(drag);
      } else if (drag?.mode === 'tap' && drag.travelPt === 0) {
        onTap?.(getPhotoPoint(drag.lastTouch), transform.get().scale);
      }
      activeDrag.set(null);
      if (remainingTouches.length === 0) {
        GestureStateManager.deactivate(handlerTag);
      } else if (drag?.mode === 'navigate') {
        beginDrag('navigate', remainingTouches);
      }
    },

    onTouchesCancel: () => {
      'worklet';
      if (activeDrag.get()?.mode === 'edit') {
        onCancel?.();
      }
      activeDrag.set(null);
    },
  });
}
