import { id, parseMobileNumber } from '@group-savings/core';
import { hash } from '@node-rs/argon2';
import { eq, like, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { literalPattern, newestFirst, Refusal } from '../../platform';
import type { Api } from '../../platform';
import type { Services } from '../module';

import { users } from './tables';
import { changingAccess, endSignIns } from './tokens';
import { createUser, updateUser, userColumns } from './users';

function matching(search?: string): SQL | undefined {
  if (!search) return undefined;
  if (id.safeParse(search).success) return eq(users.id, search);
  const start = `${literalPattern(search.toLowerCase())}%`;
  return or(
    like(sql`lower(${users.nickname})`, start),
    like(sql`lower(${users.name})`, start),
    like(users.email, start),
    eq(users.phone, parseMobileNumber(search) ?? search),
    eq(users.virtualAccountNo, search.replace(/[\s-]/g, ''))
  );
}

export function registerOperatorRoutes(api: Api, { db, bus, clock }: Services): void {
  api.handle('findMembers', ({ query }) => {
    const everyone = db.select({ ...userColumns, serial: users.serial }).from(users);
    return newestFirst(everyone, users.serial, query, matching(query.search));
  });

  api.handle('suspendMember', async ({ caller, params, commit }) => {
    if (params.id === caller.id) throw new Refusal('own_account');
    return changingAccess({ bus, transaction: commit }, params.id, async (tx) => {
      const user = await updateUser(tx, params.id, { status: 'suspended' });
      await endSignIns(tx, user.id);
      return user;
    });
  });

  api.handle('restoreMember', ({ params, commit }) =>
    commit((tx) => updateUser(tx, params.id, { status: 'active' }))
  );

  api.handle('addOperator', async ({ body: { email, nickname, password }, commit }) => {
    const details = { email, nickname, passwordHash: await hash(password), operator: true };
    return commit((tx) => createUser(tx, { ...details, createdAt: clock.now() }));
  });
}
