import { DAY_MS } from '@group-savings/core';
import type { Tokens } from '@group-savings/core';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';

import { ACCESS_CHANGED, fingerprint, newSecret, onlyRow, publish, Refusal } from '../../platform';
import type { Platform, Queries, Tx } from '../../platform';

import { signIns, tokenPairs } from './tables';

const REFRESH_TOKEN_LIFE_MS = 60 * DAY_MS;

const oldestLiving = (): Date => new Date(Date.now() - REFRESH_TOKEN_LIFE_MS);

export interface Pair {
  id: string;
  parentId: string | null;
  signInId: string;
  userId: string;
}

export const pairColumns = {
  id: tokenPairs.id,
  parentId: tokenPairs.parentId,
  signInId: tokenPairs.signInId,
  userId: signIns.userId,
};

async function issuePair(tx: Tx, { userId, ...lineage }: Omit<Pair, 'id'>): Promise<Tokens> {
  const tokens = { accessToken: `${userId}.${newSecret()}`, refreshToken: newSecret() };
  await tx.insert(tokenPairs).values({
    ...lineage,
    accessHash: fingerprint(tokens.accessToken),
    refreshHash: fingerprint(tokens.refreshToken),
    issuedAt: new Date(),
  });
  return tokens;
}

export async function beginSignIn(tx: Tx, userId: string): Promise<Tokens> {
  const signIn = await tx.insert(signIns).values({ userId, refreshedAt: new Date() }).returning();
  return issuePair(tx, { userId, signInId: onlyRow(signIn).id, parentId: null });
}

/** Notes that the client holds this pair. False when it is known to hold a newer or rival one. */
export async function markReceived(queries: Queries, pair: Pair): Promise<boolean> {
  const { receivedPairId } = signIns;
  const isNewest = sql`(${receivedPairId} = ${pair.id}
    or ${receivedPairId} is not distinct from ${pair.parentId})`;
  const marked = await queries
    .update(signIns)
    .set({ receivedPairId: pair.id, refreshedAt: new Date() })
    .where(and(eq(signIns.id, pair.signInId), isNewest))
    .returning();
  return marked.length > 0;
}

/** Runs work that changes an account's sign-ins or rights, and has every process take note. */
export async function changingAccess<Result>(
  { bus, transaction }: Pick<Platform, 'bus' | 'transaction'>,
  userId: string,
  work: (tx: Tx) => Promise<Result>
): Promise<Result> {
  const result = await transaction(async (tx) => {
    await publish(tx, ACCESS_CHANGED, [userId]);
    return work(tx);
  });
  // This process must not answer before its own notification has come back.
  bus.emit(ACCESS_CHANGED, userId);
  return result;
}

export async function endSignIns(tx: Tx, userId: string, keptSignInId?: string): Promise<void> {
  const others = keptSignInId ? ne(signIns.id, keptSignInId) : undefined;
  await tx.delete(signIns).where(and(eq(signIns.userId, userId), others));
}

async function findPair(db: Queries, refreshToken: string): Promise<Pair | undefined> {
  const matches = eq(tokenPairs.refreshHash, fingerprint(refreshToken));
  const [pair] = await db
    .select(pairColumns)
    .from(tokenPairs)
    .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
    .where(and(matches, gt(tokenPairs.issuedAt, oldestLiving())));
  return pair;
}

export async function signOut(platform: Platform, refreshToken: string): Promise<void> {
  const pair = await findPair(platform.db, refreshToken);
  if (!pair) return;
  await changingAccess(platform, pair.userId, async (tx) => {
    await tx.delete(signIns).where(eq(signIns.id, pair.signInId));
  });
}

/**
 * A refresh token can be traded again until what it was traded for has been used, so a lost reply
 * costs nothing. After that, whoever shows it holds a copy, and the sign-in ends.
 */
export async function refreshTokens(platform: Platform, refreshToken: string): Promise<Tokens> {
  const pair = await findPair(platform.db, refreshToken);
  const tokens = await platform.transaction(async (tx) => {
    if (!pair || !(await markReceived(tx, pair))) return null;
    return issuePair(tx, { userId: pair.userId, signInId: pair.signInId, parentId: pair.id });
  });
  if (tokens) return tokens;
  await signOut(platform, refreshToken);
  throw new Refusal('unauthorized');
}

export async function dropExpiredTokens(db: Queries): Promise<void> {
  await db.delete(signIns).where(lt(signIns.refreshedAt, oldestLiving()));
  await db.delete(tokenPairs).where(lt(tokenPairs.issuedAt, oldestLiving()));
}
