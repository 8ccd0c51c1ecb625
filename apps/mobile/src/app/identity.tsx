import type { ReactNode } from 'react';

import { IdentityCheck } from '@/features/account/components/IdentityCheck';
import { SignedInOnly } from '@/features/navigation/components/SignedInOnly';

export default function IdentityRoute(): ReactNode {
  return (
    <SignedInOnly>
      <IdentityCheck />
    </SignedInOnly>
  );
}
