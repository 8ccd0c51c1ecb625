import { day } from '@group-savings/core';
import type { Day, Page, PageQuery } from '@group-savings/core';
import type { ArrearsBand, Debtor } from '@group-savings/core/operator';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import * as z from 'zod';

import { readCursor, rowsOf, toPage } from '../../platform';
import type { Queries } from '../../platform';
import { arrearsSql, koreanDaySql, outstandingSql } from '../deposits';

function kindsOfDebt(today: Day): SQL[] {
  return [
    sql`(select member_id, due_on, ordinal, ${outstandingSql(today)} as amount from deposits deposit
      where received_at is null and due_on < ${today}::date)`,
    sql`(select member_id, ${koreanDaySql(sql`made_at`)} as due_on, ordinal, shortfall as amount
      from credit_refunds where shortfall > 0)`,
  ];
}

const together = (parts: SQL[]): SQL => sql`(${sql.join(parts, sql` union all `)})`;
const debtsSql = (today: Day): SQL => together(kindsOfDebt(today));

/** Walks the debts from the oldest, keeping each member's first, until the page is full. */
export async function debtorPage(db: Queries, page: PageQuery, today: Day): Promise<Page<Debtor>> {
  const after = readCursor(page, z.tuple([day, z.int()]));
  const onePage = sql`order by due_on, ordinal limit ${page.limit + 1}`;
  const firstDebts = kindsOfDebt(today).map(
    (debts) => sql`(
      select member_id, due_on, ordinal from ${debts} debt
      where (select own.ordinal = debt.ordinal from ${debtsSql(today)} own
          where own.member_id = debt.member_id order by own.due_on, own.ordinal limit 1)
        ${after && sql`and (due_on, ordinal) > ${after}`}
      ${onePage})`
  );
  const rows = await rowsOf<Debtor & { ordinal: number }>(
    db,
    sql`select member_id as "memberId", nickname, due_on as "oldestDueOn", ordinal,
        ${today}::date - due_on as "daysLate", ${arrearsSql(sql`users.id`, today)} as arrears
      from (select * from ${together(firstDebts)} debt ${onePage}) debtor
      join users on users.id = member_id order by due_on, ordinal`
  );
  return toPage(rows, page, ({ oldestDueOn, ordinal }) => [oldestDueOn, ordinal]);
}

const BAND_STARTS = sql`array[1, 8, 31, 91]`;

/** Each debt counts in the band of its own age, so a member can be in several. */
export function arrearsByAge(db: Queries, today: Day): Promise<ArrearsBand[]> {
  return rowsOf(
    db,
    sql`select "fromDays", (${BAND_STARTS})[band + 1] - 1 as "toDays",
        coalesce(members, 0) as members, coalesce(amount, 0) as amount
      from unnest(${BAND_STARTS}) with ordinality as bands("fromDays", band)
      left join (
        select greatest(1, width_bucket(${today}::date - due_on, ${BAND_STARTS})) as band,
          count(distinct member_id) as members, sum(amount) as amount
        from ${debtsSql(today)} debt group by band
      ) owed using (band) order by band`
  );
}
