import type { TFunction } from 'i18next';
import type { Language, Settings } from '@/domain/records';

// Each in its own words, so that it can be found from any other.
const NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
};

export function languageName(
  choice: Settings['language'],
  t: TFunction,
): string {
  return choice === 'system' ? t('settings.likePhone') : NAMES[choice];
}
