import { routes } from '@group-savings/core';
import type { ParsedInput, Route, RouteOutput } from '@group-savings/core';
import { operatorRoutes } from '@group-savings/core/operator';
import type { FastifyReply } from 'fastify';

import type { Commit } from './commit';

export const allRoutes = { ...routes, ...operatorRoutes };
export type AllRoutes = typeof allRoutes;

export interface Caller {
  id: string;
  signInId: string;
  verified: boolean;
  operator: boolean;
}

/** Throws a refusal unless the access token is good. */
export type Authenticate = (accessToken: string) => Promise<Caller>;

/** A shape of the contract as the server holds it: an instant may still be a Date. */
export type Answer<Shape> = Shape extends string
  ? 'instantMark' extends keyof Shape
    ? Date | string
    : Shape
  : Shape extends object
    ? { [Key in keyof Shape]: Answer<Shape[Key]> }
    : Shape;

export type Call<R extends Route> = ParsedInput<R> & {
  caller: R['access'] extends 'public' ? null : Caller;
  commit: Commit;
  reply: FastifyReply;
};

export type Handler<R extends Route> = (call: Call<R>) => Promise<Answer<RouteOutput<R>>>;

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export function bearerToken(authorization = ''): string {
  return authorization.replace(/^bearer +/i, '');
}
