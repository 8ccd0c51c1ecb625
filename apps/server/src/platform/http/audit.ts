import { optionalText } from '@group-savings/core';
import * as z from 'zod';

import { parseInput } from '../refusal';
import type { auditEntries } from '../tables';

const MAX_TEXT_KEPT = 300;
// An entry is never erased, so it holds no chat message's body and no parcel's number.
const LEFT_OUT = /password|^body$|^trackingNumber$/i;

type Fields = Record<string, unknown>;
type AuditedInput = Pick<typeof auditEntries.$inferInsert, 'subject' | 'input'>;

function withoutSecretsOrBulk(name: string, value: unknown): unknown {
  if (LEFT_OUT.test(name)) return undefined;
  const isLong = typeof value === 'string' && value.length > MAX_TEXT_KEPT;
  return isLong ? `${value.slice(0, MAX_TEXT_KEPT).replace(/\p{Surrogate}/u, '')}…` : value;
}

const withReason = z.object({ reason: optionalText(MAX_TEXT_KEPT).nullish() });

/** Any operator's request may say why, whether or not its route insists. */
export function reasonIn(sent: unknown): string | null {
  return parseInput(withReason, sent).reason || null;
}

/** What the audit trail keeps of an operator's request and of the record that it made. */
export function auditedInput(input: Fields, result: unknown): AuditedInput {
  const { params = {}, query, body } = input as Record<string, Fields | undefined>;
  const rest = { ...query, ...body, reason: undefined };
  const madeId = (result as Fields | undefined)?.id;
  return {
    subject: Object.values(params).join(' ') || (typeof madeId === 'string' ? madeId : null),
    input: JSON.parse(JSON.stringify(rest, withoutSecretsOrBulk)),
  };
}
