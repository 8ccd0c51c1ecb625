import { mobileNumberText, wonText } from '@group-savings/core';
import type { Order, OrderStatus } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, Badge, CheckField, MemberLink, Note, Points, TextField, Won } from '../../kit';
import type { Tone } from '../../kit';

const TONES: Partial<Record<OrderStatus, Tone>> = {
  paid: 'owed',
  shipped: 'brand',
  delivered: 'gain',
};

export function Items({ items }: Order): ReactNode {
  return items.map(({ name, option, qty }, line) => (
    <p key={line}>
      {name} <span className="amount">× {qty}</span>
      <small>{option}</small>
    </p>
  ));
}

export function Delivery({ userId, recipient, phone, postalCode, address }: Order): ReactNode {
  return (
    <>
      <MemberLink id={userId} nickname={recipient} />
      {phone && <small>{mobileNumberText(phone)}</small>}
      <small>
        {postalCode} {address}
      </small>
    </>
  );
}

export function Payment({
  total,
  cardAmount,
  cardLast4,
  walletAmount,
  pointsUsed,
}: Order): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Won value={total} />
      {pointsUsed < total && (
        <small>
          {cardAmount > 0 ? t('shop.orders.card', { cardLast4 }) : t('shop.orders.wallet')}{' '}
          <Won value={cardAmount + walletAmount} />
        </small>
      )}
      {pointsUsed > 0 && (
        <small>
          <Points value={pointsUsed} />
        </small>
      )}
    </>
  );
}

export function Standing({ status, cardStatus, carrier, trackingNumber }: Order): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Badge tone={TONES[status]} label={t(`shop.status.${status}`)} />
      <small>{carrier}</small>
      <small>{trackingNumber}</small>
      {cardStatus === 'refund_due' && <small className="late">{t('shop.orders.refundDue')}</small>}
    </>
  );
}

export function NextSteps(order: Order): ReactNode {
  const { t } = useTranslation();
  const { id, number, status, carrier, trackingNumber } = order;
  const about = { params: { id }, title: `${t('shop.orders.order')} ${number}` };
  return (
    <>
      {status === 'shipped' && (
        <Action route="deliverOrder" label={t('shop.orders.deliver')} {...about} />
      )}
      {(status === 'paid' || status === 'shipped') && (
        <Action
          route="shipOrder"
          initial={{ carrier: carrier ?? '', trackingNumber: trackingNumber ?? '' }}
          variant={status === 'paid' ? 'tonal' : 'text'}
          label={t(status === 'paid' ? 'shop.orders.ship' : 'shop.orders.correct')}
          {...about}>
          <TextField name="trackingNumber" label={t('shop.orders.trackingNumber')} />
          <TextField optional name="carrier" label={t('shop.orders.carrier')} />
        </Action>
      )}
      {order.paidAt && !order.closedAt && (
        <Action route="refundOrder" variant="text" label={t('shop.orders.refund')} {...about}>
          <Note tone="owed">{t('shop.orders.refunding', { total: wonText(order.total) })}</Note>
          <CheckField name="restock" label={t('shop.orders.restock')} />
        </Action>
      )}
    </>
  );
}
