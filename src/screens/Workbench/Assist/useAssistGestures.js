import { useLayoutEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createGrip, dragRectangle, getCorners } from '../../../domain/assist/rectangle';
import { getPointAt, moveTrimEnd } from '../../../domain/assist/trim';
import { getDistance, projectOntoPolyline } from '../../../domain/workbench/polyline';

const REACH_PT = 24;
/** A drag that leaves a smaller rectangle is a slipped tap. */
const MIN_DIAGONAL_PT = 16;

/** Returns the name of the trim end within `reach` of `point`, unless a corner is nearer. */
function findTrimEnd({ suggestion, trim, rectangle }, point, reach) {
  'worklet';
  if (suggestion === null) {
    return null;
  }
  const startDistance = getDistance(point, getPointAt(suggestion, trim.start));
  const endDistance = getDistance(point, getPointAt(suggestion, trim.end));
  const distance = Math.min(startDistance, endDistance);
  const corners = rectangle === null ? [] : getCorners(rectangle);
  if (distance > reach || corners.some(corner => getDistance(point, corner) < distance)) {
    return null;
  }
  return startDistance < endDistance ? 'start' : 'end';
}

/** Returns the trim after its end `endName` follows a drag from `startPoint` to `point`. */
function dragTrimEnd({ suggestion, trim }, endName, startPoint, point) {
  'worklet';
  const handle = getPointAt(suggestion, trim[endName]);
  const { position } = projectOntoPolyline(suggestion, {
    x: handle.x + point.x - startPoint.x,
    y: handle.y + point.y - startPoint.y,
  });
  return moveTrimEnd(trim, endName, position / (suggestion.length - 1));
}

/**
 * Drags the rectangle and the trim ends on the UI thread, and dispatches once per gesture. Returns
 * `pointerHandlers` for the canvas and the shared values that it draws.
 */
export function useAssistGestures({ rectangle, suggestion, trim }, imageSize, dispatch) {
  const liveRectangle = useSharedValue(rectangle);
  const liveTrim = useSharedValue(trim);
  const focusPoint = useSharedValue(null);
  const drag = useSharedValue(null);
  // The canvas takes new handlers only after a paint, so they read the state from a shared value.
  const committed = useSharedValue({ rectangle, suggestion, trim });
  useLayoutEffect(
    () => committed.set({ rectangle, suggestion, trim }),
    [committed, rectangle, suggestion, trim],
  );
  useLayoutEffect(() => liveRectangle.set(rectangle), [liveRectangle, rectangle]);
  useLayoutEffect(() => liveTrim.set(trim), [liveTrim, trim]);

  const restoreState = () => {
    'worklet';
    liveRectangle.set(committed.get().rectangle);
    liveTrim.set(committed.get().trim);
    focusPoint.set(null);
  };

  const onStart = (point, scale) => {
    'worklet';
    const reach = REACH_PT / scale;
    drag.set({
      endName: findTrimEnd(committed.get(), point, reach),
      grip: createGrip(committed.get().rectangle, point, reach),
      hasMoved: false,
    });
    return true;
  };

  const onMove = point => {
    'worklet';
    const { endName, grip } = drag.get();
    drag.set({ endName, grip, hasMoved: true });
    if (endName === null) {
      liveRectangle.set(dragRectangle(grip, point, imageSize));
      return;
    }
    const state = committed.get();
    // A second finger can press Start again during the drag.
    if (state.suggestion !== null) {
      const nextTrim = dragTrimEnd(state, endName, grip.startPoint, point);
      liveTrim.set(nextTrim);
      focusPoint.set(getPointAt(state.suggestion, nextTrim[endName]));
    }
  };

  const onEnd = (point, scale) => {
    'worklet';
    const { endName, grip, hasMoved } = drag.get();
    focusPoint.set(null);
    if (endName !== null) {
      scheduleOnRN(dispatch, { type: 'moveTrimEnd', endName, fraction: liveTrim.get()[endName] });
      return;
    }
    const nextRectangle = dragRectangle(grip, point, imageSize);
    const corners = getCorners(nextRectangle);
    if (hasMoved && getDistance(corners[0], corners[2]) * scale >= MIN_DIAGONAL_PT) {
      scheduleOnRN(dispatch, { type: 'searchArea', rectangle: nextRectangle });
      return;
    }
    restoreState();
    const target = { x: point.x, y: point.y, radius: REACH_PT / scale };
    scheduleOnRN(dispatch, { type: 'searchTarget', target });
  };

  const pointerHandlers = { onStart, onMove, onEnd, onCancel: restoreState };
  return { pointerHandlers, liveRectangle, liveTrim, focusPoint };
}
