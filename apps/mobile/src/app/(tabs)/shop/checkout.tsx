import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Checkout } from '@/features/shop/components/Checkout';

export default function CheckoutRoute(): ReactNode {
  const { basket } = useLocalSearchParams();
  return <Checkout basketName={basket === 'buyNow' ? basket : 'cart'} />;
}
