import type { SignedIn, Tokens } from '@group-savings/core';
import { create } from 'zustand';

import * as vault from '@/services/vault';

const TOKENS_KEY = 'tokens';

interface Session {
  tokens: Tokens | null;
  /** The identity check is offered once, straight after signing in. */
  offerIdentityCheck: boolean;
  /** The link that a visitor opened before signing in. */
  returnTo: string | null;
}

export const useSession = create<Session>(() => ({
  tokens: null,
  offerIdentityCheck: false,
  returnTo: null,
}));

export const currentTokens = (): Tokens | null => useSession.getState().tokens;

export const useSignedIn = (): boolean => useSession((session) => session.tokens !== null);

const signOutTasks = new Set<() => unknown>();

/** Registers something to wipe when the account leaves this device. */
export function onSignOut(task: () => unknown): void {
  signOutTasks.add(task);
}

export async function storedTokens(): Promise<Tokens | null> {
  return JSON.parse((await vault.getItemAsync(TOKENS_KEY)) ?? 'null') as Tokens | null;
}

export async function keepTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  const tokens = { accessToken, refreshToken };
  useSession.setState({ tokens });
  await vault.setItemAsync(TOKENS_KEY, JSON.stringify(tokens));
}

export async function resumeSession(): Promise<void> {
  useSession.setState({ tokens: await storedTokens() });
}

export async function beginSession({ user, ...tokens }: SignedIn): Promise<void> {
  useSession.setState({ offerIdentityCheck: !user.verified && !user.operator });
  await keepTokens(tokens);
}

export async function endSession(): Promise<void> {
  useSession.setState(useSession.getInitialState());
  await Promise.allSettled([
    vault.deleteItemAsync(TOKENS_KEY),
    ...[...signOutTasks].map(async (task) => task()),
  ]);
}
