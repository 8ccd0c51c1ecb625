import type { ChatMessage, Page } from '@group-savings/core';
import type { ReactElement, ReactNode } from 'react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button, Loaded, Skeleton, Text } from '@/components';
import type { Paged } from '@/hooks';
import { useDates } from '@/hooks';

import type { QueuedMessage } from '../outbox';
import { dequeue } from '../outbox';

type Line = ChatMessage | QueuedMessage;

const BUBBLES = {
  theirs: {
    side: 'items-start pr-10',
    ground: 'rounded-bl-md border border-line bg-card',
    tone: 'ink',
  },
  ours: { side: 'items-end pl-10', ground: 'rounded-br-md bg-brand', tone: 'on-brand' },
  queued: { side: 'items-end pl-10', ground: 'rounded-br-md bg-brand-soft', tone: 'ink' },
} as const;

interface BubbleProps {
  look: keyof typeof BUBBLES;
  body: string;
  caption: string;
  children?: ReactNode;
}

function Bubble({ look, body, caption, children }: BubbleProps): ReactNode {
  const { side, ground, tone } = BUBBLES[look];
  return (
    <View className={`gap-1 pt-3 ${side}`}>
      <View className={`max-w-full rounded-2xl px-4 py-2 ${ground}`}>
        <Text selectable tone={tone}>
          {body}
        </Text>
      </View>
      <Text variant="caption" tone="subtle">
        {caption}
      </Text>
      {children}
    </View>
  );
}

interface Props {
  history: Paged<Page<ChatMessage>>;
  /** The name on the other side's messages. */
  otherName: string;
  asOperator?: boolean;
  queue?: QueuedMessage[];
  /** Stands above the first message. */
  opening?: ReactNode;
}

export function Conversation({
  history,
  otherName,
  asOperator = false,
  queue = [],
  opening,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const list = useRef<FlatList<Line>>(null);
  const stored = new Set(history.items.map(({ clientId }) => clientId));
  const lines: Line[] = [
    ...queue.filter(({ clientId }) => !stored.has(clientId)).reverse(),
    ...history.items,
  ];

  const newestId = lines[0]?.clientId;
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [newestId]);

  function renderLine({ item: line }: { item: Line }): ReactElement {
    if (!('id' in line)) {
      return (
        <Bubble
          look="queued"
          body={line.body}
          caption={t(line.refused ? 'support.refused' : 'support.queued')}>
          {line.refused && (
            <Button
              compact
              variant="text"
              label={t('common.delete')}
              onPress={() => dequeue(line.clientId)}
            />
          )}
        </Bubble>
      );
    }
    const ours = line.fromOperator === asOperator;
    const caption = `${ours ? t('support.sent') : otherName} · ${dates.dayAndTime(line.createdAt)}`;
    return <Bubble look={ours ? 'ours' : 'theirs'} body={line.body} caption={caption} />;
  }

  return (
    <FlatList
      inverted
      ref={list}
      role="log"
      aria-label={t('support.messages')}
      tabIndex={0}
      data={lines}
      keyExtractor={({ clientId }) => clientId}
      renderItem={renderLine}
      onEndReached={() =>
        history.hasNextPage && !history.isFetchingNextPage && history.fetchNextPage()
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, padding: 16 }}
      ListFooterComponentStyle={{ flexGrow: 1 }}
      ListFooterComponent={
        history.hasNextPage ? (
          <View>{history.isFetchingNextPage && <Skeleton rows={1} />}</View>
        ) : (
          <View className="gap-4">
            {opening}
            <Loaded query={history}>{() => null}</Loaded>
          </View>
        )
      }
    />
  );
}
