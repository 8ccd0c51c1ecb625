import type { OrderItem } from '@group-savings/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Amount, Text } from '@/components';

import { ProductPicture } from './ProductPicture';

/** `Cream · Qty 2`. */
export function choiceText(t: TFunction, { option, qty }: OrderItem): string {
  return [option, t('shop.qty', { qty })].filter(Boolean).join(' · ');
}

export function ItemRow({ item }: { item: OrderItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <ProductPicture path={item.image} className="h-[68px] w-[68px] rounded-xl" />
      <View className="flex-1">
        <Text>{item.name}</Text>
        <Text variant="label" tone="subtle">
          {choiceText(t, item)}
        </Text>
        <Amount value={item.price * item.qty} />
      </View>
    </View>
  );
}

export function LinkedItemRow({ item }: { item: OrderItem }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/shop/products/${item.productId}`)}
      className="active:opacity-70">
      <ItemRow item={item} />
    </Pressable>
  );
}
