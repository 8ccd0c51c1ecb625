import type { Contact, SignedIn } from '@group-savings/core';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import { found, Refusal } from '../../platform';
import type { Answer, Platform, Queries } from '../../platform';

import { countAttempt, refuseIfExhausted } from './attempts';
import { users } from './tables';
import { beginSignIn } from './tokens';
import { hasContact, userColumns } from './users';
import type { UserRow } from './users';

async function passwordMatches(
  db: Queries,
  { id, passwordHash }: Pick<UserRow, 'id' | 'passwordHash'>,
  password: string
): Promise<boolean> {
  await refuseIfExhausted(db, id);
  // An unknown account takes as long to refuse as a wrong password does.
  if (!passwordHash) await hash(password);
  const matches = passwordHash !== null && (await verify(passwordHash, password));
  // Asked again, so that a burst of guesses sent at once gains nothing.
  await (matches ? refuseIfExhausted(db, id) : countAttempt(db, id));
  return matches;
}

export async function signIn(
  { db, transaction }: Platform,
  contact: Contact,
  password: string
): Promise<Answer<SignedIn>> {
  const stranger = { id: `${contact.email ?? contact.phone}`, passwordHash: null };
  const [checked = stranger] = await db.select().from(users).where(hasContact(contact));
  if (!(await passwordMatches(db, checked, password))) throw new Refusal('wrong_credentials');

  return transaction(async (tx) => {
    const { passwordHash, ...user } = found(
      await tx
        .select({ ...userColumns, passwordHash: users.passwordHash })
        .from(users)
        .where(eq(users.id, checked.id))
        .for('share')
    );
    if (passwordHash !== checked.passwordHash) throw new Refusal('wrong_credentials');
    if (user.status !== 'active') throw new Refusal('account_suspended');
    return { ...(await beginSignIn(tx, user.id)), user };
  });
}

/** For changes that a borrowed phone must not be enough for. */
export async function confirmPassword(
  db: Queries,
  userId: string,
  password: string
): Promise<UserRow> {
  const user = found(await db.select().from(users).where(eq(users.id, userId)));
  if (!(await passwordMatches(db, user, password))) throw new Refusal('wrong_password');
  return user;
}
