import { unitsByProduct, wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Screen } from '@/components';
import { useOnline } from '@/hooks';

import { lineKey, setCartQuantity } from '../baskets';
import { useBasket } from '../hooks/useBasket';

import { LinkedItemRow } from './ItemRow';
import { LineNotes } from './LineNotes';
import { NothingHere } from './NothingHere';
import { QuantityStepper } from './QuantityStepper';
import { Totals } from './Totals';

export function Cart(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { lines, total, orderable, products } = useBasket('cart');
  const units = unitsByProduct(lines);

  if (lines.length === 0) {
    return (
      <Screen title={t('shop.cart.title')}>
        <NothingHere place="cart" />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('shop.cart.title')}
      onRefresh={products.refetch}
      footer={
        <Button
          label={t('shop.cart.checkOut', { total: wonText(total) })}
          disabled={!online || !orderable}
          onPress={() => router.navigate('/shop/checkout')}
        />
      }>
      {lines.map((line) => {
        const onOtherLines = (units.get(line.productId) ?? 0) - line.qty;
        return (
          <Card key={lineKey(line)} label={line.name}>
            <LinkedItemRow item={line} />
            <LineNotes line={line} />
            <View className="flex-row flex-wrap items-center justify-between">
              <QuantityStepper
                value={line.qty}
                stock={line.stock - onOtherLines}
                onChange={(qty) => setCartQuantity(line, qty)}
              />
              <Button
                compact
                variant="text"
                label={t('shop.cart.remove')}
                onPress={() => setCartQuantity(line, 0)}
              />
            </View>
          </Card>
        );
      })}
      <Totals total={total} restLabel={t('shop.totals.total')} />
    </Screen>
  );
}
