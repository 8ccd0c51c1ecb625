import { wonText } from '@group-savings/core';
import { TRANSFER_STATUSES } from '@group-savings/core/operator';
import type { Transfer, TransferStatus } from '@group-savings/core/operator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, Badge, MemberLink, PagedTable, usePaged, When, Won } from '../../kit';
import type { Input, Tone } from '../../kit';

import { MemberField } from './MemberField';
import { useStatusFilter } from './useStatusFilter';

const TONES: Record<TransferStatus, Tone> = {
  pending: 'brand',
  confirmed: 'gain',
  unmatched: 'late',
  returning: 'owed',
  returned: 'subtle',
  reversed: 'subtle',
};

type TransferTableProps = Input<'listTransfers'> & { actions: (transfer: Transfer) => ReactNode };

export function TransferTable({ query, actions }: TransferTableProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedTable
      query={usePaged('listTransfers', { query })}
      empty={t('money.transfers.none')}
      actions={actions}
      columns={[
        {
          title: t('money.transfers.sent'),
          cell: ({ transferredAt, transferId }) => (
            <>
              <When time value={transferredAt} />
              <small>{transferId}</small>
            </>
          ),
        },
        {
          title: t('common.member'),
          cell: ({ memberId, nickname, virtualAccountNo }) => (
            <>
              <MemberLink id={memberId} nickname={nickname} />
              <small>{virtualAccountNo}</small>
            </>
          ),
        },
        { title: t('common.amount'), end: true, cell: ({ amount }) => <Won value={amount} /> },
        {
          title: t('common.status'),
          cell: ({ status }) => (
            <Badge tone={TONES[status]} label={t(`money.transfers.statuses.${status}`)} />
          ),
        },
        {
          title: t('money.transfers.confirmation'),
          cell: ({ confirmsAt }) => <When value={confirmsAt} />,
        },
      ]}
    />
  );
}

export function Transfers({ memberId }: { memberId?: string }): ReactNode {
  const { t } = useTranslation();
  const [status, filter] = useStatusFilter('transfers', TRANSFER_STATUSES, (choice) =>
    t(`money.transfers.statuses.${choice}`)
  );
  return (
    <>
      {filter}
      <TransferTable
        query={{ memberId, status }}
        actions={({ id, amount, status: standing }) =>
          standing === 'unmatched' && (
            <>
              <Action route="assignTransfer" params={{ id }} label={t('money.transfers.assign')}>
                <p>{t('money.transfers.assignHint', { amount: wonText(amount) })}</p>
                <MemberField name="memberId" />
              </Action>
              <Action
                route="returnTransfer"
                params={{ id }}
                variant="danger"
                label={t('money.transfers.return')}>
                <p>{t('money.transfers.returnHint', { amount: wonText(amount) })}</p>
              </Action>
            </>
          )
        }
      />
    </>
  );
}
