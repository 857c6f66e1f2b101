/** The `deviceLocale` service. `?locale=en-US` replaces the default, en-GB. */
export function createDeviceLocale(searchParams) {
  const locale = new Intl.Locale(searchParams.get('locale') ?? 'en-GB');
  return { getCountry: () => locale.maximize().region };
}
