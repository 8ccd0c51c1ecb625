import { Redirect, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useEffect, useState } from 'react';

import { usePreferences } from '@/stores/preferences';
import { useSession, useSignedIn } from '@/stores/session';

/** Sends a visitor to sign in, and remembers the link that brought them. */
function Visitor(): ReactNode {
  const onboarded = usePreferences((preferences) => preferences.onboarded);
  const path = usePathname();
  const segments: string[] = useSegments();
  const query = Object.entries(useGlobalSearchParams<Record<string, string>>()).filter(
    ([name]) => !segments.includes(`[${name}]`)
  );
  const [returnTo] = useState(query.length > 0 ? `${path}?${new URLSearchParams(query)}` : path);

  useEffect(() => useSession.setState({ returnTo }), [returnTo]);
  return <Redirect href={onboarded ? '/sign-in' : '/welcome'} />;
}

export function SignedInOnly({ children }: PropsWithChildren): ReactNode {
  const signedIn = useSignedIn();
  const [cameSignedIn] = useState(signedIn);
  if (signedIn) return children;
  // Whoever signs in next should not land on the screen that the last person left.
  return cameSignedIn ? <Redirect href="/sign-in" /> : <Visitor />;
}
