import type { AuditEntry } from '@group-savings/core/operator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, PagedTable, useAddressParam, usePaged, When } from '../kit';
import type { Input } from '../kit';

function useActionNames(): Record<string, string> {
  return useTranslation().t('audit.actions', { returnObjects: true });
}

function Deed({ action, input }: AuditEntry): ReactNode {
  const name = useActionNames()[action] ?? action;
  const sent = Object.entries(input);
  if (sent.length === 0) return name;
  return (
    <details>
      <summary>{name}</summary>
      {sent.map(([field, value]) => (
        <small key={field}>
          {field}: {JSON.stringify(value)}
        </small>
      ))}
    </details>
  );
}

export function AuditTable({ query }: Input<'listAuditEntries'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedTable
      query={usePaged('listAuditEntries', { query })}
      empty={t('audit.none')}
      columns={[
        { title: t('common.date'), cell: ({ at }) => <When time value={at} /> },
        {
          title: t('members.standing.operator'),
          cell: ({ operatorId, operatorNickname }) => (
            <a href={`#/audit?operatorId=${operatorId}`}>{operatorNickname || operatorId}</a>
          ),
        },
        { title: t('audit.action'), cell: (entry) => <Deed {...entry} /> },
        {
          title: t('audit.subject'),
          cell: ({ subject, subjectName }) =>
            subject && (
              <a href={`#/audit?subject=${encodeURIComponent(subject)}`}>
                {subjectName || subject}
              </a>
            ),
        },
        { title: t('common.reason'), cell: ({ reason }) => reason },
      ]}
    />
  );
}

export function Audit(): ReactNode {
  const { t } = useTranslation();
  const actions = Object.entries(useActionNames());
  const [action, chooseAction] = useAddressParam('action');
  const [operatorId] = useAddressParam('operatorId');
  const [subject] = useAddressParam('subject');
  return (
    <Page name="audit" hint={t('audit.hint')}>
      <div className="row">
        <select
          aria-label={t('audit.action')}
          value={action ?? ''}
          onChange={({ target }) => chooseAction(target.value)}>
          <option value="">{t('audit.everyAction')}</option>
          {actions.map(([value, name]) => (
            <option key={value} value={value}>
              {name}
            </option>
          ))}
        </select>
        {(action || operatorId || subject) && <a href="#/audit">{t('audit.clear')}</a>}
      </div>
      <AuditTable query={{ action, operatorId, subject }} />
    </Page>
  );
}
