import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components';
import { i18n } from '@/locales';
import { persistOptions, queryClient } from '@/services/cache';
import { watchConnection } from '@/services/connection';
import { usePreferences } from '@/stores/preferences';
import { endSession, resumeSession } from '@/stores/session';
import { Themed } from '@/theme/Themed';

import { BrowserPage } from './BrowserPage';

async function restore(): Promise<void> {
  await usePreferences.persist.rehydrate();
  // An iPhone's keychain outlives the app, and a fresh install must start signed out.
  await (usePreferences.getState().onboarded ? resumeSession() : endSession());
}

/** Reads what the device has stored, then draws the routes inside every provider. */
export function AppFrame(): ReactNode {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([restore()]).then(() => setReady(true));
    return watchConnection();
  }, []);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <Themed>
            <StatusBar style="light" />
            <BrowserPage />
            <Stack screenOptions={{ headerShown: false }} />
            <ToastHost />
          </Themed>
        </PersistQueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
