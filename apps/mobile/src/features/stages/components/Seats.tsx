import type { Day, StageSummary } from '@group-savings/core';
import { lastDayToJoin } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components';
import { useDates } from '@/hooks';

/** How full a stage is, one notch to a position, and how long it still recruits. */
export function Seats({ stage, today }: { stage: StageSummary; today: Day }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { months, freePositions: free } = stage;
  const lastDay = lastDayToJoin(stage.startMonth);
  const closing = lastDay === today;
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row gap-0.5">
        {Array.from({ length: months }, (_, seat) => (
          <View
            key={seat}
            className={`h-1.5 flex-1 rounded-full ${seat < months - free ? 'bg-brand' : 'bg-line'}`}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text variant="caption" bold={free === 1} tone={free === 1 ? 'brand' : 'subtle'}>
          {free === 1 ? t('stages.seats.last') : t('stages.seats.free', { free, months })}
        </Text>
        <Text variant="caption" bold={closing} tone={closing ? 'owed' : 'subtle'}>
          {closing
            ? t('stages.seats.lastDay')
            : t('stages.seats.joinBy', { day: dates.day(lastDay) })}
        </Text>
      </View>
    </View>
  );
}
