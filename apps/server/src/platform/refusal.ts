import { hints, refusals } from '@group-savings/core';
import type { ErrorBody, ErrorCode, HintCode } from '@group-savings/core';
import type * as z from 'zod';

/** A request turned down for a reason that the caller may know. Thrown, it undoes the transaction. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details?: Record<string, unknown>
  ) {
    super(refusals[code].en.replace(/{{(\w+)}}/g, (_, name: string) => String(details?.[name])));
    this.status = refusals[code].status;
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export class BadInput extends Refusal {
  constructor(readonly fieldCodes: Record<string, HintCode>) {
    super('bad_input');
  }

  override get body(): ErrorBody {
    const faults = Object.entries(this.fieldCodes).map(([field, code]) => [field, hints[code].en]);
    return {
      code: this.code,
      message: faults.map((fault) => fault.join(': ')).join(' '),
      fields: Object.fromEntries(faults),
      fieldCodes: this.fieldCodes,
    };
  }
}

const MAX_FIELDS_REPORTED = 20;

export function parseInput<Shape extends z.ZodType>(shape: Shape, sent: unknown): z.output<Shape> {
  const parsed = shape.safeParse(sent);
  if (parsed.success) return parsed.data;
  const fieldCodes: Record<string, HintCode> = {};
  for (const { path, message } of parsed.error.issues.slice(0, MAX_FIELDS_REPORTED)) {
    fieldCodes[path.join('.') || 'body'] ??= message in hints ? (message as HintCode) : 'invalid';
  }
  throw new BadInput(fieldCodes);
}

/** The first row, or a 404. */
export function found<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
