import type { Language } from '@group-savings/core';

import { usePreferences } from '@/stores/preferences';
import type { DateWriters } from '@/utils/dates';
import { datesIn } from '@/utils/dates';

const DATES = { ko: datesIn('ko'), en: datesIn('en') };

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}

export function useDates(): DateWriters {
  return DATES[useLanguage()];
}
