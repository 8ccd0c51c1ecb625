import { day } from '@group-savings/core';
import type { Day, Page, PageQuery } from '@group-savings/core';
import type { ArrearsBand, Debtor } from '@group-savings/core/operator';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import * as z from 'zod';

import { readCursor, rowsOf, toPage } from '../../platform';
import type { Queries } from '../../platform';
import { arrearsSql, koreanDaySql, outstandingSql } from '../deposits';

function debtsSql(today: Day): SQL {
  return sql`(
    select member_id, ordinal, due_on, ${outstandingSql(today)} as amount from deposits deposit
    where received_at is null and due_on < ${today}::date
    union all
    select member_id, ordinal, ${koreanDaySql(sql`made_at`)}, shortfall from credit_refunds
    where shortfall > 0)`;
}

export async function debtorPage(db: Queries, page: PageQuery, today: Day): Promise<Page<Debtor>> {
  const after = readCursor(page, z.tuple([day, z.int()]));
  const rows = await rowsOf<Debtor & { ordinal: number }>(
    db,
    sql`select member_id as "memberId", nickname, ordinal, due_on as "oldestDueOn",
        ${today}::date - due_on as "daysLate", ${arrearsSql(sql`users.id`, today)} as arrears
      from (
        select member_id, ordinal, due_on from ${debtsSql(today)} debt
        where ordinal = (select own.ordinal from ${debtsSql(today)} own
          where own.member_id = debt.member_id order by own.due_on, own.ordinal limit 1)
        ${after && sql`and (due_on, ordinal) > ${after}`}
        order by due_on, ordinal limit ${page.limit + 1}
      ) oldest join users on users.id = member_id order by due_on, ordinal`
  );
  return toPage(rows, page, ({ oldestDueOn, ordinal }) => [oldestDueOn, ordinal]);
}

/** Each debt counts in the band of its own age, so a member can be in several. */
export function arrearsByAge(db: Queries, today: Day): Promise<ArrearsBand[]> {
  return rowsOf(
    db,
    sql`select "fromDays", "toDays", count(distinct member_id) as members,
        coalesce(sum(amount), 0) as amount
      from (values (1, 7), (8, 30), (31, 90), (91, null)) as band("fromDays", "toDays")
      left join ${debtsSql(today)} debt
        on int4range("fromDays", "toDays", '[]') @> greatest(1, ${today}::date - due_on)
      group by "fromDays", "toDays" order by "fromDays"`
  );
}
