const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  well: '#F1F5F9',
  line: '#E2E8F0',
  outline: '#7C8AA0',
  ink: '#0F172A',
  subtle: '#526077',
  brand: '#6D28D9',
  'on-brand': '#FFFFFF',
  'brand-soft': '#EDE9FE',
  gain: '#166534',
  'gain-soft': '#DCFCE7',
  owed: '#92400E',
  'owed-soft': '#FEF3C7',
  late: '#B91C1C',
  'late-soft': '#FEE2E2',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  well: '#2A374C',
  line: '#334155',
  outline: '#7C8AA0',
  ink: '#F1F5F9',
  subtle: '#A9B6C9',
  brand: '#C4B5FD',
  'on-brand': '#2E1065',
  'brand-soft': '#37276B',
  gain: '#6EE7A0',
  'gain-soft': '#123D2B',
  owed: '#FCD34D',
  'owed-soft': '#45320F',
  late: '#FCA5A5',
  'late-soft': '#4F1D22',
};

/** The colours of the app and the console. Each text colour meets WCAG AA on its grounds. */
export const palettes = { light, dark };

export const HEADER_GRADIENT = ['#7C3AED', '#5B21B6'] as const;
