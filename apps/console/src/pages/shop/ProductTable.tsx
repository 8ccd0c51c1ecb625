import { groupDigits } from '@group-savings/core';
import type { Product } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, PagedTable, usePaged, useSearch, Won } from '../../kit';

const TONES = { onSale: 'gain', soldOut: 'owed', offSale: 'subtle' } as const;

function stateOf({ onSale, stock }: Product): keyof typeof TONES {
  if (!onSale) return 'offSale';
  return stock > 0 ? 'onSale' : 'soldOut';
}

interface Props {
  collectionId?: string;
  actions: (product: Product) => ReactNode;
}

export function ProductTable({ collectionId, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, searchBox] = useSearch(t('shop.products.search'));
  return (
    <>
      {searchBox}
      <PagedTable
        query={usePaged('listAllProducts', { query: { search, collectionId } })}
        empty={t('shop.products.none')}
        columns={[
          {
            title: t('common.name'),
            cell: ({ name, images: [cover], memberOnly }) => (
              <div className="row">
                {cover && <img className="thumbnail" src={cover} alt="" />}
                {name}
                {memberOnly && <Badge tone="brand" label={t('shop.products.memberOnly')} />}
              </div>
            ),
          },
          {
            title: t('shop.products.price'),
            end: true,
            cell: ({ price }) => <Won value={price} />,
          },
          { title: t('shop.products.stock'), end: true, cell: ({ stock }) => groupDigits(stock) },
          {
            title: t('common.status'),
            cell: (product) => (
              <Badge
                tone={TONES[stateOf(product)]}
                label={t(`shop.products.${stateOf(product)}`)}
              />
            ),
          },
        ]}
        actions={actions}
      />
    </>
  );
}
