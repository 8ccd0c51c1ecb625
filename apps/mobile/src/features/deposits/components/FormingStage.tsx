import type { Position, Stage } from '@group-savings/core';
import { dueOnFor, lastDayToJoin, wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, Button, Card, Fact, IconDisc, Text } from '@/components';
import { Seats } from '@/features/stages/components/Seats';
import { usePayoutDayText } from '@/features/stages/hooks/useHolidays';
import { shareStage } from '@/features/stages/share';
import { useDates, useToday } from '@/hooks';

export function FormingStage({ stage, mine }: { stage: Stage; mine: Position }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const payoutDayText = usePayoutDayText();
  const { id, freePositions, fee } = stage;
  const recruiting = stage.status === 'recruiting';

  return (
    <>
      <Card>
        <IconDisc name="account-clock-outline" size={48} />
        <Text variant="title">
          {recruiting
            ? t('myStage.waiting.recruiting', { count: freePositions })
            : t('myStage.waiting.pending_review')}
        </Text>
        <Seats stage={stage} today={today} />
        <Text variant="label">
          {t('myStage.waiting.body', { day: dates.day(lastDayToJoin(stage.startMonth)) })}
        </Text>
        {recruiting && (
          <Button
            icon="share-variant-outline"
            label={t('stages.detail.invite')}
            onPress={() => shareStage(stage)}
          />
        )}
      </Card>
      <Card>
        <Fact
          label={t('myStage.waiting.firstPayment', { day: dates.day(dueOnFor(stage, 1)) })}
          value={wonText(mine.monthlyDeposit + fee)}
          hint={t('myStage.waiting.firstPaymentHint', { fee: wonText(fee) })}
        />
        <Fact label={t('stages.monthlyDeposit')} value={wonText(mine.monthlyDeposit)} />
        <Fact
          label={t('myStage.list.payout.scheduled', { day: payoutDayText(mine.payoutDay) })}
          value={<Amount value={stage.payout} tone="gain" />}
        />
      </Card>
      <Button
        variant="outlined"
        label={t('myStage.waiting.leave')}
        onPress={() => router.push(`/stages/${id}`)}
      />
    </>
  );
}
