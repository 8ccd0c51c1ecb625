const { spacing } = require('tailwindcss/defaultTheme');

const { palettes } = require('../../packages/core/src/palette');

const mapValues = (table, change) =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, change(value, key)]));

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    // In pixels, so that a browser's text size enlarges text alone, as a phone's does.
    spacing: mapValues(spacing, (size) => size.replace(/(.+)rem/, (_, rem) => `${rem * 16}px`)),
    // PaletteView sets these variables for the theme in use.
    extend: {
      colors: {
        ...mapValues(palettes.light, (_, name) => `var(--${name})`),
        // Tailwind's reset gives placeholders this colour, and its own is too pale.
        gray: { 400: 'var(--subtle)' },
      },
    },
  },
};
