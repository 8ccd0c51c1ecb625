import { ACTIVE_STAGE_STATUSES } from '@group-savings/core';
import type { Day, Deal, HomeView } from '@group-savings/core';
import { sql } from 'drizzle-orm';

import { onlyRow, statement } from '../../platform';
import type { Queries } from '../../platform';
import { arrearsSql, outstandingSql } from '../deposits';
import { dealsSql } from '../shop';

const NOTICES_SHOWN = sql.raw('3');
const ACTIVE = sql.raw(`'{${ACTIVE_STAGE_STATUSES.join()}}'`);

const today = sql`${sql.placeholder('today')}::date`;
const monthStart = sql`date_trunc('month', ${today}::timestamp)`;

const balances = sql`
  select coalesce(max(balance) filter (where kind = 'wallet'), 0) as "walletBalance",
    coalesce(max(balance) filter (where kind = 'points'), 0) as "pointBalance",
    coalesce(max(balance) filter (where kind = 'prepaid'), 0) as "prepaidCredit",
    coalesce(max(balance) filter (where kind = 'held_payout'), 0) as "heldPayouts"
  from ledger_accounts where owner = member.id`;

const nextDeposit = sql`
  select due_on as "dueOn", sum(${outstandingSql(today)}) as outstanding,
    array_agg(stage_id) as "stageIds"
  from deposits deposit where member_id = member.id and received_at is null and due_on >= ${today}
  group by due_on order by due_on limit 1`;

const thisMonth = sql`
  select coalesce(sum(amount + fee), 0) as total,
    coalesce(sum(least(paid, amount + fee)), 0) as paid
  from deposits where member_id = member.id
    and due_on >= ${monthStart}::date and due_on < (${monthStart} + interval '1 month')::date`;

const activeStages = sql`
  select id, name, status from stages
  where (id = any(array(select stage_id from positions where member_id = member.id))
    or creator_id = member.id) and status = any(${ACTIVE})
  order by status <> 'running', serial`;

const latestNotices = sql`
  select id, kind, stage_id as "stageId", amount, day, read, at,
    (select name from stages where stages.id = stage_id) as "stageName"
  from notices where user_id = member.id order by id desc limit ${NOTICES_SHOWN}`;

const readHomes = statement<{
  deals: Deal[];
  homes: (Omit<HomeView, 'deals'> & { id: string })[];
}>(sql`
  select ${dealsSql(today)} as deals, coalesce(json_agg(home), '[]') as homes from (
    select member.id, nickname, name, verified, virtual_account_no as "virtualAccountNo",
      virtual_account_bank as "virtualAccountBank", balances.*,
      ${arrearsSql(sql`member.id`, today)} as arrears,
      (select to_json(next) from (${nextDeposit}) next) as "nextDeposit",
      (select to_json(sums) from (${thisMonth}) sums) as "thisMonth",
      (select count(*) from notices where user_id = member.id and not read) as "unreadNotices",
      (select count(*) > 0 from attendance where user_id = member.id and date = ${today})
        as "checkedIn",
      (select coalesce(json_agg(stage), '[]') from (${activeStages}) stage) as stages,
      (select coalesce(json_agg(notice), '[]') from (${latestNotices}) notice) as "latestNotices"
    from users member, lateral (${balances}) balances
    where member.id = any(array(select unnest(${sql.placeholder('userIds')}::uuid[])))
  ) home`);

/** One statement, so that every figure on the screen is of the same moment. */
export async function homesOf(
  queries: Queries,
  userIds: readonly string[],
  day: Day
): Promise<Map<string, HomeView>> {
  const { deals, homes } = onlyRow(await readHomes(queries, { userIds, today: day }));
  return new Map(homes.map((home) => [home.id, Object.assign(home, { deals })]));
}
