import type { Deposit } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Note } from '@/components';
import { useDates } from '@/hooks';

import { cameLate } from '../figures';
import { DEPOSIT_LOOK } from '../statusLook';

export function DepositBadge({ status }: Pick<Deposit, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`myStage.status.${status}`)} {...DEPOSIT_LOOK[status]} />;
}

export function CoverNote({ deposit }: { deposit: Deposit }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { coveredAt, coveredAmount } = deposit;
  if (!coveredAt || coveredAmount === 0) return null;
  return (
    <Note tone="owed" icon="shield-alert-outline">
      {t('myStage.deposit.covered', { amount: wonText(coveredAmount), day: dates.day(coveredAt) })}
    </Note>
  );
}

export function PendingNote({ deposit }: { deposit: Deposit }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { status, confirmsAt, paid, round } = deposit;
  if (status !== 'pending' || !confirmsAt) return null;
  return (
    <Note icon="timer-sand" title={t('myStage.pending.title', { amount: wonText(paid), round })}>
      {t(`myStage.pending.${cameLate(deposit) ? 'late' : 'onTime'}`, {
        day: dates.dayWithWeekday(confirmsAt),
      })}
    </Note>
  );
}
