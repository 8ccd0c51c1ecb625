import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { allRoutes } from '../../src/platform/http/handler';
import { sharedServer } from '../support';

const server = sharedServer();

// A member's test transfer into their own account is the one sandbox route that is theirs.
const { sendTestTransfer, ...otherRoutes } = allRoutes;
const guarded = Object.values(otherRoutes).filter(({ path }) => /^\/(admin|sandbox)\b/.test(path));

let member;

it('keeps every operator route under /admin or /sandbox', () => {
  expect(guarded).toEqual(Object.values(allRoutes).filter(({ access }) => access === 'operator'));
});

it.each(guarded)('$method $path gives 401 to a visitor and 403 to a member', async (route) => {
  member ??= await server.newMember();
  const path = route.path.replace(/:\w+/g, randomUUID());
  expect((await server.visitor.request(route.method, path)).status).toBe(401);
  expect((await member.request(route.method, path)).status).toBe(403);
});

it("gives 401 to a visitor who sends a member's test transfer", async () => {
  expect((await server.visitor.request('POST', sendTestTransfer.path)).status).toBe(401);
});
