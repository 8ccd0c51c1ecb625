import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Chips, EmptyState, ListRow, PagedList, Screen } from '@/components';
import { useLanguage, usePaged, useToday } from '@/hooks';

import { PostCard } from './PostCard';

const KINDS = [undefined, 'user', 'article', 'mine'] as const;

export function Feed(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [kind, setKind] = useState<(typeof KINDS)[number]>();
  const posts = usePaged('listPosts', { query: { kind, language } });
  const write = {
    label: t('community.write.action'),
    onPress: () => router.push('/community/new'),
  };

  return (
    <Screen
      root
      scroll={false}
      title={t('common.tabs.community')}
      action={{ icon: 'square-edit-outline', ...write }}>
      <PagedList
        query={posts}
        header={
          <>
            <Card flush>
              <ListRow
                icon="party-popper"
                tone="owed"
                title={t('points.events.title')}
                subtitle={t('points.events.subtitle')}
                onPress={() => router.push('/events')}
              />
            </Card>
            <Chips
              label={t('community.show')}
              options={KINDS.map((value) => ({
                value,
                label: t(value ? `community.kinds.${value}` : 'common.all'),
              }))}
              value={kind}
              onChange={setKind}
            />
          </>
        }
        renderItem={(post) => <PostCard post={post} today={today} />}
        empty={
          <EmptyState
            icon="forum-outline"
            title={t('community.none')}
            {...(kind !== 'article' && { body: t('community.noneBody'), action: write })}
          />
        }
      />
    </Screen>
  );
}
