import type { ErrorBody, ErrorCode, HintCode } from '@group-savings/core';
import { hints, refusals } from '@group-savings/core';

import { i18n } from '@/locales';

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

export function failureText(error: unknown): string {
  if (!(error instanceof ApiFailure)) return i18n.t('refusals.server_error');
  if (error.code === 'unreachable') return i18n.t('common.unreachable');
  // A newer server may know codes that this app does not.
  if (!(error.code in refusals)) return error.message;
  return i18n.t(`refusals.${error.code}`, { replace: error.details });
}

export function hintText(code = 'invalid'): string {
  return i18n.t(`hints.${code in hints ? (code as HintCode) : 'invalid'}`);
}
