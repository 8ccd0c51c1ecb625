import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import * as z from 'zod';

// A backup is gzipped lines of JSON: a heading, batches of rows, and an ending. It holds no
// definitions, as a dump of the embedded database's would not load on an older PostgreSQL.

export const FORMAT = 'group-savings-backup-1';

export const headingShape = z.object({
  format: z.literal(FORMAT),
  /** The hashes of the migrations that had been applied, in order. */
  migrations: z.array(z.string()),
});

const relationShape = z.object({ schema: z.string(), name: z.string() });

/** Each row is in PostgreSQL's own text form, which keeps every type exactly. */
const batchShape = relationShape.extend({ rows: z.array(z.string()) });
const endingShape = z.object({ sequences: z.array(relationShape.extend({ value: z.int() })) });
export const entryShape = z.union([batchShape, endingShape]);

export type Heading = z.output<typeof headingShape>;
export type Relation = z.output<typeof relationShape>;
export type Batch = z.output<typeof batchShape>;
export type Ending = z.output<typeof endingShape>;

export const ALL_TABLES = sql`
  select schemaname as schema, tablename as name from pg_tables
  where schemaname in ('public', 'drizzle') order by 1, 2`;

export function qualified({ schema, name }: Relation): SQL {
  return sql`${sql.identifier(schema)}.${sql.identifier(name)}`;
}
