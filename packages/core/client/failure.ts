import type { ErrorBody, ErrorCode, HintCode } from '../src';
import { hints, refusals } from '../src';

/** A call that the server refused, or (status 0, `unreachable`) never answered. */
export class ApiFailure extends Error {
  readonly status: number;
  readonly code: ErrorCode | 'unreachable';
  readonly details: Record<string, unknown>;
  readonly fieldCodes: Record<string, string>;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code as ApiFailure['code'];
    this.details = body.details ?? {};
    this.fieldCodes = body.fieldCodes ?? {};
  }

  /** Whether the same request might succeed later. */
  get temporary(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

type FailureKey = `refusals.${ErrorCode}` | `hints.${HintCode}` | 'common.unreachable';

export interface FailureWording {
  failureText: (error: unknown) => string;
  hintText: (code?: string) => string;
}

export function failureWording(
  translate: (key: FailureKey, details?: Record<string, unknown>) => string
): FailureWording {
  return {
    failureText(error) {
      if (!(error instanceof ApiFailure)) return translate('refusals.server_error');
      if (error.code === 'unreachable') return translate('common.unreachable');
      // A newer server may know codes that this client does not.
      if (!(error.code in refusals)) return error.message;
      return translate(`refusals.${error.code}`, error.details);
    },
    hintText: (code = 'invalid') =>
      translate(`hints.${code in hints ? (code as HintCode) : 'invalid'}`),
  };
}
