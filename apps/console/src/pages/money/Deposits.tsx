import { DEPOSIT_STATUSES, wonText } from '@group-savings/core';
import type { DepositStatus } from '@group-savings/core';
import type { MemberDeposit } from '@group-savings/core/operator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, Badge, MemberLink, PagedTable, usePaged, When, Won } from '../../kit';
import type { Tone } from '../../kit';

import { useStatusFilter } from './useStatusFilter';

const TONES: Record<DepositStatus, Tone> = {
  due: 'owed',
  pending: 'brand',
  confirmed: 'gain',
  overdue: 'late',
  covered: 'late',
};

function Aside({
  kind,
  amount,
}: {
  kind: 'fee' | 'waived' | 'covered';
  amount: number;
}): ReactNode {
  const { t } = useTranslation();
  return amount > 0 && <small>{t(`money.deposits.${kind}`, { amount: wonText(amount) })}</small>;
}

function DepositActions({
  id,
  status,
  nickname,
  paid,
  lateInterest,
  outstanding,
}: MemberDeposit): ReactNode {
  const { t } = useTranslation();
  // Interest is the last part of a deposit to be paid.
  const unpaidInterest = Math.min(lateInterest, outstanding);
  if (status === 'pending')
    return (
      <Action route="confirmDeposit" params={{ id }} label={t('money.deposits.confirm')}>
        <p>{t('money.deposits.confirmHint', { nickname, amount: wonText(paid) })}</p>
      </Action>
    );
  return (
    unpaidInterest > 0 && (
      <Action route="waiveInterest" params={{ id }} label={t('money.deposits.waive')}>
        <p>{t('money.deposits.waiveHint', { nickname, amount: wonText(unpaidInterest) })}</p>
      </Action>
    )
  );
}

export function Deposits({ memberId }: { memberId?: string }): ReactNode {
  const { t } = useTranslation();
  const [chosen, filter] = useStatusFilter('deposits', DEPOSIT_STATUSES, (choice) =>
    t(`money.deposits.statuses.${choice}`)
  );
  return (
    <>
      {filter}
      <PagedTable
        query={usePaged('listDeposits', { query: { memberId, status: chosen } })}
        empty={t('money.deposits.none')}
        actions={(deposit) => <DepositActions key={deposit.status} {...deposit} />}
        columns={[
          { title: t('money.deposits.dueDay'), cell: ({ dueAt }) => <When value={dueAt} /> },
          {
            title: t('common.member'),
            cell: (deposit) => <MemberLink id={deposit.memberId} nickname={deposit.nickname} />,
          },
          {
            title: t('money.deposits.stage'),
            cell: ({ stageId, stageName, round }) => (
              <>
                <a href={`#/stages?id=${stageId}`}>{stageName}</a>
                <small>{t('money.deposits.round', { round })}</small>
              </>
            ),
          },
          {
            title: t('common.amount'),
            end: true,
            cell: ({ amount, fee }) => (
              <>
                <Won value={amount} />
                <Aside kind="fee" amount={fee} />
              </>
            ),
          },
          {
            title: t('money.deposits.interest'),
            end: true,
            cell: ({ lateInterest, waivedInterest }) => (
              <>
                <Won value={lateInterest} />
                <Aside kind="waived" amount={waivedInterest} />
              </>
            ),
          },
          {
            title: t('money.deposits.outstanding'),
            end: true,
            cell: ({ outstanding }) => <Won value={outstanding} />,
          },
          {
            title: t('common.status'),
            cell: ({ status, coveredAmount }) => (
              <>
                <Badge tone={TONES[status]} label={t(`money.deposits.statuses.${status}`)} />
                <Aside kind="covered" amount={coveredAmount} />
              </>
            ),
          },
        ]}
      />
    </>
  );
}
