import type { Language } from '@/src/api/generated/sdk';
import { i18n, type TranslationKey } from '@/src/i18n/i18n';

export type Translate = (key: TranslationKey, values?: Record<string, unknown>) => string;

export function createTranslate(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, lng: language, defaultValue: key });
}
