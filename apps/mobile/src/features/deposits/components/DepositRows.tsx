import type { Deposit } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Amount, Card, Divider, Text } from '@/components';
import { useDates } from '@/hooks';

import { isOwedLate } from '../figures';

import { DepositBadge } from './depositMarks';
import { DepositSheet } from './DepositSheet';

function Remarks({ deposit }: { deposit: Deposit }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { fee, lateInterest, paid, outstanding, confirmsAt } = deposit;
  const remarks = [
    fee > 0 && t('myStage.schedule.withFee', { amount: wonText(fee) }),
    lateInterest > 0 && t('myStage.schedule.interest', { amount: wonText(lateInterest) }),
    paid > 0 && outstanding > 0 && t('myStage.schedule.missing', { amount: wonText(outstanding) }),
    confirmsAt !== null && t('myStage.schedule.confirmsOn', { day: dates.shortDay(confirmsAt) }),
  ].filter((remark) => remark !== false);

  return remarks.map((remark) => (
    <Text key={remark} variant="caption" tone={isOwedLate(deposit) ? 'late' : 'subtle'}>
      {remark}
    </Text>
  ));
}

interface Props {
  deposits: readonly Deposit[];
  /** For deposits of several stages. */
  named?: boolean;
}

/** Each row opens its deposit's working and dates. */
export function DepositRows({ deposits, named }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [openId, setOpenId] = useState<string>();
  const opened = deposits.find(({ id }) => id === openId);

  return (
    <Card flush>
      {deposits.map((deposit, index) => (
        <Fragment key={deposit.id}>
          {index > 0 && <Divider />}
          <Pressable
            role="button"
            onPress={() => setOpenId(deposit.id)}
            className="flex-row flex-wrap gap-x-3 gap-y-1 px-4 py-3 active:bg-well">
            <View className="grow basis-[6.5rem]">
              <Text className="font-medium">
                {t('myStage.schedule.month', { round: deposit.round })}
                {named && ` · ${deposit.stageName}`}
              </Text>
              <Text variant="label" tone="subtle">
                {dates.fullDay(deposit.dueAt)}
              </Text>
              <Remarks deposit={deposit} />
            </View>
            <View className="ml-auto items-end gap-0.5">
              <Amount value={deposit.paid + deposit.outstanding} />
              <DepositBadge status={deposit.status} />
            </View>
          </Pressable>
        </Fragment>
      ))}
      {opened && <DepositSheet deposit={opened} onClose={() => setOpenId(undefined)} />}
    </Card>
  );
}
