import type { DepositStatus, StageMoney } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components';

import { isReceived, totalOf } from '../figures';

const SEGMENT: Record<DepositStatus, string> = {
  due: 'bg-line',
  pending: 'bg-brand opacity-50',
  confirmed: 'bg-brand',
  overdue: 'bg-late',
  covered: 'bg-late',
};

/** Progress through the stage: one segment for each month, in its deposit's colour. */
export function MonthsTrack({ deposits, currentRound, roundsPaidOut }: StageMoney): ReactNode {
  const { t } = useTranslation();
  const months = deposits.length;
  const paid = totalOf(deposits, 'paid');
  const total = paid + totalOf(deposits, 'outstanding');

  return (
    <View className="gap-1.5 px-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text bold variant="label">
          {roundsPaidOut < months
            ? t('myStage.progress.month', { round: currentRound.round, months })
            : t('stages.status.completed')}
        </Text>
        <Text variant="caption" tone="subtle">
          {t('myStage.progress.paid', { paid: wonText(paid), total: wonText(total) })}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('myStage.schedule.title')}
        aria-valuemin={0}
        aria-valuemax={months}
        aria-valuenow={deposits.filter(isReceived).length}
        className="flex-row gap-1">
        {deposits.map(({ id, status }) => (
          <View key={id} className={`h-2 flex-1 rounded-full ${SEGMENT[status]}`} />
        ))}
      </View>
    </View>
  );
}
