import type { TableRow } from '@group-savings/core';
import { signedWonText, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { createContext, memo, useContext } from 'react';
import { Pressable, View } from 'react-native';

import { TABULAR, Text, toneOf } from '@/components';
import type { Tone } from '@/theme/tones';

const DISCS = {
  marked: { ground: 'border-brand bg-brand', tone: 'on-brand' },
  free: { ground: 'border-brand', tone: 'brand' },
  taken: { ground: 'border-well bg-well', tone: 'subtle' },
} as const;

const LAID_OUT_WHEN_NEAR = 'web:[contain-intrinsic-size:auto_3rem] web:[content-visibility:auto]';

// A slider changes every figure of every row. This takes them past the layout, which stays as it is.
const Figures = createContext({ monthlyDeposit: 0, totalPaid: 0, netResult: 0 });

function Figure({ name }: { name: 'monthlyDeposit' | 'totalPaid' | 'netResult' }): ReactNode {
  const won = useContext(Figures)[name];
  return name === 'netResult' ? signedWonText(won) : wonText(won);
}

interface Look {
  payoutDate: string;
  holder?: string;
  state: keyof typeof DISCS;
}

const Cells = memo(function Cells({
  index,
  resultTone,
  payoutDate,
  holder,
  state,
}: Look & { index: number; resultTone: Tone }): ReactNode {
  const disc = DISCS[state];
  const taken = state === 'taken';
  return (
    <>
      <View
        className={`min-h-8 min-w-8 items-center justify-center rounded-full border-2 ${disc.ground}`}>
        <Text bold variant="label" tone={disc.tone}>
          {index}
        </Text>
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap gap-x-2">
          <Text bold style={TABULAR}>
            <Figure name="monthlyDeposit" />
          </Text>
          <Text bold tone={resultTone} className="ml-auto" style={TABULAR}>
            <Figure name="netResult" />
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption" tone="subtle">
            {payoutDate}
          </Text>
          <Text variant="caption" tone="subtle" className="ml-auto" style={TABULAR}>
            <Figure name="totalPaid" />
          </Text>
        </View>
        {holder ? (
          <Text variant="caption" bold={!taken} tone={taken ? 'subtle' : 'brand'}>
            {holder}
          </Text>
        ) : null}
      </View>
    </>
  );
});

interface Props extends Look {
  row: TableRow;
  /** The accessible name. */
  label: string;
  onPick?: (index: number) => void;
}

export function PositionRow({ row, label, onPick, ...look }: Props): ReactNode {
  const marked = look.state === 'marked';
  return (
    <Pressable
      role="radio"
      aria-label={look.holder ? `${label}. ${look.holder}` : label}
      aria-checked={marked}
      disabled={!onPick}
      onPress={() => onPick?.(row.index)}
      className={`flex-row items-center gap-3 border-t border-line px-4 py-2.5 active:opacity-70 ${LAID_OUT_WHEN_NEAR} ${marked ? 'bg-brand-soft' : ''}`}>
      <Figures value={row}>
        <Cells
          {...look}
          index={row.index}
          resultTone={toneOf({ signed: true, value: row.netResult })}
        />
      </Figures>
    </Pressable>
  );
}
