import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../shared/types/language';
import editorEn from './locales/editor.en.json';
import editorNl from './locales/editor.nl.json';
import coreEn from './locales/en.json';
import libraryEn from './locales/library.en.json';
import libraryNl from './locales/library.nl.json';
import coreNl from './locales/nl.json';

const en = { ...coreEn, ...libraryEn, ...editorEn };
const nl = { ...coreNl, ...libraryNl, ...editorNl };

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
