import type { Access, Route } from '@group-savings/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Queries, Tx } from '../database';
import type { Platform } from '../platform';
import { parseInput, Refusal } from '../refusal';
import { auditEntries } from '../tables';

import { auditedInput, reasonIn } from './audit';
import { commitOnce, commitPlainly } from './commit';
import { allRoutes, bearerToken } from './handler';
import type { AllRoutes, Authenticate, Call, Caller, Handler } from './handler';
import { idempotencyHeader, routeSchema } from './routeSchema';
import { openSockets } from './sockets';
import type { OnFrame } from './sockets';
import { webhooksOf } from './webhooks';
import type { OnWebhook } from './webhooks';

const PUBLIC_WRITES_PER_MINUTE = 60;

export interface Api {
  handle<Name extends keyof AllRoutes>(name: Name, handler: Handler<AllRoutes[Name]>): void;
  onFrame: OnFrame;
  onWebhook: OnWebhook;
}

function admit(caller: Caller, access: Access): Caller {
  if (access === 'operator' && !caller.operator) throw new Refusal('forbidden');
  if (access === 'member' && !caller.verified) throw new Refusal('not_verified');
  return caller;
}

function inputOf(route: Route, request: FastifyRequest): Record<string, unknown> {
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw new Refusal('not_found');
  return {
    params: params?.data,
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
  };
}

function serve<R extends Route>(
  platform: Platform,
  name: string,
  route: R,
  handler: Handler<R>
): (request: FastifyRequest, reply: FastifyReply) => Promise<unknown> {
  // A download changes nothing, but it takes data away.
  const audited = route.access === 'operator' && (route.method !== 'GET' || route.produces);

  return async (request, reply) => {
    const { caller } = request;
    const input = inputOf(route, request);
    const key =
      route.idempotent && parseInput(idempotencyHeader, request.headers)['idempotency-key'];
    const reason = audited ? reasonIn(request.body ?? request.query) : null;
    let committed = false;

    async function audit<Result>(queries: Queries, result: Result): Promise<Result> {
      if (!audited || !caller) return result;
      const act = { operatorId: caller.id, action: name, reason, at: platform.clock.now() };
      await queries.insert(auditEntries).values({ ...act, ...auditedInput(input, result) });
      return result;
    }

    function commit(
      work: (tx: Tx) => Promise<unknown>,
      finish?: (id: string) => Promise<unknown>
    ): Promise<unknown> {
      committed = true;
      const auditedWork = async (tx: Tx): Promise<unknown> => audit(tx, await work(tx));
      return key && caller
        ? commitOnce(platform, { userId: caller.id, route: name, key, input }, auditedWork, finish)
        : commitPlainly(platform, auditedWork, finish);
    }

    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    const answer = await handler({ ...input, caller, commit, reply } as unknown as Call<R>);
    if (audited && !committed) await audit(platform.db, answer);
    if (route.produces && !reply.hasHeader('content-type')) reply.type(route.produces);
    return route.response || route.produces ? answer : reply.code(204).send();
  };
}

export function createApi(
  http: FastifyInstance,
  platform: Platform,
  authenticate: Authenticate,
  webhookSecret: string
): Api {
  return {
    onFrame: openSockets(http, platform, authenticate),
    onWebhook: webhooksOf(http, webhookSecret),
    handle(name, handler) {
      const route: Route = allRoutes[name];
      const isPublic = route.access === 'public';
      const identify = async (request: FastifyRequest): Promise<void> => {
        const caller = await authenticate(bearerToken(request.headers.authorization));
        request.caller = admit(caller, route.access);
      };
      const isPublicWrite = isPublic && route.method !== 'GET';
      http.route({
        method: route.method,
        url: route.path,
        schema: routeSchema(name, route),
        bodyLimit: route.bodyLimitBytes,
        config: isPublicWrite ? { rateLimit: { max: PUBLIC_WRITES_PER_MINUTE } } : {},
        onRequest: isPublic ? [] : [identify],
        handler: serve(platform, name, route, handler as unknown as Handler<Route>),
      });
    },
  };
}
