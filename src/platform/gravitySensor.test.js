import { renderHook } from '@testing-library/react-native';
import { useAnimatedSensor } from 'react-native-reanimated';
import { createGravitySensor } from './gravitySensor';

jest.mock('react-native-reanimated', () => ({
  SensorType: { GRAVITY: 3 },
  useAnimatedSensor: jest.fn(),
  useAnimatedReaction: (prepare, react) => react(prepare()),
}));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, argument) => callback(argument),
}));

function collectSamples(sensorValue) {
  useAnimatedSensor.mockReturnValue({ sensor: { value: sensorValue } });
  const samples = [];
  renderHook(() => createGravitySensor().useGravitySamples(sample => samples.push(sample)));
  return samples;
}

test('reads gravity 20 times a second in screen axes', () => {
  collectSamples({ x: 0, y: 0, z: 0 });
  expect(useAnimatedSensor).toHaveBeenCalledWith(3, {
    interval: 50,
    adjustToInterfaceOrientation: true,
  });
});

test('reports the gravity vector', () => {
  const samples = collectSamples({ x: 0, y: 0, z: -9.81, interfaceOrientation: 0 });
  expect(samples).toEqual([{ x: 0, y: 0, z: -9.81 }]);
});

test('reports nothing before the first sample', () => {
  expect(collectSamples({ x: 0, y: 0, z: 0, interfaceOrientation: 0 })).toEqual([]);
});
