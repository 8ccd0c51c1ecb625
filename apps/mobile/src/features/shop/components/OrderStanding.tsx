import type { Order } from '@group-savings/core';
import { RESERVATION_MINUTES } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Fact, IconButton, IconDisc, Text } from '@/components';
import { useDates, useNow } from '@/hooks';
import { copyText } from '@/services/share';

import { ORDER_LOOK } from '../orderLook';

type Situation =
  Exclude<Order['status'], 'pending_payment'> | 'declined' | 'confirming' | 'failed' | 'expired';

function situationOf({ status, cardStatus, paidAt }: Order): Situation {
  if (status !== 'pending_payment') return paidAt ? status : 'expired';
  if (cardStatus === 'pending') return 'confirming';
  return cardStatus === 'declined' ? 'declined' : 'failed';
}

function TimeLeft({ expiresAt }: Pick<Order, 'expiresAt'>): ReactNode {
  const { t } = useTranslation();
  const seconds = Math.max(0, Math.floor((Date.parse(expiresAt) - useNow(1000).getTime()) / 1000));
  return (
    <Fact
      strong
      label={t('shop.order.timeLeft')}
      hint={t('shop.order.held')}
      value={`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
    />
  );
}

function Journey({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <View className="mt-2 flex-row gap-1">
      {(['paid', 'shipped', 'delivered'] as const).map((step) => {
        const at = order[`${step}At`];
        return (
          <View key={step} className="flex-1 gap-0.5">
            <View className={`mb-1 h-1.5 rounded-full ${at ? 'bg-brand' : 'bg-line'}`} />
            <Text bold={at !== null} variant="caption" tone={at ? 'ink' : 'subtle'}>
              {t(`shop.status.${step}`)}
            </Text>
            {at && (
              <Text variant="caption" tone="subtle">
                {dates.shortDay(at)} {dates.time(at)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Where the order stands, and what comes next. */
export function OrderStanding({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { status, carrier, trackingNumber } = order;
  const { icon, tone } = ORDER_LOOK[status];
  const situation = situationOf(order);
  return (
    <Card>
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconDisc name={icon} tone={tone} size={48} />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {t(`shop.situation.${situation}.title`)}
          </Text>
          <Text variant="label" tone="subtle">
            {t(`shop.situation.${situation}.body`, { minutes: RESERVATION_MINUTES })}
          </Text>
        </View>
      </View>
      {status === 'pending_payment' && (
        <>
          <Divider />
          <TimeLeft expiresAt={order.expiresAt} />
        </>
      )}
      {order.paidAt && !order.closedAt && <Journey order={order} />}
      {trackingNumber && (
        <View className="mt-2 flex-row items-center rounded-xl bg-well py-2 pl-3 pr-1">
          <View className="flex-1">
            <Text variant="caption" tone="subtle">
              {[t('shop.order.tracking'), carrier].filter(Boolean).join(' · ')}
            </Text>
            <Text bold selectable>
              {trackingNumber}
            </Text>
          </View>
          <IconButton
            icon="content-copy"
            label={t('shop.order.copyTracking')}
            onPress={() => copyText(trackingNumber)}
          />
        </View>
      )}
    </Card>
  );
}
