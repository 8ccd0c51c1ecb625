import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, Tabs } from '../kit';

import { Arrears } from './money/Arrears';
import { CardRefunds } from './money/CardRefunds';
import { Deposits } from './money/Deposits';
import { Holidays } from './money/Holidays';
import { LedgerExport } from './money/LedgerExport';
import { Transfers } from './money/Transfers';
import { Withdrawals } from './money/Withdrawals';

export function Money(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page name="money">
      <Tabs
        labelOf={(tab) => t(`money.tabs.${tab}`)}
        panels={{
          transfers: <Transfers />,
          deposits: <Deposits />,
          arrears: <Arrears />,
          withdrawals: <Withdrawals />,
          refunds: <CardRefunds />,
          holidays: <Holidays />,
          ledger: <LedgerExport />,
        }}
      />
    </Page>
  );
}
