import { id } from '@group-savings/core';
import type { Page, PageQuery } from '@group-savings/core';
import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import * as z from 'zod';

import { found, newestFirst, onlyRow, readCursor, toPage } from '../../platform';
import type { Api, Queries } from '../../platform';
import type { Services } from '../module';

import { fetchVoucherCode, payForVoucher } from './redemptions';
import { voucherRedemptions, vouchers } from './tables';

async function catalogPage(
  db: Queries,
  page: PageQuery,
  filter?: SQL
): Promise<Page<typeof vouchers.$inferSelect>> {
  const after = readCursor(page, z.tuple([z.int32(), id]));
  const rows = await db
    .select()
    .from(vouchers)
    .where(and(filter, after && sql`(${vouchers.pointCost}, ${vouchers.id}) > ${after}`))
    .orderBy(vouchers.pointCost, vouchers.id)
    .limit(page.limit + 1);
  return toPage(rows, page, (row) => [row.pointCost, row.id]);
}

export function registerVoucherRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.handle('listVouchers', ({ query }) => catalogPage(db, query, eq(vouchers.offered, true)));

  api.handle('redeemVoucher', ({ caller, params, body, commit }) => {
    const order = { userId: caller.id, voucherId: params.id, at: clock.now() };
    return commit(
      (tx) => payForVoucher(tx, order, body.shownPointCost),
      (redemptionId) => fetchVoucherCode(services, redemptionId)
    );
  });

  api.handle('listMyVouchers', ({ caller, query }) => {
    const { userId, status, serial } = voucherRedemptions;
    const mine = and(eq(userId, caller.id), eq(status, 'issued'));
    return newestFirst(db.select().from(voucherRedemptions), serial, query, mine);
  });

  api.handle('listAllVouchers', ({ query }) => catalogPage(db, query));

  api.handle('createVoucher', ({ body, commit }) =>
    commit(async (tx) => onlyRow(await tx.insert(vouchers).values(body).returning()))
  );

  api.handle('changeVoucher', ({ params, body, commit }) =>
    commit(async (tx) =>
      found(await tx.update(vouchers).set(body).where(eq(vouchers.id, params.id)).returning())
    )
  );
}
