import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, EmptyState, Screen, SearchPill, Section } from '@/components';
import { useDebounced, useRead } from '@/hooks';

import { useCartAction } from '../hooks/useCartAction';

import { DealsStrip } from './DealsStrip';
import { ProductGrid } from './ProductGrid';

export function ShopFront(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [memberOnly, setMemberOnly] = useState(false);
  const search = useDebounced(typed.trim());
  const deals = useRead('listDeals').data?.items ?? [];
  const narrowed = search !== '' || memberOnly;

  function showAll(): void {
    setTyped('');
    setMemberOnly(false);
  }

  const header = (
    <>
      <View className="gap-2">
        <SearchPill label={t('shop.search')} value={typed} onChange={setTyped} />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Chip
            icon="crown-outline"
            label={t('shop.membersOnly')}
            selected={memberOnly}
            onPress={() => setMemberOnly(!memberOnly)}
          />
          <Button
            compact
            variant="text"
            icon="package-variant"
            label={t('shop.orders.title')}
            onPress={() => router.push('/shop/orders')}
          />
        </View>
      </View>
      {!narrowed && deals.length > 0 && (
        <>
          <DealsStrip deals={deals} />
          <View className="-mb-3">
            <Section title={t('shop.allProducts')} />
          </View>
        </>
      )}
    </>
  );

  const empty = narrowed ? (
    <EmptyState
      icon="magnify"
      title={t('shop.empty.search')}
      action={{ label: t('shop.empty.showAll'), onPress: showAll }}
    />
  ) : (
    <EmptyState icon="store-outline" title={t('shop.empty.shop')} body={t('shop.empty.shopBody')} />
  );

  return (
    <Screen
      root
      scroll={false}
      title={t('common.tabs.shop')}
      subtitle={t('shop.alwaysFree')}
      action={useCartAction()}>
      <ProductGrid
        query={{ search: search || undefined, memberOnly: memberOnly || undefined }}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
