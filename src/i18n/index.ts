import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import * as nl from './locales/nl';

export const LANGUAGES = ['nl', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const resources = {
  en: { translation: { ...en } },
  nl: { translation: { ...nl } satisfies typeof en },
};

export const i18n = createInstance().use(initReactI18next);

i18n.init({
  resources,
  lng: 'nl',
  fallbackLng: 'en',
  initAsync: false,
  // React renders strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}

/** Returns the first supported language, or English. */
export function chooseLanguage(preferredLanguages: string[]): Language {
  return (
    preferredLanguages.find((code): code is Language => code === 'nl' || code === 'en') ?? 'en'
  );
}
