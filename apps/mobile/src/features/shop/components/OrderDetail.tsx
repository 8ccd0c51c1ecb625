import type { Order } from '@group-savings/core';
import { mobileNumberText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Loaded, Screen, Section, Text } from '@/components';
import { useDates, useRead } from '@/hooks';

import { addToCart } from '../baskets';

import { LinkedItemRow } from './ItemRow';
import { CancelOrder, PayAgain } from './OrderActions';
import { OrderStanding } from './OrderStanding';
import { RefundFacts } from './RefundFacts';
import { Totals } from './Totals';

const WAITING_POLL_MS = 4000;

const isWaiting = (order?: Order): boolean =>
  order?.status === 'pending_payment' || order?.cardStatus === 'refund_due';

function OrderBody({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { recipient, phone, postalCode, address, cardLast4, paidAt, closedAt, pointsUsed } = order;

  function restLabel(): string {
    if (!paidAt) return t(closedAt ? 'shop.totals.notCharged' : 'shop.totals.toPay');
    if (order.cardAmount > 0) return t('shop.totals.byCard', { cardLast4 });
    return t(order.walletAmount > 0 ? 'shop.totals.byWallet' : 'shop.totals.charged');
  }

  return (
    <>
      <OrderStanding order={order} />
      {closedAt && (paidAt || pointsUsed > 0) && (
        <Card label={t('shop.refund.title')}>
          <RefundFacts order={order} />
        </Card>
      )}
      <Card>
        {order.items.map((item, line) => (
          <LinkedItemRow key={line} item={item} />
        ))}
      </Card>
      <Totals total={order.total} pointsUsed={pointsUsed} restLabel={restLabel()} />
      <Section title={t('shop.delivery.title')}>
        <Card>
          <View className="gap-0.5">
            {recipient && <Text bold>{recipient}</Text>}
            <Text>{postalCode ? `(${postalCode}) ${address}` : address}</Text>
            {phone && <Text tone="subtle">{mobileNumberText(phone)}</Text>}
          </View>
        </Card>
      </Section>
      <View className="gap-2">
        {order.status === 'paid' && <CancelOrder order={order} />}
        {(closedAt ?? order.deliveredAt) && (
          <Button
            variant="tonal"
            icon="cart-plus"
            label={t('shop.order.again')}
            onPress={() => addToCart(order.items) && router.push('/shop/cart')}
          />
        )}
        <Button
          variant="text"
          label={t('shop.order.ask')}
          onPress={() => router.push('/me/chat', { withAnchor: true })}
        />
      </View>
    </>
  );
}

export function OrderDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const read = useRead(
    'getOrder',
    { params: { id } },
    { refetchInterval: ({ state }) => isWaiting(state.data) && WAITING_POLL_MS }
  );
  const order = read.data;
  return (
    <Screen
      title={t('shop.order.title')}
      subtitle={
        order &&
        t('shop.order.placed', { number: order.number, day: dates.fullDay(order.createdAt) })
      }
      onRefresh={read.refetch}
      footer={order?.status === 'pending_payment' && <PayAgain order={order} />}>
      <Loaded query={read}>{(loaded) => <OrderBody order={loaded} />}</Loaded>
    </Screen>
  );
}
