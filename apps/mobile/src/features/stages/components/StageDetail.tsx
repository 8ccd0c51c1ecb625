import type { Position, Stage } from '@group-savings/core';
import { rateText, wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Amount,
  Button,
  Card,
  Divider,
  Loaded,
  Screen,
  Section,
  TABULAR,
  Text,
} from '@/components';
import { useMe, useOnline, useRead, useVerifyFirst } from '@/hooks';

import { usePayoutDayText } from '../hooks/useHolidays';
import { useListedStage } from '../hooks/useListedStage';
import { shareStage } from '../share';

import { DepositTable } from './DepositTable';
import { JoinSheet } from './JoinSheet';
import { NetResultChart } from './NetResultChart';
import { StageFacts } from './StageFacts';
import { StageNews } from './StageNews';
import { StageOptions } from './StageOptions';
import { RateCapFlag, TrueRates } from './TrueRates';

function ChosenPosition({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation();
  const payoutDayText = usePayoutDayText();
  return (
    <View testID="chosen-position" className="flex-row justify-between gap-2">
      <View className="shrink">
        <Text bold style={TABULAR}>
          {t('stages.join.perMonth', { deposit: wonText(position.monthlyDeposit) })}
        </Text>
        <Text variant="caption" tone="subtle">
          {t('stages.join.paidOut', { day: payoutDayText(position.payoutDay) })}
        </Text>
      </View>
      <View className="items-end">
        <Amount signed value={position.netResult} />
        <Text variant="caption" tone="subtle">
          {t('stages.netResult')}
        </Text>
      </View>
    </View>
  );
}

/** `suggested` is the position that the list offered. Without it, the cheapest free one is chosen. */
export function StageDetail({ id, suggested }: { id: string; suggested?: number }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const verifyFirst = useVerifyFirst();
  const myId = useMe().data?.id;
  const query = useRead('getStage', { params: { id } });
  const listed = useListedStage(id);
  const [picked, setPicked] = useState(suggested);
  const [joining, setJoining] = useState<Position>();

  const summary = query.data ?? listed;
  const positions = query.data?.positions ?? [];
  const own = positions.find(({ memberId }) => memberId === myId);
  const joinable = summary?.status === 'recruiting' && !own;
  const free = joinable ? positions.filter(({ memberId }) => !memberId) : [];
  const chosen = free.find(({ index }) => index === picked) ?? free.at(-1);
  const marked = (own ?? chosen)?.index;

  function holderText({ index, nickname, record }: Stage['positions'][number]): string {
    if (!record) return t('stages.table.free');
    const holder = index === own?.index ? t('stages.table.you') : nickname;
    return `${holder} · ${t(record.total > 0 ? 'stages.table.record' : 'stages.table.noRecord', record)}`;
  }

  function footer(): ReactNode {
    if (summary?.status === 'cancelled') {
      return (
        <Button label={t('stages.detail.others')} onPress={() => router.dismissTo('/stages')} />
      );
    }
    if (own) {
      return (
        <Button
          label={t('stages.detail.openMine')}
          onPress={() => router.push(`/stages/${id}/mine`)}
        />
      );
    }
    if (!joinable) return null;
    return (
      <>
        {chosen && <ChosenPosition position={chosen} />}
        <Button
          label={chosen ? t('stages.join.action', { index: chosen.index }) : t('stages.join.plain')}
          disabled={!online || !chosen}
          onPress={() => verifyFirst(() => setJoining(chosen))}
        />
      </>
    );
  }

  return (
    <Screen
      title={summary?.name ?? t('stages.detail.title')}
      subtitle={
        summary &&
        t('stages.monthsAndRate', { months: summary.months, rate: rateText(summary.annualRate) })
      }
      action={
        summary && {
          icon: 'share-variant',
          label: t('stages.detail.share'),
          onPress: () => shareStage(summary),
        }
      }
      onRefresh={query.refetch}
      footer={footer()}>
      {query.data && <StageNews stage={query.data} own={own} />}
      {summary && <StageFacts stage={summary} />}
      <Loaded query={query}>
        {(stage) => (
          <>
            <RateCapFlag stage={stage} />
            <Section title={t('stages.rates.title')}>
              <Card>
                <NetResultChart positions={positions} marked={marked} />
                <Divider />
                <TrueRates stage={stage} />
              </Card>
            </Section>
            <Section title={t('stages.table.title')}>
              {joinable && (
                <Text variant="label" tone="subtle">
                  {t('stages.join.pick')}
                </Text>
              )}
              <DepositTable
                stage={stage}
                marked={marked}
                holderText={holderText}
                onPick={joinable ? setPicked : undefined}
              />
            </Section>
            <StageOptions stage={stage} myId={myId} />
            {joining && (
              <JoinSheet stage={stage} position={joining} onClose={() => setJoining(undefined)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
