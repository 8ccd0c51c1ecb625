import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { MastheadProps } from '@/components';

import { useBaskets } from '../baskets';

export function useCartAction(): MastheadProps['action'] {
  const { t } = useTranslation();
  const count = useBaskets(({ cart }) => cart.length);
  return {
    icon: 'cart-outline',
    label: t('shop.cart.open', { count }),
    count,
    onPress: () => router.push('/shop/cart'),
  };
}
