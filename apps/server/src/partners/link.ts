import type { Logger } from 'pino';
import type * as z from 'zod';

import { Refusal } from '../platform';

/** One operation of the partner protocol, shared by the server and the sandbox. */
export interface PartnerOperation<Request = unknown, Reply = unknown> {
  path: `/${'bank' | 'cards' | 'vouchers'}/${string}`;
  request: z.ZodType<Request>;
  reply: z.ZodType<Reply>;
}

export interface PartnerAddress {
  url: string;
  key: string;
  webhookSecret: string;
}

/** Never call a partner inside a transaction: commit the intent, call, then settle. */
export class PartnerLink {
  constructor(
    private readonly address: PartnerAddress,
    private readonly timeoutMs: number,
    private readonly log: Logger
  ) {}

  /** Null when no proper reply came, in which case the partner may or may not have acted. */
  async attempt<Request, Reply>(
    { path, reply }: PartnerOperation<Request, Reply>,
    request: NoInfer<Request>
  ): Promise<Reply | null> {
    const { url, key } = this.address;
    try {
      const response = await fetch(`${url.replace(/\/$/, '')}${path}`, {
        method: 'POST',
        headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
        body: JSON.stringify(request),
        redirect: 'error',
        signal: AbortSignal.timeout(this.timeoutMs),
      });
      const text = await response.text();
      if (response.ok) return reply.parse(JSON.parse(text));
      this.log.warn({ path, status: response.status }, 'A partner answered with an error');
    } catch (error) {
      // The message could quote the reply, and with it an account number.
      this.log.warn({ path, cause: (error as Error).name }, 'A partner gave no usable answer');
    }
    return null;
  }

  /** For calls that are harmless to lose: no reply is a 503. */
  async ask<Request, Reply>(
    operation: PartnerOperation<Request, Reply>,
    request: NoInfer<Request>
  ): Promise<Reply> {
    const reply = await this.attempt(operation, request);
    if (reply === null) throw new Refusal('partner_unreachable');
    return reply;
  }
}
