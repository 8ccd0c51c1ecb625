import { eq } from 'drizzle-orm';

import type { Queries } from './database';
import { storedValues } from './tables';

/** One named value that every process shares, such as a limit set by the operator. */
export class StoredValue<Value> {
  constructor(private readonly name: string) {}

  async read(queries: Queries): Promise<Value | undefined> {
    const [row] = await queries.select().from(storedValues).where(eq(storedValues.name, this.name));
    return row && JSON.parse(row.json);
  }

  async write(queries: Queries, value: Value): Promise<void> {
    const json = JSON.stringify(value);
    await queries
      .insert(storedValues)
      .values({ name: this.name, json })
      .onConflictDoUpdate({ target: storedValues.name, set: { json } });
  }
}
