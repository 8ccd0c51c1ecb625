import { koreanDay, monthOf } from '@group-savings/core';
import { operatorRoutes } from '@group-savings/core/operator';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, call, Card, failureText, Loaded, TextField, toast, useRead } from '../../kit';
import type { Input } from '../../kit';

async function download(query: Input<'exportLedger'>['query']): Promise<void> {
  try {
    const file = (await call('exportLedger', { query }, { download: true })) as Blob;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = `ledger_${query.firstDay}_${query.lastDay}.csv`;
    link.click();
    URL.revokeObjectURL(link.href);
    toast.hide();
  } catch (error) {
    toast.error(failureText(error));
  }
}

function PeriodForm({ today }: { today: string }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { firstDay: monthOf(today), lastDay: today, reason: '' },
    resolver: zodResolver(operatorRoutes.exportLedger.query),
  });
  return (
    <FormProvider {...form}>
      <form className="stack" noValidate onSubmit={form.handleSubmit(download)}>
        <div className="columns">
          <TextField name="firstDay" type="date" label={t('points.events.firstDay')} />
          <TextField name="lastDay" type="date" label={t('points.events.lastDay')} />
          <TextField name="reason" label={t('common.reason')} hint={t('common.reasonHint')} />
        </div>
        <div className="row end">
          <Button
            type="submit"
            variant="filled"
            label={t('money.ledger.download')}
            disabled={form.formState.isSubmitting}
          />
        </div>
      </form>
    </FormProvider>
  );
}

export function LedgerExport(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('money.tabs.ledger')} hint={t('money.ledger.hint')}>
      <Loaded query={useRead('getService')}>
        {({ now }) => <PeriodForm today={koreanDay(now)} />}
      </Loaded>
    </Card>
  );
}
