import { hints, refusals, wordingIn } from '@group-savings/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { usePreferences } from '@/stores/preferences';

import { en } from './en';
import { ko } from './ko';

const english = { ...en, refusals: wordingIn(refusals, 'en'), hints: wordingIn(hints, 'en') };
const korean = { ...ko, refusals: wordingIn(refusals, 'ko'), hints: wordingIn(hints, 'ko') };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: english }, ko: { translation: korean } },
  lng: usePreferences.getState().language,
  initAsync: false,
  // React draws these as text, never as markup.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
