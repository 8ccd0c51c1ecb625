export type Tone = 'ink' | 'subtle' | 'brand' | 'gain' | 'owed' | 'late';

/** Tones, and the colours that stand on a filled ground. */
export type Ink = Tone | 'on-brand' | 'card' | 'white';

// Written out in full, since Tailwind finds classes by reading the source.
export const TEXT_CLASS: Record<Ink, string> = {
  ink: 'text-ink',
  subtle: 'text-subtle',
  brand: 'text-brand',
  gain: 'text-gain',
  owed: 'text-owed',
  late: 'text-late',
  'on-brand': 'text-on-brand',
  card: 'text-card',
  white: 'text-white',
};

export const GROUND_CLASS: Record<Tone, string> = {
  ink: 'bg-well',
  subtle: 'bg-well',
  brand: 'bg-brand-soft',
  gain: 'bg-gain-soft',
  owed: 'bg-owed-soft',
  late: 'bg-late-soft',
};

export const CARD_SHADOW = { boxShadow: '0 2px 10px rgba(15, 23, 42, 0.07)' };
