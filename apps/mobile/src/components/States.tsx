import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnline } from '@/hooks';
import { probeServer } from '@/services/connection';
import { ApiFailure, failureText } from '@/services/failure';

import type { Action } from './Button';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './Icon';
import { Text } from './Text';

export function Skeleton({ rows = 3 }: { rows?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-2">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} className="flex-row items-center">
          <View className="h-11 w-11 rounded-full bg-line" />
          <View className="flex-1 gap-2 p-2">
            <View className="h-4 w-3/4 rounded-full bg-line" />
            <View className="h-3 w-1/2 rounded-full bg-well" />
          </View>
        </Card>
      ))}
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  body?: string;
  action?: Action;
}

export function EmptyState({ icon, title, body, action }: EmptyProps): ReactNode {
  return (
    <View className="items-center gap-4 px-4 py-8">
      <IconDisc name={icon} size={64} />
      <View className="max-w-full gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {body ? (
          <Text variant="label" tone="subtle" className="text-center">
            {body}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="tonal" {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <EmptyState
      icon={online ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={t('common.loadFailed')}
      body={online ? failureText(error) : t('common.unreachable')}
      action={{ label: t('common.retry'), onPress: online ? onRetry : probeServer }}
    />
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws a read's data, or why there is none yet. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { data, error, isPaused, refetch } = query;
  // Cached data outlasts an outage, but not the server's word that it is gone or forbidden.
  const refused = error instanceof ApiFailure && !error.temporary;
  if (data !== undefined && !refused) return children(data);
  return error || isPaused ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;
}
