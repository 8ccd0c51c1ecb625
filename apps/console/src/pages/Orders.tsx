import { ORDER_STATUSES } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chips,
  Page,
  PagedTable,
  useAddressParam,
  useChoice,
  usePaged,
  useSearch,
  When,
} from '../kit';

import { Delivery, Items, NextSteps, Payment, Standing } from './shop/orderCells';

const FILTERS = ['all', ...ORDER_STATUSES] as const;

export function Orders(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useChoice('status', FILTERS);
  const [userId, setUserId] = useAddressParam('userId');
  const [number, searchBox] = useSearch(t('shop.orders.search'));
  // A number finds its order whatever the filters say.
  const query = number ? { number } : { userId, status: filter === 'all' ? undefined : filter };
  return (
    <Page name="orders" action={searchBox}>
      {!number && (
        <div className="row spread">
          <Chips
            label={t('common.status')}
            choices={FILTERS}
            labelOf={(choice) => t(choice === 'all' ? 'common.all' : `shop.status.${choice}`)}
            value={filter}
            onChange={setFilter}
          />
          {userId && (
            <Button
              variant="text"
              label={t('shop.orders.everyBuyer')}
              onClick={() => setUserId()}
            />
          )}
        </div>
      )}
      <PagedTable
        query={usePaged('listAllOrders', { query })}
        empty={t('shop.orders.none')}
        columns={[
          {
            title: t('shop.orders.order'),
            cell: (order) => (
              <>
                <span className="amount">{order.number}</span>
                <small>
                  <When time value={order.createdAt} />
                </small>
              </>
            ),
          },
          { title: t('shop.orders.items'), cell: (order) => <Items {...order} /> },
          { title: t('shop.orders.delivery'), cell: (order) => <Delivery {...order} /> },
          { title: t('common.amount'), end: true, cell: (order) => <Payment {...order} /> },
          { title: t('common.status'), cell: (order) => <Standing {...order} /> },
        ]}
        actions={(order) => <NextSteps {...order} />}
      />
    </Page>
  );
}
