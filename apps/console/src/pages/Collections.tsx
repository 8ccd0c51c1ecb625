import { koreanDay } from '@group-savings/core';
import type { Collection } from '@group-savings/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Action,
  Badge,
  Button,
  Chips,
  Dialog,
  Page,
  PagedTable,
  TextField,
  usePaged,
  useRead,
  useWrite,
  When,
} from '../kit';

import { ProductTable } from './shop/ProductTable';

function ProductChoice({ collection: { id, title } }: { collection: Collection }): ReactNode {
  const { t } = useTranslation();
  const [shown, show] = useState<'all' | 'chosen'>('all');
  const move = useWrite('updateProduct');
  return (
    <>
      <Chips
        label={t('shop.collections.products')}
        choices={['all', 'chosen']}
        labelOf={(choice) => (choice === 'all' ? t('common.all') : title)}
        value={shown}
        onChange={show}
      />
      <ProductTable
        collectionId={shown === 'chosen' ? id : undefined}
        actions={(product) => {
          const chosen = product.collectionId === id;
          const adding = product.collectionId ? 'moveHere' : 'putIn';
          const body = { collectionId: chosen ? null : id };
          return (
            <Button
              variant={chosen ? 'tonal' : 'text'}
              label={t(`shop.collections.${chosen ? 'takeOut' : adding}`)}
              onClick={() => move.send({ params: { id: product.id }, body })}
            />
          );
        }}
      />
    </>
  );
}

export function Collections(): ReactNode {
  const { t } = useTranslation();
  const now = useRead('getService').data?.now;
  const [filling, fill] = useState<Collection>();
  const fields = (
    <>
      <TextField name="title" label={t('shop.collections.title')} />
      <TextField name="date" type="date" label={t('common.date')} />
    </>
  );
  return (
    <Page
      name="collections"
      hint={t('shop.collections.hint')}
      action={
        <Action route="createCollection" variant="filled" label={t('shop.collections.add')}>
          {fields}
        </Action>
      }>
      <PagedTable
        query={usePaged('listCollections')}
        empty={t('shop.collections.none')}
        columns={[
          {
            title: t('common.date'),
            cell: ({ date }) => (
              <div className="row">
                <When value={date} />
                {now && date === koreanDay(now) && (
                  <Badge tone="gain" label={t('shop.collections.today')} />
                )}
              </div>
            ),
          },
          { title: t('shop.collections.title'), cell: ({ title }) => title },
          { title: t('shop.collections.products'), end: true, cell: (row) => row.productCount },
        ]}
        actions={({ id, title, date }) => (
          <>
            <Button
              label={t('shop.collections.choose')}
              onClick={() => fill({ id, title, date })}
            />
            <Action
              route="updateCollection"
              params={{ id }}
              initial={{ title, date }}
              variant="text"
              label={t('common.edit')}
              submitLabel={t('common.save')}>
              {fields}
            </Action>
            <Action
              route="deleteCollection"
              params={{ id }}
              variant="text"
              label={t('common.delete')}
              title={title}>
              <p>{t('shop.collections.deleting')}</p>
            </Action>
          </>
        )}
      />
      {filling && (
        <Dialog wide title={filling.title} onClose={() => fill(undefined)}>
          <ProductChoice collection={filling} />
        </Dialog>
      )}
    </Page>
  );
}
