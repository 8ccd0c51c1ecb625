import type { DeletionObstacle } from '@group-savings/core';
import { and, eq } from 'drizzle-orm';

import type { Tx } from '../../platform';
import { idempotencyKeys } from '../../platform/tables';

import { passwordResets, users } from './tables';
import { endSignIns } from './tokens';
import { lockCaller, updateUser } from './users';

/** Stands where the nickname stood, and reads the same in both languages. */
const ERASED_NICKNAME = '—';

export async function lastOperatorObstacle(tx: Tx, userId: string): Promise<DeletionObstacle[]> {
  if (!(await lockCaller(tx, userId)).operator) return [];
  const operators = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.operator, true), eq(users.status, 'active')))
    .for('no key update');
  return operators.length > 1 ? [] : ['last_operator'];
}

export async function eraseUser(tx: Tx, userId: string): Promise<void> {
  await endSignIns(tx, userId);
  await tx.delete(passwordResets).where(eq(passwordResets.userId, userId));
  // Remembered answers hold addresses and account numbers.
  await tx.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, userId));
  await updateUser(tx, userId, {
    status: 'deleted',
    verified: false,
    nickname: ERASED_NICKNAME,
    email: null,
    phone: null,
    passwordHash: null,
    name: null,
    birthDate: null,
    personKey: null,
    bankAccount: null,
    virtualAccountNo: null,
    virtualAccountBank: null,
  });
}
