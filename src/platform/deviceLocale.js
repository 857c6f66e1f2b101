import { getCountry } from 'react-native-localize';

export function createDeviceLocale() {
  return { getCountry: () => getCountry() };
}
