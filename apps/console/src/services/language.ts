import { LANGUAGES } from '@group-savings/core';
import type { Language } from '@group-savings/core';
import { datesIn } from '@group-savings/core/client';
import type { DateWriters } from '@group-savings/core/client';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { textIn } from '../wording';
import type { ConsoleText } from '../wording';

const LANGUAGE_KEY = 'console.language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ConsoleText };
  }
}

export const i18n = createInstance();

i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: textIn(code) }])),
  lng: (localStorage.getItem(LANGUAGE_KEY) ?? navigator.language).startsWith('ko') ? 'ko' : 'en',
  initAsync: false,
  // React draws these as text, never as markup.
  interpolation: { escapeValue: false },
});

export function chooseLanguage(language: Language): void {
  localStorage.setItem(LANGUAGE_KEY, language);
  void i18n.changeLanguage(language);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useDates(): DateWriters {
  return datesIn(useLanguage());
}
