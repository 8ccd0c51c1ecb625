import type { Day, TableRow } from '@group-savings/core';
import { signedWonText, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { createContext, memo, useContext } from 'react';
import { Pressable, View } from 'react-native';

import { TABULAR, Text, toneOf } from '@/components';
import { useDates } from '@/hooks';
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
  index: number;
  resultTone: Tone;
  payoutDay: Day;
  holder?: string;
  state: keyof typeof DISCS;
}

const Cells = memo(function Cells({
  index,
  resultTone,
  payoutDay,
  holder,
  state,
}: Look): ReactNode {
  const dates = useDates();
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
            {dates.fullDay(payoutDay)}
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

interface Choice extends Look {
  /** The accessible name. */
  label: string;
  onPick?: (index: number) => void;
}

const Option = memo(function Option({ label, onPick, ...look }: Choice): ReactNode {
  const marked = look.state === 'marked';
  return (
    <Pressable
      role="radio"
      aria-label={look.holder ? `${label}. ${look.holder}` : label}
      aria-checked={marked}
      disabled={!onPick}
      onPress={() => onPick?.(look.index)}
      className={`flex-row items-center gap-3 border-t border-line px-4 py-2.5 active:opacity-70 ${LAID_OUT_WHEN_NEAR} ${marked ? 'bg-brand-soft' : ''}`}>
      <Cells {...look} />
    </Pressable>
  );
});

type Props = Omit<Choice, 'index' | 'resultTone'> & { row: TableRow };

export function PositionRow({ row, ...choice }: Props): ReactNode {
  const resultTone = toneOf({ signed: true, value: row.netResult });
  return (
    <Figures value={row}>
      <Option {...choice} index={row.index} resultTone={resultTone} />
    </Figures>
  );
}
