import type { Day, ListedStage } from '@group-savings/core';
import { dueOnFor, rateText, signedWonText, wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountBadge, Card, Initials, TABULAR, Text } from '@/components';
import { useDates } from '@/hooks';

import { Seats } from './Seats';

interface Props {
  stage: ListedStage;
  today: Day;
  payoutDayText: (day: Day) => string;
}

/** A row of the list. It leads with what its audience asks first. */
export function StageOffer({ stage, today, payoutDayText }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { id, name, months, bestPosition: best } = stage;
  const audience = best?.audience ?? 'all';
  const replace = {
    months,
    payout: wonText(stage.payout),
    lowest: wonText(stage.lowestDeposit),
    firstDue: dates.fullDay(dueOnFor(stage, 1)),
    ...(best && {
      index: best.index,
      deposit: wonText(best.monthlyDeposit),
      // The word joiner stops a line from breaking after the minus sign.
      net: signedWonText(best.netResult).replace('−', '−\u2060'),
      day: payoutDayText(best.payoutDay),
    }),
  };

  return (
    <Card onPress={() => router.push(`/stages/${id}${best ? `?position=${best.index}` : ''}`)}>
      <View>
        <Text variant="heading" tone={audience === 'returns' ? 'gain' : 'ink'} style={TABULAR}>
          {t(`stages.list.lead.${audience}`, { replace })}
        </Text>
        <Text variant="caption" tone="subtle">
          {t(`stages.list.rest.${audience}`, { replace })}
        </Text>
      </View>
      <View className="flex-row items-center gap-2 py-1">
        <Initials name={name} size={36} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="grow basis-[8rem]">
            <Text variant="label" className="font-medium">
              {name}
            </Text>
            <Text variant="caption" tone="subtle">
              {t('stages.monthsAndRate', { months, rate: rateText(stage.annualRate) })}
            </Text>
          </View>
          <AmountBadge value={stage.payout} tone="brand" />
        </View>
      </View>
      <Seats stage={stage} today={today} />
    </Card>
  );
}
