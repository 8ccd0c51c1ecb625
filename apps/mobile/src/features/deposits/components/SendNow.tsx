import type { StageMoney } from '@group-savings/core';
import { koreanDay, wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Divider, Fact, ListRow, Note, Text } from '@/components';
import { useDates } from '@/hooks';

import { depositsToPay, totalOf } from '../figures';

import { AmountToCopy } from './AmountToCopy';
import { Countdown } from './Countdown';
import { CoverNote, DepositBadge } from './depositMarks';
import { HowToSend } from './HowToSend';
import { Working } from './Working';

export function SendNow({ toSend, deposits }: StageMoney): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const owed = depositsToPay(deposits);
  const [first] = owed;

  if (!toSend || !first) {
    return (
      <Card flush>
        <ListRow
          icon="check-all"
          tone="gain"
          title={t('myStage.send.allPaid')}
          subtitle={t('myStage.send.allPaidBody', { amount: wonText(totalOf(deposits, 'paid')) })}
        />
      </Card>
    );
  }

  const { amount, forOthers, fromCredit, dueAt, overdue, opensOn } = toSend;
  const title = t(`myStage.send.${overdue ? 'overdue' : opensOn ? 'next' : 'now'}`);
  const isPlain = !overdue && first.fee + first.paid + forOthers + fromCredit === 0;

  return (
    <Card label={title}>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text bold variant="label" tone="subtle">
            {title}
          </Text>
          {overdue ? (
            <DepositBadge status={first.status} />
          ) : (
            <Countdown dueOn={koreanDay(dueAt)} />
          )}
        </View>
        <AmountToCopy value={amount} tone={overdue ? 'late' : 'ink'} />
        <Text variant="label">
          {t(`myStage.send.${overdue ? 'wasDue' : 'dueBy'}`, { day: dates.dayWithWeekday(dueAt) })}
        </Text>
      </View>
      {!isPlain && (
        <>
          <Divider />
          <Working deposits={owed} />
          {forOthers > 0 && <Fact label={t('myStage.send.forOthers')} value={wonText(forOthers)} />}
          {fromCredit > 0 && <Fact label={t('wallet.credit.title')} value={wonText(-fromCredit)} />}
        </>
      )}
      <CoverNote deposit={first} />
      {!overdue && first.paid > 0 && (
        <Note tone="owed" title={t('myStage.send.short')}>
          {t('myStage.send.shortBody', {
            paid: wonText(first.paid),
            missing: wonText(first.outstanding),
          })}
        </Note>
      )}
      {amount === 0 ? (
        <Note tone="gain">{t('myStage.send.byCredit')}</Note>
      ) : (
        <>
          {opensOn ? (
            <Text variant="label" tone="subtle">
              {t('myStage.send.notOpen', { day: dates.day(opensOn) })}
            </Text>
          ) : null}
          <HowToSend amount={amount} />
        </>
      )}
      {overdue && (
        <Button
          variant="text"
          label={t('myStage.send.otherWays')}
          onPress={() => router.push('/arrears')}
        />
      )}
    </Card>
  );
}
