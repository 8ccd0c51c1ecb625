import { MINUTE_MS } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, Card, InstantField, Loaded, Page, useDates, useRead } from '../kit';

import { ClockJumps } from './sandbox/ClockJumps';
import { PartnerFaults } from './sandbox/PartnerFaults';
import { BankTransfers, CardCharges, ResetCodes } from './sandbox/partnerRecords';

export function Sandbox(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const sandbox = useRead('getSandbox', {}, { refetchInterval: MINUTE_MS });
  return (
    <Page name="sandbox" hint={t('sandbox.hint')}>
      <Loaded query={sandbox}>
        {({ now, faults }) => (
          <>
            <Card
              title={t('sandbox.clock.title')}
              hint={t('sandbox.clock.hint')}
              action={
                <Action
                  route="moveClock"
                  initial={{ now }}
                  label={t('sandbox.clock.pick')}
                  submitLabel={t('sandbox.clock.move')}>
                  <InstantField name="now" label={t('sandbox.clock.title')} />
                </Action>
              }>
              <p className="figure">
                {dates.fullDay(now)} {dates.time(now)}
              </p>
              <ClockJumps />
            </Card>
            <BankTransfers />
            <PartnerFaults faults={faults} />
            <div className="columns">
              <CardCharges />
              <ResetCodes />
            </div>
          </>
        )}
      </Loaded>
    </Page>
  );
}
