import { getLocales, type Locale } from 'expo-localization';

import type { Language } from '@/src/api/generated/sdk';

function isLanguage(code: string | null): code is Language {
  return code === 'ru' || code === 'en';
}

/** For `system`, returns the first supported language of `locales`, or Russian if there is none. */
export function resolveLanguage(
  setting: Language | 'system',
  locales: Pick<Locale, 'languageCode'>[] = getLocales(),
): Language {
  if (setting !== 'system') {
    return setting;
  }
  return locales.map((locale) => locale.languageCode).find(isLanguage) ?? 'ru';
}
