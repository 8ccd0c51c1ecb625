import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import type { StoreApi, UseBoundStore } from 'zustand';

import type { ServerEvents, ServerFrame, Tokens } from '../src';
import { SOCKET_CLOSE_UNAUTHORIZED, SOCKET_PATH } from '../src';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

type Listen<Result> = <Event extends keyof ServerEvents>(
  event: Event,
  handle: (data: ServerEvents[Event]) => void
) => Result;

export interface LiveSocket {
  useSocket: UseBoundStore<StoreApi<{ connected: boolean }>>;
  /** Returns a function that stops listening. */
  onSocketEvent: Listen<() => void>;
  useSocketEvent: Listen<void>;
  /** False when there is no connection: send again on the next `ready`. */
  sendFrame: (event: string, data: unknown) => boolean;
  /** Stays connected until the returned function is called. */
  keepSocketOpen: () => () => void;
}

interface SocketSetup {
  baseURL: string;
  currentTokens: () => Tokens | null;
  renewTokens: (expired: Tokens) => Promise<void>;
  /** The connection broke for a reason other than its token. */
  onDrop?: () => void;
}

export function createSocket({
  baseURL,
  currentTokens,
  renewTokens,
  onDrop,
}: SocketSetup): LiveSocket {
  const useSocket = create(() => ({ connected: false }));
  const listeners = new Set<(frame: ServerFrame) => void>();
  let socket: WebSocket | undefined;
  let reconnection: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function onSocketEvent<Event extends keyof ServerEvents>(
    event: Event,
    handle: (data: ServerEvents[Event]) => void
  ): () => void {
    const listener = (frame: ServerFrame): void => {
      if (frame.event === event) handle(frame.data as ServerEvents[Event]);
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  const useSocketEvent: Listen<void> = (event, handle) => {
    const latest = useRef(handle);
    useEffect(() => void (latest.current = handle));
    useEffect(() => onSocketEvent(event, (data) => latest.current(data)), [event]);
  };

  function sendFrame(event: string, data: unknown): boolean {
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
    const tokens = currentTokens();
    if (!tokens) return;

    socket = new WebSocket(baseURL.replace(/^http/, 'ws') + SOCKET_PATH);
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
      else onDrop?.();
      // The random part keeps every phone from returning at once after a restart.
      const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
      reconnection = setTimeout(connect, wait * (0.5 + Math.random() / 2));
    };
  }

  function keepSocketOpen(): () => void {
    connect();
    const stops = [
      onlineManager.subscribe((online) => (online ? connect() : disconnect())),
      // A sleeping device loses its connections without being told.
      focusManager.subscribe((focused) => focused && onlineManager.isOnline() && connect()),
      disconnect,
    ];
    return () => stops.forEach((stop) => stop());
  }

  return { useSocket, onSocketEvent, useSocketEvent, sendFrame, keepSocketOpen };
}
