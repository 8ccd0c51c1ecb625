import type { Language } from '@group-savings/core';
import type { DateWriters } from '@group-savings/core/client';
import { datesIn } from '@group-savings/core/client';

import { usePreferences } from '@/stores/preferences';

const DATES = { ko: datesIn('ko'), en: datesIn('en') };

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}

export function useDates(): DateWriters {
  return DATES[useLanguage()];
}
