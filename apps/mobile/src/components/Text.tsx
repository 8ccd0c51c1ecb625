import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text as NativeText } from 'react-native';

import type { Ink } from '@/theme/tones';
import { TEXT_CLASS } from '@/theme/tones';

const VARIANTS = {
  hero: { size: 'text-3xl', bold: true },
  figure: { size: 'text-2xl', bold: true },
  title: { size: 'text-xl', bold: true },
  heading: { size: 'text-lg', bold: true },
  body: { size: 'text-base', bold: false },
  label: { size: 'text-sm', bold: false },
  caption: { size: 'text-xs', bold: false },
};

export type TextVariant = keyof typeof VARIANTS;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
  bold?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  bold = VARIANTS[variant].bold,
  className = '',
  ...rest
}: Props): ReactNode {
  const weight = bold ? 'font-bold' : '';
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={VARIANTS[variant].bold ? 1.4 : 2}
      className={`${VARIANTS[variant].size} ${TEXT_CLASS[tone]} ${weight} ${className}`}
      {...rest}
    />
  );
}
