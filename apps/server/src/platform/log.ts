import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import pino from 'pino';
import type { DestinationStream, Logger } from 'pino';

import { databaseFault } from './database/faults';
import type { Settings } from './settings';

/** Database errors quote the values that were sent, so only their codes and SQL are kept. */
export function describeError(error: unknown): string {
  if (!(error instanceof DrizzleQueryError)) return String(error);
  const { code, constraint, message } = databaseFault(error);
  const quotesValues = code?.startsWith('22');
  const cause = constraint ?? (quotesValues ? 'bad value' : message);
  return `Database error ${code} (${cause}) in: ${error.query.slice(0, 2000)}`;
}

export function createLog(
  settings: Settings,
  destination: DestinationStream = process.stderr
): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: (error: Error) => ({
      message: describeError(error),
      stack: error.stack?.replace(error.message, ''),
    }),
  };
  return pino({ level: settings.LOG_LEVEL, serializers }, destination);
}
