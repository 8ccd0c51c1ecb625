import type { Withdrawal } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Fact, IconDisc, isRefusal, Sheet, Text } from '@/components';
import { useMe, usePaged, useWrite } from '@/hooks';

import { useAccountText } from '../hooks/useAccountText';

import { AmountForm } from './AmountForm';
import { WITHDRAWAL_LOOK } from './historyRows';

const SOURCES = {
  wallet: {
    route: 'withdraw',
    title: 'wallet.withdraw.title',
    limit: 'wallet.available',
  },
  prepaid: {
    route: 'refundPrepaidCredit',
    title: 'wallet.credit.refund',
    limit: 'wallet.credit.refundable',
  },
} as const;

function Outcome({ made, onClose }: { made: Withdrawal; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const accountText = useAccountText();
  // The bank's answer may come while this is open.
  const latest = usePaged('listMyWithdrawals').items.find(({ id }) => id === made.id);
  const { status, amount, bankAccount } = made.status === 'pending' && latest ? latest : made;
  const facts = { amount: wonText(amount), account: accountText(bankAccount) };
  const { icon, tone } = WITHDRAWAL_LOOK[status];

  return (
    <>
      <View role="alert" className="items-center gap-2 py-2">
        <IconDisc name={icon} tone={tone} size={64} />
        <Text variant="title" className="text-center">
          {t(`wallet.outcome.${status}.title`, facts)}
        </Text>
        <Text variant="label" tone="subtle" className="text-center">
          {t(`wallet.outcome.${status}.body`, facts)}
        </Text>
      </View>
      <Button label={t('common.done')} onPress={onClose} />
      {status === 'returned' && (
        <Button
          variant="text"
          label={t('wallet.withdraw.change')}
          onPress={() => {
            onClose();
            router.push('/me/settings');
          }}
        />
      )}
    </>
  );
}

interface Props {
  source: Withdrawal['source'];
  available: number;
  onClose: () => void;
}

/** Sends wallet money or prepaid credit to the member's bank account, and says how that ended. */
export function WithdrawalSheet({ source, available, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const accountText = useAccountText();
  const { route, title, limit } = SOURCES[source];
  const account = useMe().data?.bankAccount;
  const withdrawal = useWrite(route, { onError: isRefusal });

  return (
    <Sheet open title={t(title)} onClose={onClose}>
      {withdrawal.data ? (
        <Outcome made={withdrawal.data} onClose={onClose} />
      ) : (
        <>
          <Card tone="subtle">
            <Fact label={t('wallet.withdraw.to')} value={accountText(account)} />
            <Fact label={t(limit)} value={wonText(available)} />
          </Card>
          <AmountForm
            most={available}
            sendLabel={t('wallet.withdraw.send')}
            write={withdrawal}
            onSend={(amount) => withdrawal.send({ body: { amount } })}
          />
        </>
      )}
    </Sheet>
  );
}
