import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Fact, Facts, Loaded, Note, useRead, Won } from '../../kit';

export function BookCards(): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useRead('getBooks')}>
      {({ balanced, bank, fundBalance, fundCovering, fundExposure }) => (
        <div className="columns">
          <Card title={t('today.books.title')}>
            <Facts>
              <Fact label={t('today.books.ledger')}>
                <Badge
                  tone={balanced ? 'gain' : 'late'}
                  label={t(`today.books.${balanced ? 'balanced' : 'unbalanced'}`)}
                />
              </Fact>
              <Fact label={t('today.books.bank')}>
                {bank.agrees === null ? (
                  <Badge tone="owed" label={t('today.books.silent')} />
                ) : (
                  <Badge
                    tone={bank.agrees ? 'gain' : 'late'}
                    label={t(`today.books.${bank.agrees ? 'agrees' : 'differs'}`)}
                  />
                )}
              </Fact>
              <Fact label={t('today.books.inBooks')}>
                <Won value={bank.inBooks} />
              </Fact>
              <Fact label={t('today.books.atBank')}>
                {bank.atBank === null ? null : <Won value={bank.atBank} />}
              </Fact>
              {bank.inFlight > 0 && (
                <Fact label={t('today.books.inFlight')} hint={t('today.books.inFlightHint')}>
                  <Won value={bank.inFlight} />
                </Fact>
              )}
            </Facts>
          </Card>
          <Card
            title={t('today.fund.title')}
            action={<a href="#/money?tab=arrears">{t('money.tabs.arrears')}</a>}>
            {fundBalance < 0 && (
              <Note tone="late">
                {t('today.fund.overdrawn', { amount: wonText(-fundBalance) })}
              </Note>
            )}
            <Facts>
              <Fact label={t('today.fund.balance')}>
                <Won value={fundBalance} tone={fundBalance < 0 ? 'late' : undefined} />
              </Fact>
              <Fact label={t('today.fund.covering')}>
                <Won value={fundCovering} />
              </Fact>
              <Fact label={t('today.fund.exposure')} hint={t('today.fund.exposureHint')}>
                <Won value={fundExposure} />
              </Fact>
              {fundExposure > 0 && (
                <Fact label={t('today.fund.share')}>
                  {Math.floor((Math.max(fundBalance, 0) * 100) / fundExposure)}%
                </Fact>
              )}
            </Facts>
          </Card>
        </div>
      )}
    </Loaded>
  );
}
