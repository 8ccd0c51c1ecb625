import { randomInt, randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@group-savings/core';
import type { Contact, Identity, SignedIn } from '@group-savings/core';
import { hash } from '@node-rs/argon2';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { sendOneWon, verifyHolder } from '../../partners/bankIdentity';
import { Refusal, sameSecret, sign } from '../../platform';
import type { Answer } from '../../platform';
import type { Services } from '../module';

import { countAttempt, forgetAttempts } from './attempts';
import { passwordResets, users } from './tables';
import { beginSignIn, changingAccess, endSignIns } from './tokens';
import { hasContact, updateUser } from './users';

const CODE_LIFE_MS = 15 * MINUTE_MS;
const MAX_CODE_TRIES = 5;

/** Answers alike whether or not the details match, so that it tells nobody who is a member. */
export async function startPasswordReset(
  { db, partner }: Services,
  { email, phone, ...identity }: Contact & Identity
): Promise<string> {
  await countAttempt(db, `reset ${email ?? phone}`, DAY_MS);
  const id = randomUUID();
  const { personKey } = await partner.ask(verifyHolder, identity);
  const [user] = await db.select().from(users).where(hasContact({ email, phone }));
  if (!personKey || user?.personKey !== personKey) return id;

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = new Date(Date.now() + CODE_LIFE_MS);
  const reset = { id, codeHash: sign(id, code), tries: 0, expiresAt };
  await db
    .insert(passwordResets)
    .values({ ...reset, userId: user.id })
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
  await partner.ask(sendOneWon, { id, bankAccount: identity.bankAccount, code });
  return id;
}

export async function finishPasswordReset(
  services: Services,
  { resetId, code, password }: { resetId: string; code: string; password: string }
): Promise<Answer<SignedIn>> {
  const thisReset = eq(passwordResets.id, resetId);
  const { tries, expiresAt } = passwordResets;
  const [reset] = await services.db
    .update(passwordResets)
    .set({ tries: sql`${tries} + 1` })
    .where(and(thisReset, lt(tries, MAX_CODE_TRIES), gt(expiresAt, new Date())))
    .returning();
  if (!reset || !sameSecret(reset.codeHash, sign(resetId, code))) throw new Refusal('reset_failed');

  const passwordHash = await hash(password);
  return changingAccess(services, reset.userId, async (tx) => {
    const user = await updateUser(tx, reset.userId, { passwordHash });
    if (user.status !== 'active') throw new Refusal('account_suspended');
    const spent = await tx.delete(passwordResets).where(thisReset).returning();
    if (spent.length === 0) throw new Refusal('reset_failed');
    await endSignIns(tx, user.id);
    await forgetAttempts(tx, user.id);
    return { ...(await beginSignIn(tx, user.id)), user };
  });
}
