import type { Deposit, OwnStage } from '@group-savings/core';
import { isForming, wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountBadge,
  Card,
  Divider,
  EmptyState,
  Fact,
  Icon,
  Initials,
  PagedList,
  Screen,
  Section,
  Text,
} from '@/components';
import { MonthPaid } from '@/features/home/components/MonthPaid';
import { usePayoutDayText } from '@/features/stages/hooks/useHolidays';
import { PrepaidCredit } from '@/features/wallet/components/PrepaidCredit';
import { useDates, usePaged, useRead } from '@/hooks';

import { depositsToPay, isOwedLate, totalOf } from '../figures';

const isPast = ({ status }: OwnStage): boolean => status === 'completed' || status === 'cancelled';

function StageCard({ stage, schedule }: { stage: OwnStage; schedule: Deposit[] }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const payoutDayText = usePayoutDayText();
  const { id, name, months, status, myPosition: mine } = stage;
  const owed = depositsToPay(schedule);
  const [next] = owed;
  const holds = mine !== null && status !== 'cancelled';
  const role = mine
    ? t('myStage.position', { position: mine.index, months })
    : t('myStage.list.created');

  return (
    <Card onPress={() => router.push(`/stages/${id}${holds ? '/mine' : ''}`)}>
      <View className="flex-row items-center gap-3">
        <Initials name={name} />
        <View className="flex-1">
          <Text bold>{name}</Text>
          <Text variant="label" tone="subtle">
            {t(`stages.status.${status}`)} · {role}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </View>
      {holds && (
        <>
          <Divider />
          {isForming(status) && (
            <Fact label={t('stages.monthlyDeposit')} value={wonText(mine.monthlyDeposit)} />
          )}
          {next && (
            <Fact
              label={t(`myStage.list.${isOwedLate(next) ? 'overdue' : 'dueOn'}`, {
                day: dates.day(next.dueAt),
              })}
              value={
                <AmountBadge
                  value={totalOf(owed, 'outstanding')}
                  tone={isOwedLate(next) ? 'late' : 'owed'}
                />
              }
            />
          )}
          <Fact
            label={t(`myStage.list.payout.${mine.payoutStatus}`, {
              day: payoutDayText(mine.payoutDay),
            })}
            value={
              <AmountBadge
                value={stage.payout}
                tone={mine.payoutStatus === 'held' ? 'late' : 'gain'}
              />
            }
          />
        </>
      )}
    </Card>
  );
}

function ThisMonth(): ReactNode {
  const { t } = useTranslation();
  const month = useRead('getHome').data?.thisMonth;
  if (!month?.total) return null;
  return (
    <Card>
      <Fact strong label={t('home.thisMonth')} value={wonText(month.total)} />
      <MonthPaid {...month} />
    </Card>
  );
}

export function MyStages(): ReactNode {
  const { t } = useTranslation();
  const stages = usePaged('listMyStages');
  const deposits = useRead('listMyDeposits', { query: {} }).data?.items ?? [];
  const firstPast = stages.items.find(isPast);
  const findStage = { label: t('myStage.list.find'), onPress: () => router.navigate('/stages') };

  return (
    <Screen
      title={t('stages.mine')}
      action={{ ...findStage, icon: 'magnify', label: t('stages.detail.others') }}
      scroll={false}>
      <PagedList
        query={stages}
        header={
          <>
            <ThisMonth />
            <PrepaidCredit />
          </>
        }
        renderItem={(stage) => {
          const schedule = deposits.filter(({ stageId }) => stageId === stage.id);
          const card = <StageCard stage={stage} schedule={schedule} />;
          return stage === firstPast ? (
            <Section title={t('myStage.list.past')}>{card}</Section>
          ) : (
            card
          );
        }}
        empty={
          <EmptyState
            icon="account-group-outline"
            title={t('myStage.list.empty')}
            body={t('myStage.list.emptyBody')}
            action={findStage}
          />
        }
      />
    </Screen>
  );
}
