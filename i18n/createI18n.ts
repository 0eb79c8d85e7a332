import { createInstance, type i18n } from 'i18next';

import en from '@/locales/en.json';
import es from '@/locales/es.json';
import ko from '@/locales/ko.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = { en: { translation: en }, es: { translation: es }, ko: { translation: ko } };
const DEFAULT_LANGUAGE = 'en';

/** Returns the first of `languageCodes` that has a translation. */
export function selectLanguage(languageCodes: (string | null)[]): string {
  return languageCodes.find((code) => code !== null && code in RESOURCES) ?? DEFAULT_LANGUAGE;
}

export function createI18n(): i18n {
  const instance = createInstance();
  // React and the notification APIs take plain text, so HTML escaping would corrupt mix names.
  void instance.init({ resources: RESOURCES, lng: DEFAULT_LANGUAGE, interpolation: { escapeValue: false } });
  return instance;
}
