import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';

import { parseInput, Refusal } from '../refusal';
import { sameSecret, sign } from '../secrets';

import { parseJson } from './errors';
import { noticeSchema } from './routeSchema';

export const SIGNATURE_HEADER = 'x-partner-signature';

export type OnWebhook = <Notice>(
  path: string,
  shape: z.ZodType<Notice>,
  handler: (notice: Notice) => Promise<void>
) => void;

export function webhooksOf(http: FastifyInstance, secret: string): OnWebhook {
  return (path, shape, handler) => {
    http.register(async (scope) => {
      // The signature covers the bytes as they were sent.
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, sent, done) => done(null, sent));
      scope.post<{ Body?: Buffer }>(
        path,
        { schema: noticeSchema(shape, SIGNATURE_HEADER), config: { rateLimit: false } },
        async ({ body = Buffer.alloc(0), headers }, reply) => {
          const signature = String(headers[SIGNATURE_HEADER]).toLowerCase();
          if (!sameSecret(signature, sign(secret, body))) throw new Refusal('unauthorized');
          await handler(parseInput(shape, parseJson(body)));
          return reply.code(204).send();
        }
      );
    });
  };
}
