import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import { LANGUAGES, type Language, type Settings } from '@/domain/records';
import type { Region } from '@/domain/wording/region';
import en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS: Record<Language, () => Promise<{ default: object }>> = {
  en: async () => ({ default: en }),
  es: () => import('./es'),
  pt: () => import('./pt'),
};

export function createI18n(): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Screens draw text, never markup, and the report escapes its own.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function languageFor(
  choice: Settings['language'],
  region: Region,
): Language {
  const wanted = [choice, ...region.languages] as Language[];
  return wanted.find(code => LANGUAGES.includes(code)) ?? 'en';
}

async function loadLanguage(i18n: I18n, language: Language): Promise<void> {
  const { default: strings } = await TRANSLATIONS[language]();
  i18n.addResourceBundle(language, 'translation', strings);
}

/** Loads a language on first use, so that start-up reads only the one it shows. */
export async function switchLanguage(
  i18n: I18n,
  language: Language,
): Promise<void> {
  if (i18n.language !== language) {
    await loadLanguage(i18n, language);
    await i18n.changeLanguage(language);
  }
}

/** A `t` for every language, to read a file that was written in any of them. */
export function loadEveryLanguage(i18n: I18n): Promise<TFunction[]> {
  return Promise.all(
    LANGUAGES.map(async language => {
      await loadLanguage(i18n, language);
      return i18n.getFixedT(language);
    }),
  );
}
