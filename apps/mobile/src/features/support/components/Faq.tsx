import type { FaqEntry, FaqTopic } from '@group-savings/core';
import { FAQ_TOPICS } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import {
  Button,
  Card,
  Chips,
  EmptyState,
  Icon,
  PagedList,
  Screen,
  SearchPill,
  Text,
} from '@/components';
import { useDebounced, useLanguage, usePaged } from '@/hooks';

interface QuestionProps {
  entry: FaqEntry;
  open: boolean;
  onPress: () => void;
}

function Question({ entry, open, onPress }: QuestionProps): ReactNode {
  const language = useLanguage();
  return (
    <Card flush>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={onPress}
        className="flex-row items-center gap-2 p-4 active:bg-well">
        <Text tone={open ? 'brand' : 'ink'} className="flex-1 font-medium">
          {entry.question[language]}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {open && (
        <Text tone="subtle" className="px-4 pb-4">
          {entry.answer[language]}
        </Text>
      )}
    </Card>
  );
}

export function Faq(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [topic, setTopic] = useState<FaqTopic>();
  const [openId, setOpenId] = useState<string>();
  const search = useDebounced(typed.trim()) || undefined;
  const entries = usePaged('listFaq', { query: { topic, search } });

  return (
    <Screen
      scroll={false}
      title={t('account.settings.faq')}
      footer={
        <Button
          compact
          variant="tonal"
          icon="chat-outline"
          label={t('support.faq.ask')}
          onPress={() => router.push('/me/chat')}
        />
      }>
      <PagedList
        query={entries}
        header={
          <>
            <SearchPill label={t('support.faq.search')} value={typed} onChange={setTyped} />
            <Chips
              label={t('support.faq.topic')}
              options={[undefined, ...FAQ_TOPICS].map((value) => ({
                value,
                label: t(value ? `support.faq.topics.${value}` : 'common.all'),
              }))}
              value={topic}
              onChange={setTopic}
            />
          </>
        }
        renderItem={(entry) => (
          <Question
            entry={entry}
            open={entry.id === openId}
            onPress={() => setOpenId(entry.id === openId ? undefined : entry.id)}
          />
        )}
        empty={
          <EmptyState
            icon="magnify"
            title={t('support.faq.none')}
            body={t('support.faq.noneBody')}
          />
        }
      />
    </Screen>
  );
}
