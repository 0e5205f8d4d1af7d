// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/src/api/generated/sdk';

import * as en from './locales/en';
import * as ru from './locales/ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

type Namespace = keyof typeof en;

/** A key with its namespace, such as `auth:email.title`. */
export type TranslationKey = { [Name in Namespace]: `${Name}:${ParseKeys<Name>}` }[Namespace];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, ru },
  lng: 'ru',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export function translateKey(key: TranslationKey, language: Language): string {
  return i18n.t(key, { lng: language, defaultValue: key });
}
