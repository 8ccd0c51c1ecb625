import type { ProductSummary } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components';

import { Price } from './Price';
import { MembersBadge, StockBadge } from './ProductMarks';
import { ProductPicture } from './ProductPicture';

interface Props {
  product: ProductSummary;
  unverified: boolean;
}

export function ProductTile({ product, unverified }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, name, images, stock, memberOnly } = product;
  return (
    <Card
      flush
      className="grow"
      onPress={() => router.push(`/shop/products/${id}`, { withAnchor: true })}>
      <ProductPicture
        path={images[0]}
        className={`aspect-[5/4] ${stock === 0 ? 'opacity-50' : 'opacity-100'}`}
      />
      <View className="grow gap-0.5 p-3">
        <Text variant="label" numberOfLines={2} className="grow">
          {name}
        </Text>
        <Price product={product} />
        <View className="flex-row items-center gap-1">
          <Icon name="truck-outline" tone="gain" size={14} />
          <Text variant="caption" tone="gain" className="shrink">
            {t('shop.freeShipping')}
          </Text>
        </View>
      </View>
      <View className="absolute left-2 right-2 top-2 gap-1">
        {memberOnly && <MembersBadge short locked={unverified} />}
        <StockBadge stock={stock} />
      </View>
    </Card>
  );
}
