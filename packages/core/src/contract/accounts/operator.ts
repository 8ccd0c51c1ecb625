import * as z from 'zod';

import type { RouteTable } from '../route';
import { day, idParams, instant, operatorReason, optionalText, pageOf, pageQuery } from '../shapes';

import { emailInput, meShape, newPasswordInput, nicknameInput, userShape } from './shapes';

const reasonBody = z.object({ reason: operatorReason });

export const accountOperatorRoutes = {
  findMembers: {
    method: 'GET',
    path: '/admin/members',
    summary: 'Find accounts by nickname, name, e-mail, phone or virtual account',
    access: 'operator',
    query: pageQuery.extend({ search: optionalText(100).optional() }),
    response: pageOf(userShape),
  },
  getMember: {
    method: 'GET',
    path: '/admin/members/:id',
    summary: 'One account with its balances',
    access: 'operator',
    params: idParams,
    response: meShape.extend({ birthDate: day.nullable() }),
  },
  suspendMember: {
    method: 'POST',
    path: '/admin/members/:id/suspend',
    summary: 'Suspend an account and end its sign-ins',
    access: 'operator',
    params: idParams,
    body: reasonBody,
    response: userShape,
  },
  restoreMember: {
    method: 'POST',
    path: '/admin/members/:id/restore',
    summary: 'Lift a suspension',
    access: 'operator',
    params: idParams,
    body: reasonBody,
    response: userShape,
  },
  addOperator: {
    method: 'POST',
    path: '/admin/operators',
    summary: 'Add another operator',
    access: 'operator',
    body: reasonBody.extend({
      email: emailInput,
      nickname: nicknameInput,
      password: newPasswordInput,
    }),
    response: userShape,
  },
  listOneWonTransfers: {
    method: 'GET',
    path: '/sandbox/one-won-transfers',
    summary: 'The latest codes that the sandbox bank has put on statements',
    access: 'operator',
    response: pageOf(z.object({ accountEnding: z.string(), code: z.string(), at: instant })),
  },
} as const satisfies RouteTable;
