/** The native side of react-native-localize. A locale is `[language, country, script]`. */
export function localizeDouble() {
  const native = {
    getLocales: () =>
      settings.locales.map(([languageCode, country, scriptCode]) => {
        const countryCode = country === '419' ? 'UN' : country;
        const parts = [languageCode, scriptCode ?? [], countryCode].flat();
        return {
          languageCode,
          scriptCode,
          countryCode,
          languageTag: parts.join('-'),
        };
      }),
    getCurrencies: () => ['EUR', 'GBP'],
    getNumberFormatSettings: () => ({
      decimalSeparator: ',',
      groupingSeparator: '.',
    }),
    uses24HourClock: () => true,
    getTimeZone: () => settings.timeZone,
  };

  const settings = {
    modules: { RNLocalize: native },
    locales: [
      ['de', 'DE'],
      ['en', 'GB'],
      ['en', 'US'],
    ],
    timeZone: 'Europe/Berlin',
  };
  return settings;
}
