import type { WalletTxn, Withdrawal } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components';
import { Amount, Badge, Card, ListRow, Text } from '@/components';
import { useDates } from '@/hooks';
import type { Tone } from '@/theme/tones';

import { useAccountText } from '../hooks/useAccountText';

export const WITHDRAWAL_LOOK: Record<Withdrawal['status'], { icon: IconName; tone: Tone }> = {
  pending: { icon: 'timer-sand', tone: 'owed' },
  paid: { icon: 'check', tone: 'gain' },
  returned: { icon: 'undo-variant', tone: 'late' },
};

const ENTRY_ICONS: Record<WalletTxn['type'], IconName> = {
  payout: 'cash-multiple',
  withdraw: 'bank-outline',
  shop_pay: 'shopping-outline',
  repayment: 'shield-check-outline',
};

export function EntryRow({ type, amount, balanceAfter, stageName, at }: WalletTxn): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const what = t(`wallet.entries.${type}`);
  const cameIn = amount > 0;
  return (
    <Card flush>
      <ListRow
        icon={ENTRY_ICONS[type]}
        tone={cameIn ? 'gain' : 'brand'}
        title={cameIn && type !== 'payout' ? t('wallet.entries.returned', { what }) : what}
        subtitle={[stageName, dates.fullDay(at)].filter(Boolean).join('\n')}
        right={
          <View className="ml-auto items-end">
            <Amount signed value={amount} tone={cameIn ? 'gain' : 'ink'} />
            <Text variant="caption" tone="subtle">
              {t('wallet.entries.balanceAfter', { amount: wonText(balanceAfter) })}
            </Text>
          </View>
        }
      />
    </Card>
  );
}

export function WithdrawalRow({
  source,
  status,
  amount,
  bankAccount,
  createdAt,
}: Withdrawal): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const accountText = useAccountText();
  return (
    <Card flush>
      <ListRow
        title={t(`wallet.withdrawals.${source}`)}
        subtitle={`${accountText(bankAccount)}\n${dates.dayAndTime(createdAt)}`}
        right={
          <View className="ml-auto items-end gap-0.5">
            <Amount value={amount} />
            <Badge label={t(`wallet.withdrawals.status.${status}`)} {...WITHDRAWAL_LOOK[status]} />
          </View>
        }
      />
    </Card>
  );
}
