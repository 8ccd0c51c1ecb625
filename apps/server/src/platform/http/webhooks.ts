import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';

import { parseInput, Refusal } from '../refusal';
import { sameSecret, sign } from '../secrets';

import { parseJson } from './errors';

export const SIGNATURE_HEADER = 'x-partner-signature';

export type OnWebhook = <Notice>(
  path: string,
  shape: z.ZodType<Notice>,
  handler: (notice: Notice) => Promise<void>
) => void;

export function webhooksOf(http: FastifyInstance, secret: string): OnWebhook {
  return (path, shape, handler) => {
    http.register(async (scope) => {
      // The signature covers the text as it was sent.
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'string' }, (_, text, done) => done(null, text));
      const schema = { summary: 'A signed notice from a partner', tags: ['partner'] };
      scope.post<{ Body?: string }>(
        path,
        { schema, config: { rateLimit: false } },
        async ({ body = '', headers }, reply) => {
          const signature = String(headers[SIGNATURE_HEADER]).toLowerCase();
          if (!sameSecret(signature, sign(secret, body))) throw new Refusal('unauthorized');
          await handler(parseInput(shape, parseJson(body)));
          return reply.code(204).send();
        }
      );
    });
  };
}
