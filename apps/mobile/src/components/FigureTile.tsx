import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { TABULAR } from './Amount';
import { Card } from './Card';
import { Text } from './Text';

/** A row of tiles, which wraps before a figure would be cut short. */
export function FigureTiles({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
}

export function FigureTile({ label, value, tone = 'brand', onPress }: Props): ReactNode {
  return (
    <Card
      flush
      label={`${label} ${value}`}
      onPress={onPress}
      className="min-w-[26%] max-w-full grow items-center gap-1 px-2 py-4">
      <Text variant="caption" tone="subtle" className="text-center">
        {label}
      </Text>
      <Text variant="heading" tone={tone} style={TABULAR}>
        {value}
      </Text>
    </Card>
  );
}
