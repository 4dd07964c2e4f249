import { createInstance, type i18n } from 'i18next';

import type { Language } from '~/domain/settings';

import { english } from './en';
import { indonesian } from './id';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    initAsync: false,
    resources: { en: { translation: english }, id: { translation: indonesian } },
    // React Native renders no HTML, so escaping would show entities in titles.
    interpolation: { escapeValue: false },
  });
  return instance;
}
