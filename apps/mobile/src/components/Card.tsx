import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/theme/tones';
import { CARD_SHADOW, GROUND_CLASS } from '@/theme/tones';

interface Props extends PropsWithChildren {
  onPress?: () => void;
  /** An accessible name, in place of all the text inside. */
  label?: string;
  tone?: Tone;
  /** Without padding, for rows that bring their own. */
  flush?: boolean;
  className?: string;
  testID?: string;
}

export function Card({ onPress, label, tone, flush, className = '', ...rest }: Props): ReactNode {
  const ground = tone ? GROUND_CLASS[tone] : 'bg-card';
  const look = `rounded-2xl ${ground} ${flush ? 'overflow-hidden' : 'gap-2 p-4'} ${className}`;
  const shared = { 'aria-label': label, style: tone ? undefined : CARD_SHADOW, ...rest };
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${look} active:opacity-70`}
      {...shared}
    />
  ) : (
    <View role={label ? 'group' : undefined} className={look} {...shared} />
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-line" />;
}
