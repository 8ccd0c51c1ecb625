import { signedWonText, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import type { Tone } from '@/theme/tones';

import { Badge } from './Badge';
import type { TextVariant } from './Text';
import { Text } from './Text';

export const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

interface Figure {
  value: number;
  /** Shows a plus sign too, and takes its colour from the sign. */
  signed?: boolean;
  points?: boolean;
  tone?: Tone;
}

/** `₩1,000`, `+₩1,000` or `1,000P`. */
export function amountText({ value, signed, points }: Figure): string {
  const text = signed ? signedWonText(value) : wonText(value);
  return points ? `${text.replace('₩', '')}P` : text;
}

export function toneOf({ value, signed, tone }: Figure): Tone {
  if (tone || !signed || value === 0) return tone ?? 'ink';
  return value > 0 ? 'gain' : 'owed';
}

export function Amount({
  variant,
  className,
  ...figure
}: Figure & { variant?: TextVariant; className?: string }): ReactNode {
  return (
    <Text bold variant={variant} tone={toneOf(figure)} className={className} style={TABULAR}>
      {amountText(figure)}
    </Text>
  );
}

export function AmountBadge(figure: Figure): ReactNode {
  return <Badge variant="label" label={amountText(figure)} tone={toneOf(figure)} />;
}
