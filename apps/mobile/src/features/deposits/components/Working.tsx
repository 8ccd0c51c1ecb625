import type { Deposit } from '@group-savings/core';
import { BASIS_POINTS, LATE_INTEREST_BP, rateText, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '@/components';

import { totalOf } from '../figures';

/** The lines that add up to what these deposits lack. */
export function Working({ deposits }: { deposits: readonly Deposit[] }): ReactNode {
  const { t } = useTranslation();
  const fee = totalOf(deposits, 'fee');
  const paid = totalOf(deposits, 'paid');
  const charged = deposits.filter(({ interestWorking }) => interestWorking.length > 0);

  const interestText = ({ interestWorking, waivedInterest }: Deposit): string => {
    const rate = rateText(LATE_INTEREST_BP / BASIS_POINTS);
    const spells = interestWorking
      .map(({ amount, days }) =>
        t('myStage.deposit.spell', { amount: wonText(amount), rate, count: days })
      )
      .join(' + ');
    const working = t('myStage.deposit.working', { spells });
    if (waivedInterest === 0) return working;
    return t('myStage.deposit.waived', { working, amount: wonText(waivedInterest) });
  };

  return (
    <>
      {deposits.map(({ id, round, amount }) => (
        <Fact key={id} label={t('myStage.deposit.amount', { round })} value={wonText(amount)} />
      ))}
      {fee > 0 && <Fact label={t('stages.fee')} value={wonText(fee)} />}
      {charged.length > 0 && (
        <Fact
          label={t('myStage.deposit.interest')}
          value={wonText(totalOf(charged, 'lateInterest'))}
          hint={charged.map(interestText).join('\n')}
        />
      )}
      {paid > 0 && <Fact label={t('myStage.deposit.paid')} value={wonText(-paid)} />}
    </>
  );
}
