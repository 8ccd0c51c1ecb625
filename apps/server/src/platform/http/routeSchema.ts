import { errorShape } from '@group-savings/core';
import type { Route } from '@group-savings/core';
import type { FastifySchema } from 'fastify';
import * as z from 'zod';

export const idempotencyHeader = z.object({
  'idempotency-key': z.string().max(200, 'too_long').optional(),
});

function jsonSchema(shape: z.ZodType, io: 'input' | 'output'): object {
  return z.toJSONSchema(shape, {
    io,
    // Its `nullable` is serialised directly, where the newer `anyOf` is validated branch by branch.
    target: 'openapi-3.0',
    unrepresentable: 'any',
    override({ jsonSchema: schema }) {
      if (schema.format) delete schema.pattern;
      // The serialiser rejects this draft's form of the keyword.
      if (io === 'output') delete schema.exclusiveMinimum;
    },
  });
}

export const ERROR_SCHEMA = { $id: 'Error', ...jsonSchema(errorShape, 'output') };

function successOf({ response, produces }: Route): object {
  if (response) return { 200: jsonSchema(response, 'output') };
  if (produces) return { 200: { content: { [produces]: { schema: { type: 'string' } } } } };
  return { 204: { type: 'null' } };
}

/** Describes a route for OpenAPI, and holds its answers to the contract's fields. */
export function routeSchema(name: string, route: Route): FastifySchema {
  return {
    operationId: name,
    summary: route.summary,
    tags: [route.access],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(route.params && { params: jsonSchema(route.params, 'input') }),
    ...(route.query && { querystring: jsonSchema(route.query, 'input') }),
    ...(route.body && { body: jsonSchema(route.body, 'input') }),
    ...(route.idempotent && { headers: jsonSchema(idempotencyHeader, 'input') }),
    response: { ...successOf(route), default: { $ref: 'Error#' } },
  };
}

export function noticeSchema(notice: z.ZodType, signatureHeader: string): FastifySchema {
  return {
    summary: 'A signed notice from a partner',
    tags: ['partner'],
    headers: jsonSchema(z.object({ [signatureHeader]: z.string() }), 'input'),
    body: jsonSchema(notice, 'input'),
    response: { 204: { type: 'null' }, default: { $ref: 'Error#' } },
  };
}
