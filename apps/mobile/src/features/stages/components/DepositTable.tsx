import type { Audience, Day, TableRow } from '@group-savings/core';
import { signedWonText, sum, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { Fragment, memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Fact, Icon, Text } from '@/components';
import { useDates } from '@/hooks';

import { AUDIENCE_LOOK } from '../audiences';
import { useHolidays } from '../hooks/useHolidays';

import { PositionRow } from './PositionRow';

const ColumnTitles = memo(function ColumnTitles(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row justify-between gap-2 py-3 pl-[60px] pr-4">
      <View className="shrink">
        <Text bold variant="label">
          {t('stages.monthlyDeposit')}
        </Text>
        <Text variant="caption" tone="subtle">
          {t('stages.payoutDate')}
        </Text>
      </View>
      <View className="items-end">
        <Text bold variant="label">
          {t('stages.netResult')}
        </Text>
        <Text variant="caption" tone="subtle">
          {t('stages.totalPaid')}
        </Text>
      </View>
    </View>
  );
});

const AudienceBand = memo(function AudienceBand({ audience }: { audience: Audience }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = AUDIENCE_LOOK[audience];
  return (
    <View aria-hidden className="flex-row items-center gap-5 bg-well py-1.5 pl-6 pr-4">
      <Icon name={icon} tone={tone} size={16} />
      <Text bold variant="caption" tone={tone}>
        {t(`stages.audience.${audience}.name`)}
      </Text>
    </View>
  );
});

type Row = TableRow & { payoutDay: Day; memberId?: string | null };

interface Props<Position> {
  stage: { payout: number; fee: number; positions: Position[] };
  /** The position that is chosen, or held by the reader. */
  marked?: number | null;
  holderText?: (position: Position) => string | undefined;
  /** Lets free positions be chosen. */
  onPick?: (index: number) => void;
}

export function DepositTable<Position extends Row>({
  stage: { payout, fee, positions },
  marked,
  holderText,
  onPick,
}: Props<Position>): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { isProvisional, provisionalFrom } = useHolidays();

  // What a screen reader says can wait until the slider's frame is drawn.
  const spoken = useDeferredValue(positions);
  const labels = useMemo(
    () =>
      spoken.map(({ index, audience, monthlyDeposit, totalPaid, payoutDay, netResult }) =>
        t('stages.table.row', {
          index,
          audience: t(`stages.audience.${audience}.name`),
          deposit: wonText(monthlyDeposit),
          total: wonText(totalPaid),
          day: dates.fullDay(payoutDay),
          net: signedWonText(netResult),
        })
      ),
    [spoken, t, dates]
  );

  function rowOf(position: Position): ReactNode {
    const { index, memberId, payoutDay } = position;
    const occupancy = memberId ? 'taken' : 'free';
    return (
      <PositionRow
        row={position}
        label={labels[index - 1] ?? ''}
        payoutDay={payoutDay}
        holder={holderText?.(position)}
        state={index === marked ? 'marked' : occupancy}
        onPick={memberId ? undefined : onPick}
      />
    );
  }

  return (
    <Card flush>
      <ColumnTitles />
      <View role="radiogroup" aria-label={t('stages.table.title')}>
        {positions.map((position, place) => (
          <Fragment key={position.index}>
            {position.audience !== positions[place - 1]?.audience && (
              <AudienceBand audience={position.audience} />
            )}
            {rowOf(position)}
          </Fragment>
        ))}
      </View>
      <View testID="table-sum" className="gap-2 border-t border-line p-4">
        <Fact
          strong
          label={t('stages.table.sum')}
          value={wonText(sum(positions.map(({ monthlyDeposit }) => monthlyDeposit)))}
        />
        <Text variant="caption" tone="subtle">
          {t('stages.table.working', { payout: wonText(payout), fee: wonText(fee) })}
        </Text>
        {positions.some(({ payoutDay }) => isProvisional(payoutDay)) && (
          <Text variant="caption" tone="subtle">
            {t('stages.table.expected', { year: provisionalFrom?.slice(0, 4) })}
          </Text>
        )}
      </View>
    </Card>
  );
}
