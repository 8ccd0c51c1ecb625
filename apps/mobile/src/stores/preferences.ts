import type { Language } from '@group-savings/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

interface Preferences {
  language: Language;
  theme: (typeof THEME_CHOICES)[number];
  /** Whether due reminders also appear as the phone's notifications. */
  reminders: boolean;
  onboarded: boolean;
}

const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;

/** Choices that belong to the device, and so outlive a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: deviceLocale.startsWith('ko') ? 'ko' : 'en',
      theme: 'system',
      reminders: true,
      onboarded: false,
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true }
  )
);
