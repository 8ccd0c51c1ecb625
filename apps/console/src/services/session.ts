import type { Tokens } from '@group-savings/core';
import { create } from 'zustand';

// The app's web build shares this origin, and keeps its own sign-in.
const TOKENS_KEY = 'console.tokens';

export function storedTokens(): Tokens | null {
  return JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as Tokens | null;
}

export const useSession = create(() => ({ tokens: storedTokens() }));

export const currentTokens = (): Tokens | null => useSession.getState().tokens;

export function keepTokens(tokens: Tokens | null): void {
  localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  useSession.setState({ tokens });
}

// Other tabs sign in, sign out and rotate the tokens too.
addEventListener('storage', ({ key }) => {
  if (key === TOKENS_KEY) useSession.setState({ tokens: storedTokens() });
});
