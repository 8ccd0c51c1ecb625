import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';
import { useRead } from '@/hooks';

import { useCartAction } from '../hooks/useCartAction';

import { NothingHere } from './NothingHere';
import { ProductGrid } from './ProductGrid';

export function CollectionDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const deal = useRead('listDeals').data?.items.find((collection) => collection.id === id);
  return (
    <Screen
      scroll={false}
      title={deal?.title ?? t('common.tabs.shop')}
      subtitle={deal && t('shop.todaysDeal')}
      action={useCartAction()}>
      <ProductGrid query={{ collectionId: id }} empty={<NothingHere place="collection" />} />
    </Screen>
  );
}
