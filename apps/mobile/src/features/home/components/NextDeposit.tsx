import type { HomeView } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Amount, Card, Divider, Icon, Text } from '@/components';
import { Countdown } from '@/features/deposits/components/Countdown';
import { VirtualAccount } from '@/features/deposits/components/VirtualAccount';
import { useDates } from '@/hooks';

import { MonthPaid } from './MonthPaid';

interface DueProps {
  home: HomeView;
  next: NonNullable<HomeView['nextDeposit']>;
}

function Due({ home, next: { dueOn, outstanding, stageIds } }: DueProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const fromCredit = Math.min(home.prepaidCredit, outstanding);
  const names = home.stages.filter(({ id }) => stageIds.includes(id)).map(({ name }) => name);

  return (
    <Pressable
      role="button"
      onPress={() =>
        router.push(stageIds.length > 1 ? '/stages/mine' : `/stages/${stageIds[0]}/mine`)
      }
      className="gap-1 p-4 active:bg-well">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text bold variant="label" tone="subtle">
          {t('myStage.send.next')}
        </Text>
        <Countdown dueOn={dueOn} />
      </View>
      <View className="flex-row items-center justify-between">
        <Amount variant="hero" value={outstanding - fromCredit} />
        <Icon name="chevron-right" />
      </View>
      <Text variant="label">{t('myStage.send.dueBy', { day: dates.dayWithWeekday(dueOn) })}</Text>
      <Text variant="label" tone="subtle">
        {names.join(' · ')}
      </Text>
      {fromCredit > 0 && (
        <Text variant="label" tone="gain">
          {t('home.afterCredit', { amount: wonText(fromCredit) })}
        </Text>
      )}
      {home.arrears > 0 && (
        <Text variant="label" tone="late">
          {t('home.arrearsFirst')}
        </Text>
      )}
      <MonthPaid {...home.thisMonth} />
    </Pressable>
  );
}

/** What to send next, and the account to send it to. */
export function NextDeposit({ home }: { home: HomeView }): ReactNode {
  const { t } = useTranslation();
  const waiting = home.stages.some(({ status }) => status !== 'running');
  const why = waiting ? 'waiting' : home.stages.length > 0 ? 'finished' : 'noStage';
  return (
    <Card flush>
      {home.nextDeposit ? (
        <Due home={home} next={home.nextDeposit} />
      ) : (
        <View className="gap-0.5 p-4">
          <Text bold>{t('home.nothingAhead.title')}</Text>
          <Text variant="label" tone="subtle">
            {t(`home.nothingAhead.${why}`)}
          </Text>
        </View>
      )}
      <Divider />
      <VirtualAccount owner={home} className="py-3 pl-4 pr-2" />
    </Card>
  );
}
