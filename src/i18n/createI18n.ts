import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../shared/types/language';
import en from './locales/en.json';
import nl from './locales/nl.json';

type Resources = { translation: typeof en };

// With this declaration, tsc checks every translation key.
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Resources;
  }
}

const resources: Record<Language, Resources> = {
  en: { translation: en },
  nl: { translation: nl },
};

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
