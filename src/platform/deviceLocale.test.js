import { createDeviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'CA',
}));

test('returns the country of the device', () => {
  expect(createDeviceLocale().getCountry()).toBe('CA');
});
