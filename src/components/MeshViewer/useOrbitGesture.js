import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { panOrbit, rotateOrbit, zoomOrbit } from '../../domain/mesh/orbit';

const TAP_SLOP = 8;

/** One finger orbits, two pinch and pan, and a tap calls the worklet `onTap({x, y})`. */
export function useOrbitGesture(orbit, viewport, onTap) {
  const { width, height } = viewport;
  const drag = usePanGesture({
    minDistance: TAP_SLOP,
    averageTouches: true,
    onUpdate: event => {
      'worklet';
      orbit.value =
        event.numberOfPointers > 1
          ? panOrbit(orbit.value, event.changeX / width, event.changeY / height)
          : rotateOrbit(orbit.value, event.changeX, event.changeY);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      const anchorX = event.focalX / width - 0.5;
      const anchorY = event.focalY / height - 0.5;
      orbit.value = zoomOrbit(orbit.value, event.scaleChange, anchorX, anchorY);
    },
  });
  const tap = useTapGesture({
    maxDistance: TAP_SLOP,
    onActivate: event => {
      'worklet';
      onTap({ x: event.x, y: event.y });
    },
  });
  return useCompetingGestures(useSimultaneousGestures(drag, pinch), tap);
}
