import { randomId } from '@group-savings/core/client';

import { accountStore } from '@/stores/accountStore';

export interface QueuedMessage {
  clientId: string;
  body: string;
  /** The server will never take it, so it no longer holds up the rest. */
  refused?: boolean;
}

/** Chat messages that the server has not yet acknowledged, oldest first. */
export const useOutbox = accountStore<{ queue: QueuedMessage[] }>('chatOutbox', { queue: [] });

function changeQueue(change: (queue: QueuedMessage[]) => QueuedMessage[]): void {
  useOutbox.setState(({ queue }) => ({ queue: change(queue) }));
}

export function enqueue(body: string): void {
  changeQueue((queue) => [...queue, { clientId: randomId(), body }]);
}

export function dequeue(clientId: string): void {
  changeQueue((queue) => queue.filter((message) => message.clientId !== clientId));
}

export function markRefused(clientId: string): void {
  changeQueue((queue) =>
    queue.map((message) =>
      message.clientId === clientId ? { ...message, refused: true } : message
    )
  );
}
