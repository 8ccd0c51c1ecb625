import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';

const ICONS = {
  cart: 'cart-outline',
  orders: 'package-variant',
  collection: 'tag-outline',
} as const;

export function NothingHere({ place }: { place: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[place]}
      title={t(`shop.empty.${place}`)}
      body={t('shop.alwaysFree')}
      action={{ label: t('shop.empty.browse'), onPress: () => router.dismissTo('/shop') }}
    />
  );
}
