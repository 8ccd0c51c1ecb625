import { useEffect } from 'react';

import { useLanguage, useScheme } from '@/hooks';
import { usePreferences } from '@/stores/preferences';
import { currentTokens, endSession, resumeSession, storedTokens } from '@/stores/session';

async function followOtherTabs(): Promise<void> {
  await usePreferences.persist.rehydrate();
  const stored = await storedTokens();
  if (stored?.accessToken === currentTokens()?.accessToken) return;
  await (stored ? resumeSession() : endSession());
}

/** Tells the browser the language and theme, and keeps its tabs on one sign-in. */
export function BrowserPage(): null {
  const language = useLanguage();
  const scheme = useScheme();

  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = scheme;
  }, [language, scheme]);

  useEffect(() => {
    window.addEventListener('storage', followOtherTabs);
    return () => window.removeEventListener('storage', followOtherTabs);
  }, []);

  return null;
}
