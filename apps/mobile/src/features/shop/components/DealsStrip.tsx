import type { Deal } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon, Section, Text } from '@/components';
import { useMe } from '@/hooks';

import { ProductTile } from './ProductTile';

export function DealsStrip({ deals }: { deals: readonly Deal[] }): ReactNode {
  const { t } = useTranslation();
  const unverified = useMe().data?.verified === false;
  return deals.map(({ id, title, products }) => (
    <View key={id}>
      <View className="-mb-1.5 flex-row items-center gap-1">
        <Icon name="lightning-bolt" tone="brand" size={16} />
        <Text bold variant="caption" tone="brand">
          {t('shop.todaysDeal')}
        </Text>
      </View>
      <Section
        title={title}
        action={{
          label: t('common.seeAll'),
          onPress: () => router.push(`/shop/collections/${id}`, { withAnchor: true }),
        }}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 -mt-2">
          <View className="flex-row gap-2 px-4 py-1">
            {products.map((product) => (
              <View key={product.id} className="w-[152px]">
                <ProductTile product={product} unverified={unverified} />
              </View>
            ))}
          </View>
        </ScrollView>
      </Section>
    </View>
  ));
}
