import { DrizzleQueryError } from 'drizzle-orm';

interface DatabaseFault {
  code?: string;
  constraint?: string;
  message?: string;
}

/** What the database said, or nothing for any other error. */
export function databaseFault(error: unknown): DatabaseFault {
  return (error instanceof DrizzleQueryError && error.cause) || {};
}
