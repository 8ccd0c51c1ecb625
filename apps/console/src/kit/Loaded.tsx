import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { failureText } from '../services/api';

import { Button } from './controls';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  return (
    <>
      {error && (
        <div className="note late row spread" role="alert">
          {failureText(error)}
          <Button variant="text" label={t('common.retry')} onClick={() => query.refetch()} />
        </div>
      )}
      {data !== undefined
        ? children(data)
        : !error && <p className="vacant">{t('common.loading')}</p>}
    </>
  );
}
