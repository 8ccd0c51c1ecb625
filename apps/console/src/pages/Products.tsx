import { MAX_PAGE_SIZE } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, Page, useRead } from '../kit';

import { ProductFields } from './shop/ProductFields';
import { ProductTable } from './shop/ProductTable';

export function Products(): ReactNode {
  const { t } = useTranslation();
  const latest = useRead('listCollections', { query: { limit: MAX_PAGE_SIZE } }).data?.items ?? [];
  return (
    <Page
      name="products"
      action={
        <Action
          wide
          route="createProduct"
          variant="filled"
          initial={{ onSale: true }}
          label={t('shop.products.add')}>
          <ProductFields collections={latest} />
        </Action>
      }>
      <ProductTable
        actions={(product) => (
          <Action
            wide
            route="updateProduct"
            params={{ id: product.id }}
            initial={product}
            label={t('common.edit')}
            title={product.name}
            submitLabel={t('common.save')}>
            <ProductFields product={product} collections={latest} />
          </Action>
        )}
      />
    </Page>
  );
}
