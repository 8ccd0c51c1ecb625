import type { Palette } from '@group-savings/core';
import { palettes } from '@group-savings/core';
import { createContext, useContext } from 'react';

export type Scheme = keyof typeof palettes;

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** Colours for whatever takes no class: drawings, charts and native controls. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}
