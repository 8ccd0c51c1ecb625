import * as z from 'zod';

import type { RouteTable } from '../route';
import {
  idParams,
  optionalText,
  pageOf,
  pageQuery,
  requiredText,
  typedAmount,
  typedDay,
} from '../shapes';

import { eventShape, voucherShape } from './shapes';

const MAX_POINTS = 10_000_000;
const pointsInput = typedAmount(z.number().min(1, 'amount').max(MAX_POINTS, 'too_large'));

const voucherInput = z.object({
  name: requiredText(80),
  pointCost: pointsInput,
  supplierItem: requiredText(80),
  offered: z.boolean().default(true),
});
const managedVoucherShape = voucherShape.extend({ supplierItem: z.string(), offered: z.boolean() });

const eventInput = z
  .object({
    title: requiredText(80),
    description: optionalText(500).default(''),
    points: pointsInput,
    firstDay: typedDay,
    lastDay: typedDay,
  })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    error: 'ends_before_start',
    path: ['lastDay'],
  });
export type EventInput = z.output<typeof eventInput>;

export const pointOperatorRoutes = {
  listAllVouchers: {
    method: 'GET',
    path: '/admin/vouchers',
    summary: 'Every voucher, offered or not',
    access: 'operator',
    query: pageQuery,
    response: pageOf(managedVoucherShape),
  },
  createVoucher: {
    method: 'POST',
    path: '/admin/vouchers',
    summary: 'Add a voucher to the catalog',
    access: 'operator',
    body: voucherInput,
    response: managedVoucherShape,
  },
  changeVoucher: {
    method: 'PUT',
    path: '/admin/vouchers/:id',
    summary: 'Change a voucher, or stop offering it',
    access: 'operator',
    params: idParams,
    body: voucherInput,
    response: managedVoucherShape,
  },
  listAllEvents: {
    method: 'GET',
    path: '/admin/events',
    summary: 'Every event, newest first',
    access: 'operator',
    query: pageQuery,
    response: pageOf(eventShape),
  },
  createEvent: {
    method: 'POST',
    path: '/admin/events',
    summary: 'Publish an event',
    access: 'operator',
    body: eventInput,
    response: eventShape,
  },
  changeEvent: {
    method: 'PUT',
    path: '/admin/events/:id',
    summary: 'Change an event; points already earned stay',
    access: 'operator',
    params: idParams,
    body: eventInput,
    response: eventShape,
  },
} as const satisfies RouteTable;
