import {
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
  type Locale,
} from 'react-native-localize';
import type { Region } from '@/domain/wording/region';
import { syncTimeZone } from './timeZone';

/** The library's own tag can hold a vendor's region name, which makes `Intl` throw. */
function tagOf({ languageCode, scriptCode, countryCode }: Locale): string {
  // It also renames Latin America "UN", which would bring Spain's formats.
  const country = countryCode === 'UN' ? '419' : countryCode;
  return [
    /^[a-z]{2,3}$/.test(languageCode) ? languageCode : 'en',
    scriptCode,
    /^([A-Z]{2}|\d{3})$/.test(country) && country,
  ]
    .filter(Boolean)
    .join('-');
}

export function readRegion(): Region {
  const locales = getLocales();
  const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
  return {
    locale: tagOf(locales[0]),
    languages: [...new Set(locales.map(locale => locale.languageCode))],
    currency: getCurrencies()[0] ?? null,
    decimalMark: decimalSeparator,
    groupingMark: groupingSeparator,
    uses24HourClock: uses24HourClock(),
    timeZone: syncTimeZone(),
  };
}
