import type { Wording } from '@group-savings/core';

import type { MastheadProps } from '@/components';
import { useLanguage } from '@/hooks';
import { usePreferences } from '@/stores/preferences';

/** Each in its own words, so that it can be found by someone who cannot read the other. */
export const LANGUAGE_NAMES: Wording = { ko: '한국어', en: 'English' };

/** A header action that switches language before Settings can be reached. */
export function useLanguageAction(): MastheadProps['action'] {
  const language = useLanguage() === 'ko' ? 'en' : 'ko';
  return {
    icon: 'translate',
    label: LANGUAGE_NAMES[language],
    onPress: () => usePreferences.setState({ language }),
  };
}
