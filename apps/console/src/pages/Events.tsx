import { koreanDay } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, NumberField, Page, PagedTable, Points, TextField, usePaged, When } from '../kit';

export function Events(): ReactNode {
  const { t } = useTranslation();
  const events = usePaged('listAllEvents');
  const fields = (
    <>
      <TextField name="title" label={t('points.events.title')} />
      <TextField optional name="description" rows={3} label={t('points.events.description')} />
      <NumberField name="points" label={t('points.points')} />
      <div className="columns">
        <TextField name="firstDay" type="date" label={t('points.events.firstDay')} />
        <TextField name="lastDay" type="date" label={t('points.events.lastDay')} />
      </div>
    </>
  );
  return (
    <Page
      name="events"
      action={
        <Action route="createEvent" variant="filled" label={t('points.events.add')}>
          {fields}
        </Action>
      }>
      <PagedTable
        query={events}
        empty={t('points.events.none')}
        columns={[
          { title: t('points.events.title'), cell: ({ title }) => title },
          { title: t('points.points'), end: true, cell: ({ points }) => <Points value={points} /> },
          { title: t('points.events.firstDay'), cell: ({ startsAt }) => <When value={startsAt} /> },
          { title: t('points.events.lastDay'), cell: ({ endsAt }) => <When value={endsAt} /> },
        ]}
        actions={({ id, startsAt, endsAt, ...event }) => (
          <Action
            route="changeEvent"
            params={{ id }}
            initial={{ ...event, firstDay: koreanDay(startsAt), lastDay: koreanDay(endsAt) }}
            label={t('common.edit')}
            submitLabel={t('common.save')}>
            {fields}
          </Action>
        )}
      />
    </Page>
  );
}
