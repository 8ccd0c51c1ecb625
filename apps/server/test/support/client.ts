import { fillPath } from '@group-savings/core';
import type { ErrorBody, RouteInput, RouteOutput } from '@group-savings/core';

import { allRoutes } from '../../src/platform/http/handler';
import type { AllRoutes } from '../../src/platform/http/handler';

type Name = keyof AllRoutes;
type Input<N extends Name> = Partial<RouteInput<AllRoutes[N]>> & { key?: string };

/** Calls the contract's routes by name, over HTTP. */
export class Client {
  constructor(
    public url: string,
    public accessToken?: string
  ) {}

  /** The same account on another server process. */
  at(url: string) {
    return new Client(url, this.accessToken);
  }

  async request(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(`${this.url}${path}`, {
      method,
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** Status and body, whatever they are. */
  send<N extends Name>(name: N, input: Input<N> = {}) {
    const { params, query = {}, body, key } = input as unknown as Record<string, never>;
    const route = allRoutes[name];
    const given = Object.entries<string>(query).filter(([, value]) => value !== undefined);
    const search = given.length > 0 ? `?${new URLSearchParams(given)}` : '';
    const headers = key ? { 'idempotency-key': key } : {};
    return this.request(route.method, `${fillPath(route, params)}${search}`, body, headers);
  }

  /** The answer of a call that must succeed. */
  async call<N extends Name>(name: N, input?: Input<N>) {
    const { status, body } = await this.send(name, input);
    if (status >= 300) throw new Error(`${name} gave ${status}: ${JSON.stringify(body)}`);
    return body as RouteOutput<AllRoutes[N]>;
  }

  /** The error of a call that must fail. */
  async refusal<N extends Name>(name: N, input?: Input<N>) {
    const { status, body } = await this.send(name, input);
    if (status < 400) throw new Error(`${name} was not refused`);
    return { status, ...(body as ErrorBody) };
  }
}
