import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, PagedList, Screen } from '@/components';
import { usePaged } from '@/hooks';

import { useMarkRead } from '../hooks/useMarkRead';

import { BlockedRemindersNote } from './BlockedRemindersNote';
import { NoticeRow } from './NoticeRow';

export function Inbox(): ReactNode {
  const { t } = useTranslation();
  const notices = usePaged('listNotices', { query: {} });
  const isFresh = useMarkRead(notices.items);

  return (
    <Screen title={t('inbox.title')} scroll={false}>
      <BlockedRemindersNote className="mx-4 mt-3" />
      <PagedList
        query={notices}
        renderItem={(notice) => (
          <Card flush>
            <NoticeRow notice={notice} fresh={isFresh(notice)} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('inbox.empty.title')}
            body={t('inbox.empty.body')}
          />
        }
      />
    </Screen>
  );
}
