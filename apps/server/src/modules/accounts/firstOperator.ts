import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import { generatedPassword, isSandbox, StartupError } from '../../platform';
import type { Platform } from '../../platform';

import { users } from './tables';
import { createUser } from './users';

const DEFAULT_EMAIL = 'operator@example.com';

export interface ShownSignIn {
  role: string;
  email: string;
  password: string;
}

/** The sign-in, unless its account is gone or has since been given another password. */
export async function ifStillValid({ db }: Platform, signIn: ShownSignIn): Promise<ShownSignIn[]> {
  const [user] = await db.select().from(users).where(eq(users.email, signIn.email));
  return user?.passwordHash && (await verify(user.passwordHash, signIn.password)) ? [signIn] : [];
}

/** Gives the generated sign-in to print: at each start in the sandbox, and otherwise once. */
export async function ensureFirstOperator(platform: Platform): Promise<ShownSignIn[]> {
  const { db, settings, clock } = platform;
  const email = settings.OPERATOR_EMAIL ?? DEFAULT_EMAIL;
  const isFirst = (await db.$count(users, eq(users.operator, true))) === 0;
  if (!isFirst && !isSandbox(settings)) return [];

  const password = settings.OPERATOR_PASSWORD ?? generatedPassword(settings, 'operator');
  if (isFirst) {
    if ((await db.$count(users, eq(users.email, email))) > 0) {
      throw new StartupError('OPERATOR_EMAIL already belongs to an account that is no operator.');
    }
    await createUser(db, {
      email,
      nickname: 'Operator',
      operator: true,
      passwordHash: await hash(password),
      createdAt: clock.now(),
    });
  }
  if (settings.OPERATOR_PASSWORD) return [];
  return ifStillValid(platform, { role: 'Operator', email, password });
}
