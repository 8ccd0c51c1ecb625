import type { Deposit } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Fact, Sheet } from '@/components';
import { useDates } from '@/hooks';

import { CoverNote, DepositBadge } from './depositMarks';
import { Working } from './Working';

interface Props {
  deposit: Deposit;
  onClose: () => void;
}

export function DepositSheet({ deposit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const moments = [
    ['dueAt', dates.dayAndTime],
    ['receivedAt', dates.dayAndTime],
    ['confirmsAt', dates.dayWithWeekday],
    ['confirmedAt', dates.dayWithWeekday],
  ] as const;

  return (
    <Sheet open title={dates.month(deposit.month)} onClose={onClose}>
      <View className="gap-2">
        <Fact label={deposit.stageName} value={<DepositBadge status={deposit.status} />} />
        <Divider />
        <Working deposits={[deposit]} />
        <Divider />
        <Fact
          strong
          label={t('myStage.deposit.outstanding')}
          value={wonText(deposit.outstanding)}
        />
      </View>
      <Card tone="subtle">
        {moments.map(([moment, write]) => {
          const at = deposit[moment];
          return (
            at && <Fact key={moment} label={t(`myStage.deposit.${moment}`)} value={write(at)} />
          );
        })}
      </Card>
      <CoverNote deposit={deposit} />
    </Sheet>
  );
}
