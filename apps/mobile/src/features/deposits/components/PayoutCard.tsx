import type { StageMoney } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Badge, Button, Card, Divider, Fact, Note, Text } from '@/components';
import { useHolidays } from '@/features/stages/hooks/useHolidays';
import { useDates } from '@/hooks';

import { PAYOUT_TONE } from '../statusLook';

export function PayoutCard({ payout, arrears }: StageMoney): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { isProvisional } = useHolidays();
  const { amount, day, status, holdReason, heldAmount, setAgainstArrears, paidAt } = payout;
  const isExpected = status === 'scheduled' && isProvisional(day);
  const repay = { label: t('myStage.payout.repay'), onPress: () => router.push('/arrears') };

  return (
    <Card label={t('myStage.payout.title')}>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text bold variant="label" tone="subtle">
            {t('myStage.payout.title')}
          </Text>
          <Badge tone={PAYOUT_TONE[status]} label={t(`myStage.payout.status.${status}`)} />
        </View>
        <Amount variant="figure" value={amount} tone={status === 'held' ? 'ink' : 'gain'} />
        <Text variant="label">
          {t(`myStage.payout.${isExpected ? 'expected' : status}`, {
            day: dates.fullDay(status === 'paid' && paidAt ? paidAt : day),
          })}
        </Text>
      </View>
      {setAgainstArrears > 0 && (
        <>
          <Divider />
          <Fact label={t('myStage.payout.setOff')} value={wonText(setAgainstArrears)} />
          {status === 'held' ? (
            <Fact label={t('myStage.payout.stillHeld')} value={wonText(heldAmount)} />
          ) : (
            <Fact
              label={t('myStage.payout.toWallet')}
              value={wonText(amount - setAgainstArrears)}
            />
          )}
        </>
      )}
      {holdReason && (
        <Note tone="owed" icon="lock-outline" action={arrears > 0 ? repay : undefined}>
          {t(`myStage.payout.${status === 'held' ? 'heldFor' : 'atRisk'}.${holdReason}`, {
            arrears: wonText(arrears),
          })}
        </Note>
      )}
      {status === 'paid' && (
        <Button
          compact
          variant="tonal"
          label={t('myStage.payout.openWallet')}
          onPress={() => router.push('/wallet')}
        />
      )}
    </Card>
  );
}
