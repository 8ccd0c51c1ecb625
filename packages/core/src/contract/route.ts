import type * as z from 'zod';

/** `account` is anyone signed in; `member` is also verified. */
export type Access = 'public' | 'account' | 'member' | 'operator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without this or `produces`, the route answers 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  /** Takes an `Idempotency-Key` header. */
  idempotent?: boolean;
  /** In place of the server's default limit. */
  bodyLimitBytes?: number;
}

export type RouteTable = Record<string, Route>;

type InputPart = 'params' | 'query' | 'body';

/** What a client sends: only the parts that the route has. */
export type RouteInput<R extends Route> = { [Part in InputPart & keyof R]: z.input<R[Part]> };

/** What a handler receives, after validation. */
export type ParsedInput<R extends Route> = { [Part in InputPart & keyof R]: z.output<R[Part]> };

export type RouteOutput<R extends Route> = R extends { response: infer Shape }
  ? z.output<Shape>
  : R extends { produces: string }
    ? unknown
    : void;

export function fillPath(route: Route, params: Record<string, unknown> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name]))
  );
}
