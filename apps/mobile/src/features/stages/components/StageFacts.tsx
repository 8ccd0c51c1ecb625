import type { StageStatus, StageSummary } from '@group-savings/core';
import { dueOnFor, isForming, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Badge, Card, Divider, Fact, Text } from '@/components';
import { useDates, useToday } from '@/hooks';
import type { Tone } from '@/theme/tones';

import { Seats } from './Seats';

const STATUS_TONE: Record<StageStatus, Tone> = {
  pending_review: 'owed',
  recruiting: 'brand',
  running: 'gain',
  completed: 'subtle',
  cancelled: 'subtle',
};

export function StageFacts({ stage }: { stage: StageSummary }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const { status, dueDay } = stage;
  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" tone="subtle">
            {t('stages.detail.eachReceives')}
          </Text>
          <Badge label={t(`stages.status.${status}`)} tone={STATUS_TONE[status]} />
        </View>
        <Amount variant="hero" value={stage.payout} />
      </View>
      {isForming(status) && <Seats stage={stage} today={today} />}
      <Divider />
      <Fact label={t('stages.detail.firstDeposit')} value={dates.fullDay(dueOnFor(stage, 1))} />
      <Fact
        label={t('stages.detail.lastDeposit')}
        value={dates.fullDay(dueOnFor(stage, stage.months))}
      />
      <Fact label={t('stages.fee')} value={wonText(stage.fee)} />
      <Text variant="caption" tone="subtle">
        {t('stages.detail.dueRule', { dueDay })}
      </Text>
    </Card>
  );
}
