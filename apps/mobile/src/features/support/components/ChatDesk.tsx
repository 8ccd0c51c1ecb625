import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Chips, EmptyState, PagedList, Screen, Text } from '@/components';
import { Byline } from '@/features/community/components/Byline';
import { usePaged, useToday } from '@/hooks';

/** What an operator sees in place of a chat of their own. */
export function ChatDesk(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [view, setView] = useState<'waiting' | 'all'>('waiting');
  const chats = usePaged('listChats', { query: { view } });
  const views = [
    { value: 'waiting', label: t('support.desk.waiting') },
    { value: 'all', label: t('common.all') },
  ] as const;

  return (
    <Screen scroll={false} title={t('support.desk.title')}>
      <PagedList
        query={chats}
        header={
          <Chips label={t('community.show')} options={views} value={view} onChange={setView} />
        }
        renderItem={({ id, nickname, waiting, lastMessage: { body, createdAt } }) => (
          <Card onPress={() => router.push(`/me/chat/${id}`)}>
            <Byline of={{ nickname, createdAt }} today={today}>
              <Badge
                tone={waiting ? 'owed' : 'gain'}
                label={t(waiting ? 'support.desk.waiting' : 'support.desk.answered')}
              />
            </Byline>
            <Text numberOfLines={2}>{body}</Text>
          </Card>
        )}
        empty={
          <EmptyState
            icon="chat-outline"
            title={t('support.desk.none')}
            body={t('support.desk.noneBody')}
          />
        }
      />
    </Screen>
  );
}
