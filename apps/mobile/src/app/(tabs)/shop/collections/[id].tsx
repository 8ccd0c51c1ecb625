import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CollectionDetail } from '@/features/shop/components/CollectionDetail';

export default function CollectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CollectionDetail id={id} />;
}
