import type { Position, Stage } from '@group-savings/core';
import { dueOnFor, lastDayToJoin, wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, Button, Card, Fact, IconDisc, Progress, Text } from '@/components';
import { useDates } from '@/hooks';
import { shareLink } from '@/services/share';

export function FormingStage({ stage, mine }: { stage: Stage; mine: Position }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { id, name, months, freePositions, fee } = stage;
  const recruiting = stage.status === 'recruiting';
  const filled = t('myStage.waiting.filled', { filled: months - freePositions, months });

  return (
    <>
      <Card>
        <IconDisc name="account-clock-outline" size={48} />
        <Text variant="title">
          {recruiting
            ? t('myStage.waiting.recruiting', { count: freePositions })
            : t('myStage.waiting.pending_review')}
        </Text>
        <Progress value={1 - freePositions / months} label={filled} />
        <Text variant="caption" tone="subtle">
          {filled}
        </Text>
        <Text variant="label">
          {t('myStage.waiting.body', { day: dates.day(lastDayToJoin(stage.startMonth)) })}
        </Text>
        {recruiting && (
          <Button
            icon="share-variant-outline"
            label={t('myStage.waiting.invite')}
            onPress={() => shareLink(`/stages/${id}`, t('myStage.waiting.invitation', { name }))}
          />
        )}
      </Card>
      <Card>
        <Fact
          label={t('myStage.waiting.firstPayment', { day: dates.day(dueOnFor(stage, 1)) })}
          value={wonText(mine.monthlyDeposit + fee)}
          hint={t('myStage.waiting.firstPaymentHint', { fee: wonText(fee) })}
        />
        <Fact label={t('myStage.list.monthly')} value={wonText(mine.monthlyDeposit)} />
        <Fact
          label={t('myStage.list.payout.scheduled', { day: dates.fullDay(mine.payoutDay) })}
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
