import { maxHeaderSize } from 'node:http';

import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MINUTE_MS } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import fastify from 'fastify';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Platform } from '../platform';
import { Refusal } from '../refusal';
import { isSandbox } from '../settings';

import { asRefusal, parseJson } from './errors';
import { servePages } from './pages';
import { ERROR_SCHEMA } from './routeSchema';

const BODY_LIMIT_BYTES = 256 * 1024;
const FRAME_LIMIT_BYTES = 16 * 1024;
const REQUESTS_PER_MINUTE = 1200;
const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

export async function createHttpServer({ settings, log, db }: Platform): Promise<FastifyInstance> {
  function refuse(error: unknown, _: FastifyRequest, reply: FastifyReply): FastifyReply {
    const refusal = asRefusal(error, log);
    return reply.code(refusal.status).send(refusal.body);
  }

  const http = fastify({
    loggerInstance: log as FastifyBaseLogger,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: MINUTE_MS,
    trustProxy: settings.TRUST_PROXY,
    frameworkErrors: refuse,
    // An id of any length reaches its route, which checks the caller first.
    routerOptions: { maxParamLength: maxHeaderSize },
  });
  http.decorateRequest('caller', null);
  http.addSchema(ERROR_SCHEMA);
  // Requests are checked by the contract's own shapes; their JSON schemas only describe them.
  http.setValidatorCompiler(() => () => true);

  // Clients label an empty body in many ways, and every body here is JSON.
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('*', { parseAs: 'buffer' }, async (_: FastifyRequest, bytes: Buffer) =>
    parseJson(bytes)
  );
  http.setErrorHandler(refuse);
  http.setNotFoundHandler(async () => {
    throw new Refusal('not_found');
  });

  await http.register(websocket, { options: { maxPayload: FRAME_LIMIT_BYTES } });
  await http.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    // Carriers put many phones behind one address.
    keyGenerator: (request) => request.caller?.id ?? request.ip,
    allowList: (request) => isSandbox(settings) && LOOPBACK.test(request.ip),
  });
  await http.register(swagger, {
    openapi: {
      info: { title: 'Group Savings', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => String($id) },
  });

  http.get('/health', { schema: { summary: '200 when ready', tags: ['public'] } }, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });
  http.get('/openapi.json', { schema: { hide: true } }, async () => http.swagger());
  servePages(http);
  return http;
}
