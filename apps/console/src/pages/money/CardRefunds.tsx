import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, PagedTable, usePaged, When, Won } from '../../kit';

export function CardRefunds(): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedTable
      query={usePaged('listStuckRefunds')}
      empty={t('money.refunds.none')}
      columns={[
        { title: t('money.refunds.since'), cell: ({ since }) => <When time value={since} /> },
        { title: t('money.refunds.order'), cell: ({ orderNumber }) => orderNumber },
        { title: t('money.refunds.card'), cell: ({ cardLast4 }) => cardLast4 },
        { title: t('common.amount'), end: true, cell: ({ amount }) => <Won value={amount} /> },
      ]}
      actions={({ id }) => (
        <Action route="retryRefund" params={{ id }} label={t('money.askAgain')} />
      )}
    />
  );
}
