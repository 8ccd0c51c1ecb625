import type { Order } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, Fact } from '@/components';

/** What comes back when the order is undone. An unpaid order has taken only points. */
export function RefundFacts({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { paidAt, cardAmount, cardLast4, cardStatus, walletAmount, pointsUsed } = order;
  const refunding = cardStatus === 'refund_due' || cardStatus === 'refunded';
  return (
    <>
      {paidAt && cardAmount > 0 && (
        <Fact
          label={t('shop.refund.card', { cardLast4 })}
          value={<Amount signed value={cardAmount} />}
          hint={refunding ? t(`shop.refund.${cardStatus}`) : undefined}
        />
      )}
      {walletAmount > 0 && (
        <Fact label={t('shop.refund.wallet')} value={<Amount signed value={walletAmount} />} />
      )}
      {pointsUsed > 0 && (
        <Fact label={t('shop.refund.points')} value={<Amount signed points value={pointsUsed} />} />
      )}
    </>
  );
}
