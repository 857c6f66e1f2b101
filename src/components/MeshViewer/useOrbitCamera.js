import { useMemo } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { DEFAULT_ORBIT, getNearestYaw, rotateOrbit, zoomOrbit } from '../../domain/mesh/orbit';

const MOVE_DURATION_MS = 350;

function animateOrbit(orbit, target) {
  'worklet';
  const yaw = getNearestYaw(orbit.value.yaw, target.yaw);
  orbit.value = withTiming({ ...target, yaw }, { duration: MOVE_DURATION_MS });
}

function animateZoom(orbit, factor) {
  'worklet';
  animateOrbit(orbit, zoomOrbit(orbit.value, factor, 0, 0));
}

function animateRotation(orbit, deltaX) {
  'worklet';
  animateOrbit(orbit, rotateOrbit(orbit.value, deltaX, 0));
}

/** Returns the camera of a `MeshViewer`: its `orbit` shared value and commands that animate it. */
export function useOrbitCamera() {
  const orbit = useSharedValue(DEFAULT_ORBIT);
  return useMemo(
    () => ({
      orbit,
      moveTo: target => scheduleOnUI(animateOrbit, orbit, { ...DEFAULT_ORBIT, ...target }),
      reset: () => scheduleOnUI(animateOrbit, orbit, DEFAULT_ORBIT),
      rotateBy: deltaX => scheduleOnUI(animateRotation, orbit, deltaX),
      zoomBy: factor => scheduleOnUI(animateZoom, orbit, factor),
    }),
    [orbit],
  );
}
