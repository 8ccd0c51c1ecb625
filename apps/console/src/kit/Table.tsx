import type { Page } from '@group-savings/core';
import type { Paged } from '@group-savings/core/client';
import type { Key, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './controls';
import { Loaded } from './Loaded';

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  /** Aligns to the right, as figures are. */
  end?: boolean;
}

interface TableLook<Row> {
  columns: Column<Row>[];
  actions?: (row: Row) => ReactNode;
  empty?: string;
  /** For rows that have no `id`. */
  keyOf?: (row: Row) => Key;
}

export function Table<Row extends object>({
  rows,
  columns,
  actions,
  empty,
  keyOf,
}: TableLook<NoInfer<Row>> & { rows: readonly Row[] }): ReactNode {
  const { t } = useTranslation();
  if (rows.length === 0)
    return (
      <div className="card table">
        <p className="vacant">{empty}</p>
      </div>
    );
  return (
    <div className="card table" tabIndex={0}>
      <table>
        <thead>
          <tr>
            {columns.map(({ title, end }) => (
              <th key={title} className={end ? 'end' : undefined}>
                {title}
              </th>
            ))}
            {actions && (
              <th>
                <span className="unseen">{t('common.actions')}</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={keyOf?.(row) ?? ('id' in row ? String(row.id) : index)}>
              {columns.map(({ title, cell, end }) => (
                <td key={title} className={end ? 'end' : undefined}>
                  {cell(row) ?? '—'}
                </td>
              ))}
              {actions && (
                <td>
                  <div className="row end">{actions(row)}</div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function PagedTable<Answer extends Page<object>>({
  query,
  ...look
}: TableLook<NoInfer<Answer['items'][number]>> & { query: Paged<Answer> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Loaded query={query}>
        {() => <Table<Answer['items'][number]> rows={query.items} {...look} />}
      </Loaded>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.more')}
          disabled={query.isFetching}
          onClick={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
