import type { ChatMessage, Page } from '@group-savings/core';
import type { InfiniteData } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe, useSocketEvent } from '@/hooks';
import { queryClient, refreshReads } from '@/services/cache';
import { sendFrame, useSocket } from '@/services/socket';
import { toast } from '@/services/toast';

import { dequeue, markRefused, useOutbox } from '../outbox';

const RESEND_MS = 5000;

/** Keeps a delivered message on screen between leaving the queue and the next fetch. */
function addToHistory(message: ChatMessage): void {
  queryClient.setQueriesData<InfiniteData<Page<ChatMessage>>>(
    { queryKey: ['listMyMessages'] },
    (history) => {
      const [newest, ...older] = history?.pages ?? [];
      if (!history || !newest || newest.items.some(({ id }) => id === message.id)) return history;
      return { ...history, pages: [{ ...newest, items: [message, ...newest.items] }, ...older] };
    }
  );
}

/** Sends the queue one message at a time, so that none can overtake one that has to be resent. */
export function useChatDelivery(): void {
  const { t } = useTranslation();
  const operator = useMe().data?.operator;
  const reading = usePathname() === '/me/chat';
  const connected = useSocket((socket) => socket.connected);
  const next = useOutbox(({ queue }) => queue.find(({ refused }) => !refused));

  useEffect(() => {
    if (!connected || !next) return;
    sendFrame('message:send', next);
    const resending = setInterval(() => sendFrame('message:send', next), RESEND_MS);
    return () => clearInterval(resending);
  }, [connected, next]);

  useSocketEvent('message:new', (message) => {
    if (message.clientId === next?.clientId) {
      addToHistory(message);
      dequeue(message.clientId);
    }
    if (message.fromOperator && !operator && !reading) toast.success(t('support.replied'));
    void refreshReads(['listMyMessages', 'listChats', 'listChatMessages']);
  });

  useSocketEvent('error', ({ code, clientId }) => {
    if (clientId && code === 'bad_input') markRefused(clientId);
  });
}
