import { getCountry, getLocales } from 'react-native-localize';

export function createDeviceLocale() {
  return {
    getCountry: () => getCountry(),
    getLanguageTag: () => getLocales()[0].languageTag,
  };
}
