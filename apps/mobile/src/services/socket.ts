import type { ServerEvents, ServerFrame } from '@group-savings/core';
import { SOCKET_CLOSE_UNAUTHORIZED, SOCKET_PATH } from '@group-savings/core';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { useSession } from '@/stores/session';

import { serverAddress } from './address';
import { renewTokens } from './api';
import { probeServer } from './connection';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

export const useSocket = create(() => ({ connected: false }));

const listeners = new Set<(frame: ServerFrame) => void>();
let socket: WebSocket | undefined;
let reconnection: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

/** Returns a function that stops listening. */
export function onSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  handle: (data: ServerEvents[Event]) => void
): () => void {
  const listener = (frame: ServerFrame): void => {
    if (frame.event === event) handle(frame.data as ServerEvents[Event]);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** False when there is no connection: send again on the next `ready`. */
export function sendFrame(event: string, data: unknown): boolean {
  const { connected } = useSocket.getState();
  if (connected) socket?.send(JSON.stringify({ event, data }));
  return connected;
}

function disconnect(): void {
  clearTimeout(reconnection);
  if (socket) socket.onopen = socket.onmessage = socket.onclose = null;
  socket?.close();
  socket = undefined;
  useSocket.setState({ connected: false });
}

function connect(): void {
  disconnect();
  const { tokens } = useSession.getState();
  if (!tokens) return;

  socket = new WebSocket(serverAddress(SOCKET_PATH).replace(/^http/, 'ws'));
  socket.onopen = () =>
    socket?.send(JSON.stringify({ event: 'auth', data: { accessToken: tokens.accessToken } }));
  socket.onmessage = ({ data }) => {
    const frame = JSON.parse(String(data)) as ServerFrame;
    if (frame.event === 'ready') {
      failures = 0;
      useSocket.setState({ connected: true });
    }
    listeners.forEach((listener) => listener(frame));
  };
  socket.onclose = ({ code }) => {
    disconnect();
    // A refresh that fails for now is tried again after the next refused connection.
    if (code === SOCKET_CLOSE_UNAUTHORIZED) renewTokens(tokens).catch(() => undefined);
    else probeServer();
    // The random part keeps every phone from returning at once after a restart.
    const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
    reconnection = setTimeout(connect, wait * (0.5 + Math.random() / 2));
  };
}

/** Stays connected until the returned function is called. */
export function keepSocketOpen(): () => void {
  connect();
  const stopWatching = onlineManager.subscribe((online) => (online ? connect() : disconnect()));
  return () => {
    stopWatching();
    disconnect();
  };
}
