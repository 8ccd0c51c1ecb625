import type { Arrears } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, EmptyState, Fact, Loaded, Note, Screen, Section, Text } from '@/components';
import { AmountToCopy } from '@/features/deposits/components/AmountToCopy';
import { DepositRows } from '@/features/deposits/components/DepositRows';
import { HowToSend } from '@/features/deposits/components/HowToSend';
import { isReceived } from '@/features/deposits/figures';
import { useDates, useRead } from '@/hooks';

import { RepayAtOnce } from './RepayAtOnce';

function Owing(standing: Arrears): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { arrears, payoff, deposits, reversedRefunds } = standing;
  const [today, ...later] = payoff;

  return (
    <>
      <Card label={t('assurance.arrears.owed')}>
        <View>
          <Text bold variant="label" tone="subtle">
            {t('assurance.arrears.today', { day: today && dates.day(today.day) })}
          </Text>
          <AmountToCopy value={arrears} tone="late" />
          <Text variant="label">{t('assurance.arrears.meaning')}</Text>
        </View>
      </Card>
      <RepayAtOnce {...standing} />
      <Section title={t('assurance.arrears.byTransfer')}>
        <Card>
          <Text variant="label">{t('assurance.arrears.byTransferBody')}</Text>
          <HowToSend amount={arrears} />
        </Card>
      </Section>
      <Section title={t('assurance.arrears.deposits')}>
        {deposits.length > 0 && <DepositRows named deposits={deposits} />}
        {reversedRefunds > 0 && (
          <Card>
            <Fact
              label={t('assurance.arrears.reversedRefunds')}
              value={wonText(reversedRefunds)}
              hint={t('assurance.arrears.reversedRefundsBody')}
            />
          </Card>
        )}
      </Section>
      {later.some(({ amount }) => amount !== arrears) && (
        <Section title={t('assurance.arrears.payoff')}>
          <Card label={t('assurance.arrears.payoff')}>
            {later.map(({ day, amount }) => (
              <Fact key={day} label={dates.dayWithWeekday(day)} value={wonText(amount)} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

function Standing(standing: Arrears): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { arrears, repaymentPending, repaymentConfirmsAt, heldPayouts, walletBalance } = standing;
  const repaidCovers = standing.covers.filter(isReceived);
  const wallet = { label: t('myStage.payout.openWallet'), onPress: () => router.push('/wallet') };

  return (
    <>
      {repaymentConfirmsAt ? (
        <Note
          icon="timer-sand"
          title={t('assurance.arrears.pending', { amount: wonText(repaymentPending) })}>
          {t('assurance.arrears.pendingBody', { day: dates.dayWithWeekday(repaymentConfirmsAt) })}
        </Note>
      ) : null}
      {arrears > 0 && <Owing {...standing} />}
      {arrears + repaymentPending === 0 && (
        <EmptyState
          icon="check-decagram-outline"
          title={t('assurance.arrears.none')}
          body={t('assurance.arrears.noneBody')}
          action={walletBalance > 0 ? wallet : undefined}
        />
      )}
      {heldPayouts.length > 0 && (
        <Section title={t('assurance.arrears.held')}>
          <Card>
            {heldPayouts.map(({ stageId, stageName, amount }) => (
              <Fact key={stageId} label={stageName} value={wonText(amount)} />
            ))}
          </Card>
        </Section>
      )}
      {repaidCovers.length > 0 && (
        <Section title={t('assurance.arrears.covers')}>
          <DepositRows named deposits={repaidCovers} />
        </Section>
      )}
    </>
  );
}

export function ArrearsOverview(): ReactNode {
  const { t } = useTranslation();
  const standing = useRead('getArrears');
  return (
    <Screen
      title={t('assurance.arrears.title')}
      action={{
        icon: 'help-circle-outline',
        label: t('stages.detail.protection'),
        onPress: () => router.push('/assurance'),
      }}
      onRefresh={standing.refetch}>
      <Loaded query={standing}>{(data) => <Standing {...data} />}</Loaded>
    </Screen>
  );
}
