import { HEADER_GRADIENT, palettes } from '@group-savings/core';
import type { Palette } from '@group-savings/core';

import './frame.css';
import './content.css';
import './controls.css';

/** Makes each of the app's colours a CSS variable that follows the system's light or dark mode. */
export function applyPalettes(): void {
  const { style } = document.documentElement;
  for (const name of Object.keys(palettes.light) as (keyof Palette)[]) {
    style.setProperty(`--${name}`, `light-dark(${palettes.light[name]}, ${palettes.dark[name]})`);
  }
  style.setProperty('--header', `linear-gradient(135deg, ${HEADER_GRADIENT.join(', ')})`);
}
