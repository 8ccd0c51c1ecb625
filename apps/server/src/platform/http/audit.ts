import type { auditEntries } from '../tables';

const MAX_TEXT_KEPT = 300;

type Fields = Record<string, unknown>;
type AuditedInput = Pick<typeof auditEntries.$inferInsert, 'subject' | 'reason' | 'input'>;

function withoutSecretsOrBulk(name: string, value: unknown): unknown {
  if (/password/i.test(name)) return undefined;
  const isLong = typeof value === 'string' && value.length > MAX_TEXT_KEPT;
  return isLong ? `${value.slice(0, MAX_TEXT_KEPT).replace(/\p{Surrogate}/u, '')}…` : value;
}

/** What the audit trail keeps of an operator's request and of the record that it made. */
export function auditedInput(input: Fields, result: unknown): AuditedInput {
  const { params = {}, query, body } = input as Record<string, Fields | undefined>;
  const { reason, ...rest } = { ...query, ...body };
  const madeId = (result as Fields | undefined)?.id;
  return {
    subject: Object.values(params).join(' ') || (typeof madeId === 'string' ? madeId : null),
    reason: typeof reason === 'string' && reason ? reason : null,
    input: JSON.parse(JSON.stringify(rest, withoutSecretsOrBulk)),
  };
}
