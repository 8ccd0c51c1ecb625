import type { Wallet } from '@group-savings/core';
import {
  BASIS_POINTS,
  dailyWalletPoints,
  rateText,
  WALLET_POINTS_DAILY_BP,
  WALLET_POINTS_MINIMUM_WON,
  wonText,
} from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Amount,
  amountText,
  Button,
  Card,
  Fact,
  Icon,
  Note,
  Text,
  VerifyFirst,
} from '@/components';
import { useOnline } from '@/hooks';

import { WithdrawalSheet } from './WithdrawalSheet';

export function Balance({ balance, available, withdrawing }: Wallet): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);

  return (
    <Card label={t('wallet.balance')}>
      <View className="pb-1">
        <Text bold variant="label" tone="subtle">
          {t('wallet.balance')}
        </Text>
        <Amount variant="hero" value={balance} />
      </View>
      {available < balance && (
        <>
          <Fact label={t('wallet.keptBack')} value={wonText(available - balance)} />
          <Fact label={t('wallet.available')} value={wonText(available)} />
        </>
      )}
      {withdrawing > 0 && (
        <Note
          tone="owed"
          icon="timer-sand"
          title={t('wallet.withdraw.waiting', { amount: wonText(withdrawing) })}>
          {t('wallet.withdraw.waitingBody')}
        </Note>
      )}
      <VerifyFirst>
        <Button
          label={t('wallet.withdraw.title')}
          disabled={!online || available === 0}
          onPress={() => setAsking(true)}
        />
      </VerifyFirst>
      {asking && (
        <WithdrawalSheet source="wallet" available={available} onClose={() => setAsking(false)} />
      )}
    </Card>
  );
}

export function DailyPoints({ balance, pointsToday, pointsEarned }: Wallet): ReactNode {
  const { t } = useTranslation();
  const tonight = dailyWalletPoints(balance);
  return (
    <Card onPress={() => router.push('/points')}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label" tone="subtle">
            {t('wallet.points.today')}
          </Text>
          <Amount signed points variant="title" value={pointsToday} />
        </View>
        <View className="flex-1">
          <Text variant="label" tone="subtle">
            {t('wallet.points.total')}
          </Text>
          <Amount points variant="title" value={pointsEarned} />
        </View>
        <Icon name="chevron-right" />
      </View>
      {tonight > 0 && (
        <Text variant="label" tone="brand">
          {t('wallet.points.tonight', { points: amountText({ value: tonight, points: true }) })}
        </Text>
      )}
      <Text variant="caption" tone="subtle">
        {t('wallet.points.rule', {
          minimum: wonText(WALLET_POINTS_MINIMUM_WON),
          rate: rateText(WALLET_POINTS_DAILY_BP / BASIS_POINTS),
        })}
      </Text>
    </Card>
  );
}
