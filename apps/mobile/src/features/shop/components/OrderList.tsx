import type { Order } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Badge, Card, Icon, PagedList, Screen, Text } from '@/components';
import { useDates, usePaged } from '@/hooks';

import { ORDER_LOOK } from '../orderLook';

import { NothingHere } from './NothingHere';
import { ProductPicture } from './ProductPicture';

function OrderRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [first, ...others] = order.items;
  return (
    <Card onPress={() => router.push(`/shop/orders/${order.id}`)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...ORDER_LOOK[order.status]} label={t(`shop.status.${order.status}`)} />
        <Text variant="caption" tone="subtle">
          {dates.fullDay(order.createdAt)}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <ProductPicture path={first?.image} className="h-[56px] w-[56px] rounded-xl" />
        <View className="flex-1">
          <Text>
            {others.length > 0
              ? t('shop.orders.andMore', { name: first?.name, others: others.length })
              : first?.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Amount value={order.total} />
            <Text variant="caption" tone="gain">
              {t('shop.freeShipping')}
            </Text>
          </View>
        </View>
        <Icon name="chevron-right" />
      </View>
    </Card>
  );
}

export function OrderList(): ReactNode {
  const { t } = useTranslation();
  const orders = usePaged('listOrders', { query: {} });
  return (
    <Screen scroll={false} title={t('shop.orders.title')}>
      <PagedList
        query={orders}
        renderItem={(order) => <OrderRow order={order} />}
        empty={<NothingHere place="orders" />}
      />
    </Screen>
  );
}
