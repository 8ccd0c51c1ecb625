import type { ReactNode } from 'react';

import type { ApiFailure } from '@/services/failure';
import { failureText } from '@/services/failure';

import { Note } from './Note';

/** As a write's `onError`, leaves a rule's refusal to `<Refusal>` in place of a toast. */
export function isRefusal(error: ApiFailure): boolean {
  return !error.temporary && error.code !== 'bad_input';
}

/** Why a form was turned down, kept in view while it is corrected. */
export function Refusal({ error }: { error: ApiFailure | null }): ReactNode {
  return error && isRefusal(error) && <Note tone="late">{failureText(error)}</Note>;
}
