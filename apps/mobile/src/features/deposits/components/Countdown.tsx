import type { Day } from '@group-savings/core';
import { DAY_MS, dueTime, koreanDay } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, TABULAR, Text } from '@/components';
import { useNow } from '@/hooks';

const PRESSING_DAYS = 3;

export function Countdown({ dueOn }: { dueOn: Day }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1000);
  const leftMs = Math.max(0, dueTime(dueOn).getTime() - now.getTime());
  const days = Math.floor(leftMs / DAY_MS);
  const clock = new Date(leftMs).toISOString().slice(11, 19);
  // Figures cached before the due time can still be on screen after it.
  const passed = koreanDay(now) > dueOn;
  const tone = days === 0 ? 'late' : days <= PRESSING_DAYS ? 'owed' : 'brand';

  return (
    <View role="timer" className="flex-row items-center gap-1">
      <Icon name="timer-outline" tone={tone} size={16} />
      <Text bold variant="label" tone={tone} style={TABULAR}>
        {passed
          ? t('myStage.countdown.passed')
          : t(`myStage.countdown.${days > 0 ? 'days' : 'today'}`, { days, clock })}
      </Text>
    </View>
  );
}
