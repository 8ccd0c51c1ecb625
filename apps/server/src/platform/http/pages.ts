import { existsSync } from 'node:fs';
import { join } from 'node:path';

import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { APP_FOLDER, CONSOLE_FOLDER } from '../paths';
import { Refusal } from '../refusal';

const SITES = [
  { name: 'App', prefix: '/app', root: APP_FOLDER },
  { name: 'Console', prefix: '/console', root: CONSOLE_FOLDER },
];

export function builtSites(): typeof SITES {
  return SITES.filter(({ root }) => existsSync(join(root, 'index.html')));
}

async function serveSite(scope: FastifyInstance, { root }: { root: string }): Promise<void> {
  await scope.register(helmet, {
    contentSecurityPolicy: {
      // Upgrading would blank the page over plain HTTP, and picked photos are data or blob addresses.
      directives: { upgradeInsecureRequests: null, imgSrc: ["'self'", 'data:', 'blob:'] },
    },
  });
  await scope.register(compress, { encodings: ['gzip'] });
  await scope.register(files, { root });
  scope.setNotFoundHandler(async (request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage && request.url !== scope.prefix) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}

export function servePages(http: FastifyInstance): void {
  const sites = builtSites();
  for (const site of sites) http.register(serveSite, site);
  const [first] = sites;
  if (!first) return;
  http.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect(`${first.prefix}/`));
}
