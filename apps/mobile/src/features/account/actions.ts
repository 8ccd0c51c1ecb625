import type { SignedIn } from '@group-savings/core';
import { openBrowserAsync } from 'expo-web-browser';

import { serverAddress } from '@/services/address';
import { call } from '@/services/api';
import { queryClient } from '@/services/cache';
import { usePreferences } from '@/stores/preferences';
import { beginSession, currentTokens, endSession } from '@/stores/session';

export async function enter(signedIn: SignedIn): Promise<void> {
  // Tokens can vanish without a sign-out, as when a phone is restored from a backup.
  queryClient.removeQueries();
  usePreferences.setState({ onboarded: true });
  await beginSession(signedIn);
}

/** Works offline too: the only copy of the token is then destroyed, though not revoked. */
export async function signOut(): Promise<void> {
  const refreshToken = currentTokens()?.refreshToken ?? '';
  await Promise.allSettled([call('signOut', { body: { refreshToken } }), endSession()]);
}

export function openTerms(): void {
  void openBrowserAsync(serverAddress(`/terms?lang=${usePreferences.getState().language}`));
}
