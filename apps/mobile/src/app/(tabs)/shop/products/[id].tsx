import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProductDetail } from '@/features/shop/components/ProductDetail';

export default function ProductRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProductDetail id={id} />;
}
