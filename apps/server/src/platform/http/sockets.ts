import type { WebSocket } from '@fastify/websocket';
import { SOCKET_CLOSE_UNAUTHORIZED, SOCKET_PATH } from '@group-savings/core';
import type { ServerFrame } from '@group-savings/core';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import * as z from 'zod';

import { ACCESS_CHANGED, EVERYONE, GAP, OPERATORS, SOCKET_EVENT } from '../bus';
import type { Platform } from '../platform';
import { BadInput, parseInput, Refusal } from '../refusal';

import { asRefusal, parseJson } from './errors';
import { bearerToken } from './handler';
import type { Authenticate, Caller } from './handler';

const HEARTBEAT_MS = 30_000;
const MAX_FRAMES_PER_HEARTBEAT = 300;
const CLOSE_AND_RECONNECT = 1013;

export type OnFrame = <Data>(
  event: string,
  shape: z.ZodType<Data>,
  handler: (data: Data, caller: Caller) => Promise<ServerFrame | void>
) => void;

interface Connection {
  socket: WebSocket;
  accessToken?: string;
  answeredPing: boolean;
  recentFrames: number;
}

const frameShape = z.object({
  event: z.string(),
  data: z.looseObject({ clientId: z.string().optional() }),
});
const authShape = z.object({ accessToken: z.string() });

export function openSockets(
  http: FastifyInstance,
  { bus, log }: Platform,
  authenticate: Authenticate
): OnFrame {
  const connections = new Set<Connection>();
  const byRecipient = new Map<string, Set<Connection>>();
  const handlers = new Map<
    string,
    (data: unknown, caller: Caller) => Promise<ServerFrame | void>
  >();

  function enrol(connection: Connection, recipient: string): void {
    const group = byRecipient.get(recipient) ?? new Set();
    byRecipient.set(recipient, group.add(connection));
    connection.socket.once('close', () => {
      group.delete(connection);
      if (group.size === 0) byRecipient.delete(recipient);
    });
  }

  async function admit(connection: Connection, accessToken: string): Promise<ServerFrame | void> {
    const caller = await authenticate(accessToken);
    if (connection.accessToken || connection.socket.readyState !== connection.socket.OPEN) return;
    connection.accessToken = accessToken;
    enrol(connection, caller.id);
    enrol(connection, EVERYONE);
    if (caller.operator) enrol(connection, OPERATORS);
    // A revocation during the first check found nobody enrolled yet.
    await authenticate(accessToken);
    return { event: 'ready', data: {} };
  }

  async function respond(
    { socket }: Connection,
    work: () => Promise<ServerFrame | void>,
    clientId?: string
  ): Promise<void> {
    try {
      const frame = await work();
      if (frame) socket.send(JSON.stringify(frame));
    } catch (error) {
      const refusal = asRefusal(error, log);
      if (refusal.status === 401) return socket.close(SOCKET_CLOSE_UNAUTHORIZED);
      socket.send(JSON.stringify({ event: 'error', data: { ...refusal.body, clientId } }));
    }
  }

  async function receive(connection: Connection, bytes: Buffer): Promise<ServerFrame | void> {
    const { event, data } = parseInput(frameShape, parseJson(bytes));
    if (event === 'auth') return admit(connection, parseInput(authShape, data).accessToken);
    if (!connection.accessToken) throw new Refusal('unauthorized');
    const caller = await authenticate(connection.accessToken);
    const handler = handlers.get(event);
    if (!handler) throw new BadInput({ event: 'invalid' });
    await respond(connection, () => handler(data, caller), data.clientId);
  }

  http.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket, request) => {
    const connection: Connection = { socket, answeredPing: true, recentFrames: 0 };
    const inOrder = pLimit(1);
    connections.add(connection);
    socket.once('close', () => connections.delete(connection));
    // One that never signs in is dropped like one that has gone silent.
    socket.on('pong', () => (connection.answeredPing = Boolean(connection.accessToken)));
    socket.on('message', (bytes: Buffer) => {
      connection.recentFrames += 1;
      if (connection.recentFrames > MAX_FRAMES_PER_HEARTBEAT) socket.close(CLOSE_AND_RECONNECT);
      else void inOrder(respond, connection, () => receive(connection, bytes));
    });
    const headerToken = bearerToken(request.headers.authorization);
    if (headerToken) void inOrder(respond, connection, () => admit(connection, headerToken));
  });

  bus.on(SOCKET_EVENT, ({ to, frame }: { to: string[]; frame: ServerFrame }) => {
    const text = JSON.stringify(frame);
    const reached = new Set(to.flatMap((recipient) => [...(byRecipient.get(recipient) ?? [])]));
    for (const { socket } of reached) socket.send(text);
  });
  bus.on(ACCESS_CHANGED, (userId: string) => {
    for (const { socket, accessToken = '' } of byRecipient.get(userId) ?? []) {
      authenticate(accessToken).catch(() => socket.close(SOCKET_CLOSE_UNAUTHORIZED));
    }
  });
  // Clients fetch what they missed when they reconnect.
  bus.on(GAP, () => connections.forEach(({ socket }) => socket.close(CLOSE_AND_RECONNECT)));

  const heartbeat = setInterval(() => {
    for (const connection of connections) {
      if (connection.answeredPing) connection.socket.ping();
      else connection.socket.terminate();
      Object.assign(connection, { answeredPing: false, recentFrames: 0 });
    }
  }, HEARTBEAT_MS).unref();
  http.addHook('onClose', async () => clearInterval(heartbeat));

  return (event, shape, handler) => {
    handlers.set(event, (data, caller) => handler(parseInput(shape, data), caller));
  };
}
