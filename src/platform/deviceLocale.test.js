import { createDeviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'CA',
  getLocales: () => [{ languageTag: 'fr-CA' }, { languageTag: 'en-US' }],
}));

test('returns the country of the device', () => {
  expect(createDeviceLocale().getCountry()).toBe('CA');
});

test('returns the first preferred language', () => {
  expect(createDeviceLocale().getLanguageTag()).toBe('fr-CA');
});
