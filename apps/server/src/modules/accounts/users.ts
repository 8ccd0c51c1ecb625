import type { Contact, User } from '@group-savings/core';
import { eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { balanceSql } from '../../ledger';
import { found, Refusal, statement } from '../../platform';
import type { Answer, Queries, Tx } from '../../platform';

import { users } from './tables';

export type UserRow = typeof users.$inferSelect;

/** What an account may see of itself. */
export const userColumns = {
  id: users.id,
  nickname: users.nickname,
  email: users.email,
  phone: users.phone,
  name: users.name,
  verified: users.verified,
  operator: users.operator,
  bankAccount: users.bankAccount,
  virtualAccountNo: users.virtualAccountNo,
  virtualAccountBank: users.virtualAccountBank,
  pointBalance: balanceSql(users.id, 'points'),
  status: users.status,
  createdAt: users.createdAt,
};

export function hasContact({ email, phone = '' }: Contact): SQL {
  return email ? eq(users.email, email) : eq(users.phone, phone);
}

export async function createUser(
  queries: Queries,
  details: typeof users.$inferInsert
): Promise<Answer<User>> {
  const [user] = await queries
    .insert(users)
    .values(details)
    .onConflictDoNothing()
    .returning(userColumns);
  if (!user) throw new Refusal('contact_taken');
  return user;
}

/** A deleted account is never written to again. */
export async function updateUser(
  queries: Queries,
  userId: string,
  changes: Partial<UserRow>
): Promise<Answer<User>> {
  const living = sql`${users.id} = ${userId} and ${users.status} <> 'deleted'`;
  return found(await queries.update(users).set(changes).where(living).returning(userColumns));
}

const lockRows = statement(sql`
  select count(*) from (
    select from users where id = any(${sql.placeholder('userIds')}::uuid[])
    order by id for no key update
  ) locked`);

/** Whatever decides on members' money or positions takes this lock first. */
export async function lockMembers(tx: Tx, userIds: readonly string[]): Promise<void> {
  await lockRows(tx, { userIds });
}

/** The same lock for the caller, who may have been suspended or deleted while waiting for it. */
export async function lockCaller(tx: Tx, userId: string): Promise<UserRow> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (user?.status !== 'active') throw new Refusal('unauthorized');
  return user;
}
