import type { Language } from '@/domain/records';
import en from './currencies/en.json';
import es from './currencies/es.json';
import pt from './currencies/pt.json';

/** Hermes has no `Intl.DisplayNames`, so the names ship with the app. */
export const CURRENCY_NAMES: Record<Language, Record<string, string>> = {
  en,
  es,
  pt,
};
