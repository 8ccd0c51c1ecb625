import { MINUTE_MS } from '@group-savings/core';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { ACCESS_CHANGED, fingerprint, GAP, Refusal } from '../../platform';
import type { Authenticate, Caller, Platform } from '../../platform';

import { signIns, tokenPairs, users } from './tables';
import { markReceived, pairColumns } from './tokens';

const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS;
const USER_ID_LENGTH = 36;

interface Grant {
  caller: Caller;
  expiresAt: number;
}

/** Checked tokens are remembered for a minute, or until any process changes the account's access. */
export function createAuthenticator({ db, bus }: Platform): Authenticate {
  const byUser = new LRUCache<string, Map<string, Grant>>({ max: 50_000, ttl: MINUTE_MS });
  bus.prependListener(ACCESS_CHANGED, (userId: string) => byUser.delete(userId));
  bus.prependListener(GAP, () => byUser.clear());

  const findToken = db
    .select({
      pair: pairColumns,
      issuedAt: tokenPairs.issuedAt,
      receivedPairId: signIns.receivedPairId,
      verified: users.verified,
      operator: users.operator,
    })
    .from(tokenPairs)
    .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(and(eq(tokenPairs.accessHash, sql.placeholder('hash')), eq(users.status, 'active')))
    .prepare('find_access_token');

  async function loadGrant(accessToken: string): Promise<Grant> {
    const [row] = accessToken ? await findToken.execute({ hash: fingerprint(accessToken) }) : [];
    if (!row) throw new Refusal('unauthorized');
    const { pair, verified, operator } = row;
    if (row.receivedPairId === pair.parentId) await markReceived(db, pair);
    return {
      caller: { id: pair.userId, signInId: pair.signInId, verified, operator },
      expiresAt: row.issuedAt.getTime() + ACCESS_TOKEN_LIFE_MS,
    };
  }

  return async (accessToken) => {
    const userId = accessToken.slice(0, USER_ID_LENGTH);
    // Taken before the query, so that a revocation meanwhile discards what the query finds.
    let grants = byUser.get(userId);
    if (!grants) byUser.set(userId, (grants = new Map()));
    const grant = grants.get(accessToken) ?? (await loadGrant(accessToken));
    if (grant.expiresAt <= Date.now()) throw new Refusal('unauthorized');
    grants.set(accessToken, grant);
    return grant.caller;
  };
}
