import { once } from 'node:events';

import { SOCKET_PATH } from '@group-savings/core';
import WebSocket from 'ws';

import type { Client } from './client';

/** A signed-in socket that keeps what it hears. */
export async function openSocket({ url, accessToken }: Client) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}${SOCKET_PATH}`);
  const unread: ReturnType<typeof JSON.parse>[] = [];
  socket.on('message', (bytes) => unread.push(JSON.parse(String(bytes))));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  const send = (event: string, data: unknown) => socket.send(JSON.stringify({ event, data }));

  /** The data of the oldest unread frame of this event, waiting for one if need be. */
  async function next(event: string) {
    for (;;) {
      const index = unread.findIndex((frame) => frame.event === event);
      if (index >= 0) return unread.splice(index, 1)[0].data;
      const code = await Promise.race([once(socket, 'message'), closed]);
      if (typeof code === 'number') throw new Error(`The socket closed with ${code}`);
    }
  }

  await once(socket, 'open');
  send('auth', { accessToken });
  await next('ready');
  return { send, next, unread, closed, close: () => socket.close() };
}
