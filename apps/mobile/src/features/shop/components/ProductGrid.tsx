import type { ReactNode } from 'react';

import { PagedList } from '@/components';
import { useMe, usePaged } from '@/hooks';
import type { Input } from '@/services/api';
import { refreshReads } from '@/services/cache';

import { ProductTile } from './ProductTile';

interface Props extends Input<'listProducts'> {
  header?: ReactNode;
  empty: ReactNode;
}

export function ProductGrid({ query, ...rest }: Props): ReactNode {
  const products = usePaged('listProducts', { query });
  const unverified = useMe().data?.verified === false;
  return (
    <PagedList
      columns={2}
      query={{ ...products, refetch: () => refreshReads(['listProducts', 'listDeals']) }}
      renderItem={(product) => <ProductTile product={product} unverified={unverified} />}
      {...rest}
    />
  );
}
