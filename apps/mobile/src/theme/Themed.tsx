import { palettes } from '@group-savings/core';
import type { Theme } from '@react-navigation/native';
import { DefaultTheme, ThemeProvider as NavigationTheme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import type { PropsWithChildren, ReactNode } from 'react';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import type { MD3Theme } from 'react-native-paper';
import { DefaultTheme as PaperDefaults, ThemeProvider as PaperTheme } from 'react-native-paper';

import { usePreferences } from '@/stores/preferences';

import { PaletteView } from './PaletteView';
import type { Scheme } from './usePalette';
import { SchemeContext } from './usePalette';

function libraryThemes(scheme: Scheme): { paper: MD3Theme; navigation: Theme } {
  const palette = palettes[scheme];
  const dark = scheme === 'dark';
  const shared = { primary: palette.brand, background: palette.page };
  const colors = {
    ...PaperDefaults.colors,
    ...shared,
    onPrimary: palette['on-brand'],
    primaryContainer: palette['brand-soft'],
    onPrimaryContainer: palette.brand,
    secondaryContainer: palette['brand-soft'],
    onSecondaryContainer: palette.brand,
    surface: palette.card,
    onSurface: palette.ink,
    surfaceVariant: palette.well,
    onSurfaceVariant: palette.subtle,
    surfaceDisabled: palette.line,
    onSurfaceDisabled: palette.subtle,
    outline: palette.outline,
    outlineVariant: palette.line,
    error: palette.late,
  };
  return {
    paper: { ...PaperDefaults, dark, roundness: 12, colors },
    navigation: { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, ...shared } },
  };
}

const THEMES = { light: libraryThemes('light'), dark: libraryThemes('dark') };

/** Applies the chosen theme to classes, Paper, navigation and the system's own controls. */
export function Themed({ children }: PropsWithChildren): ReactNode {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;

  useEffect(() => colorScheme.set(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);

  return (
    <SchemeContext value={scheme}>
      <PaperTheme theme={THEMES[scheme].paper}>
        <NavigationTheme value={THEMES[scheme].navigation}>
          <PaletteView>{children}</PaletteView>
        </NavigationTheme>
      </PaperTheme>
    </SchemeContext>
  );
}
