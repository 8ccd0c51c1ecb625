import type { WalletTxn, Withdrawal } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips, EmptyState, Loaded, PagedList, Screen } from '@/components';
import { ArrearsNote } from '@/features/assurance/components/ArrearsNote';
import { usePaged, useRead } from '@/hooks';
import { refreshReads } from '@/services/cache';

import { Balance, DailyPoints } from './Balance';
import { EntryRow, WithdrawalRow } from './historyRows';
import { PrepaidCredit } from './PrepaidCredit';

const LISTS = ['entries', 'withdrawals'] as const;

const refetch = (): Promise<void> =>
  refreshReads(['getWallet', 'listWalletHistory', 'listMyWithdrawals']);

export function WalletOverview(): ReactNode {
  const { t } = useTranslation();
  const wallet = useRead('getWallet');
  const [list, setList] = useState<(typeof LISTS)[number]>('entries');
  const entries = usePaged('listWalletHistory');
  const withdrawals = usePaged(
    'listMyWithdrawals',
    { query: {} },
    { enabled: list === 'withdrawals' }
  );

  return (
    <Screen title={t('wallet.title')} scroll={false}>
      <PagedList<WalletTxn | Withdrawal>
        query={{ ...(list === 'entries' ? entries : withdrawals), refetch }}
        header={
          <>
            <Loaded query={wallet}>
              {(data) => (
                <>
                  <ArrearsNote {...data} />
                  <Balance {...data} />
                  <DailyPoints {...data} />
                </>
              )}
            </Loaded>
            <PrepaidCredit />
            <Chips
              label={t('wallet.lists.label')}
              options={LISTS.map((value) => ({ value, label: t(`wallet.lists.${value}`) }))}
              value={list}
              onChange={setList}
            />
          </>
        }
        renderItem={(item) =>
          'type' in item ? <EntryRow {...item} /> : <WithdrawalRow {...item} />
        }
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t(`wallet.${list}.empty`)}
            body={t(`wallet.${list}.emptyBody`)}
          />
        }
      />
    </Screen>
  );
}
