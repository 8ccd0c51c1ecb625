import type { TableRow } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Amount, TABULAR, Text } from '@/components';

const DISCS = {
  marked: { ground: 'border-brand bg-brand', tone: 'on-brand' },
  free: { ground: 'border-brand', tone: 'brand' },
  taken: { ground: 'border-well bg-well', tone: 'subtle' },
} as const;

interface Props extends Omit<TableRow, 'audience'> {
  /** The accessible name. */
  label: string;
  payoutDate: string;
  holder?: string;
  state: keyof typeof DISCS;
  onPick?: (index: number) => void;
}

export function PositionRow({ index, label, holder, state, onPick, ...row }: Props): ReactNode {
  const disc = DISCS[state];
  const marked = state === 'marked';
  return (
    <Pressable
      role="radio"
      aria-label={holder ? `${label}. ${holder}` : label}
      aria-checked={marked}
      disabled={!onPick}
      onPress={() => onPick?.(index)}
      className={`flex-row items-center gap-3 border-t border-line px-4 py-2.5 active:opacity-70 ${marked ? 'bg-brand-soft' : ''}`}>
      <View
        className={`min-h-8 min-w-8 items-center justify-center rounded-full border-2 ${disc.ground}`}>
        <Text bold variant="label" tone={disc.tone}>
          {index}
        </Text>
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Amount value={row.monthlyDeposit} />
          <Amount signed value={row.netResult} className="ml-auto" />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" tone="subtle">
            {row.payoutDate}
          </Text>
          <Text variant="caption" tone="subtle" className="ml-auto" style={TABULAR}>
            {wonText(row.totalPaid)}
          </Text>
        </View>
        {holder ? (
          <Text
            variant="caption"
            bold={state !== 'taken'}
            tone={state === 'taken' ? 'subtle' : 'brand'}>
            {holder}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
