import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OrderDetail } from '@/features/shop/components/OrderDetail';

export default function OrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderDetail id={id} />;
}
