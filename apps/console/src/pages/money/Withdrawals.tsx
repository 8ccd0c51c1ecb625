import { WITHDRAWAL_STATUSES } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Action,
  Badge,
  BankAccountText,
  MemberLink,
  PagedTable,
  toast,
  usePaged,
  When,
  Won,
} from '../../kit';

import { useStatusFilter } from './useStatusFilter';

const TONES = { pending: 'owed', paid: 'gain', returned: 'subtle' } as const;

export function Withdrawals({ memberId }: { memberId?: string }): ReactNode {
  const { t } = useTranslation();
  const [chosen, filter] = useStatusFilter('withdrawals', WITHDRAWAL_STATUSES, (choice) =>
    t(`money.withdrawals.statuses.${choice}`)
  );
  return (
    <>
      {filter}
      <PagedTable
        query={usePaged('listWithdrawals', { query: { memberId, status: chosen } })}
        empty={t('money.withdrawals.none')}
        columns={[
          { title: t('common.date'), cell: ({ createdAt }) => <When time value={createdAt} /> },
          {
            title: t('common.member'),
            cell: (withdrawal) => (
              <MemberLink id={withdrawal.memberId} nickname={withdrawal.nickname} />
            ),
          },
          { title: t('money.withdrawals.from'), cell: ({ source }) => t(`members.${source}`) },
          {
            title: t('members.bankAccount'),
            cell: ({ bankAccount }) => <BankAccountText {...bankAccount} />,
          },
          { title: t('common.amount'), end: true, cell: ({ amount }) => <Won value={amount} /> },
          {
            title: t('common.status'),
            cell: ({ status }) => (
              <Badge tone={TONES[status]} label={t(`money.withdrawals.statuses.${status}`)} />
            ),
          },
        ]}
        actions={({ id, status, unansweredTries }) =>
          status === 'pending' && (
            <Action
              route="retryWithdrawal"
              params={{ id }}
              label={t('money.askAgain')}
              done=""
              onDone={(answer) =>
                answer.status === 'pending'
                  ? toast.error(t('money.withdrawals.stillPending'))
                  : toast.success(t(`money.withdrawals.statuses.${answer.status}`))
              }>
              <p>{t('money.withdrawals.retryHint', { tries: unansweredTries })}</p>
            </Action>
          )
        }
      />
    </>
  );
}
