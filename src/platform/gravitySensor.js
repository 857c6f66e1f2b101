import { SensorType, useAnimatedReaction, useAnimatedSensor } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SENSOR_CONFIG = { interval: 50, adjustToInterfaceOrientation: true };

/**
 * While mounted, calls the stable function `onSample({x, y, z})` with gravity in m/s²: x points to
 * the right of the screen, y to its top and z out of it. Without a sensor it is never called.
 */
function useGravitySamples(onSample) {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, SENSOR_CONFIG);
  useAnimatedReaction(
    () => sensor.value,
    ({ x, y, z }) => {
      // The value is the zero vector until the first sample arrives.
      if (x !== 0 || y !== 0 || z !== 0) {
        scheduleOnRN(onSample, { x, y, z });
      }
    },
  );
}

export const createGravitySensor = () => ({ useGravitySamples });
