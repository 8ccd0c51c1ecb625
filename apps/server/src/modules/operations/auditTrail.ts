import { id } from '@group-savings/core';
import type { Page, ParsedInput } from '@group-savings/core';
import type { AuditEntry } from '@group-savings/core/operator';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { newestFirst, statement } from '../../platform';
import type { AllRoutes, Answer, Queries } from '../../platform';
import { auditEntries } from '../../platform/tables';
import { users } from '../accounts/tables';

// Names are looked up and not kept: the trail never changes, and a member may be erased.
const readNames = statement<{ id: string; name: string }>(sql`
  select id, name from (
    select id, nickname as name from users
    union all select id, name from stages
    union all select id, transfer_id from transfers
    union all select id, (select nickname from users where id = member_id) from deposits
    union all select id, (select nickname from users where id = member_id) from withdrawals
    union all select id, (select nickname from users where id = user_id) from support_threads
    union all select id, number::text from orders
    union all select id, name from products
    union all select id, name from vouchers
    union all select id, title from collections
    union all select id, title from events
    union all select id, title from posts
  ) named where id = any(${sql.placeholder('ids')}::uuid[])`);

export async function readAuditTrail(
  db: Queries,
  query: ParsedInput<AllRoutes['listAuditEntries']>['query']
): Promise<Page<Answer<AuditEntry>>> {
  const signed = db
    .select({
      ...getTableColumns(auditEntries),
      serial: auditEntries.id,
      operatorNickname: users.nickname,
    })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.operatorId));
  const filters = (['operatorId', 'action', 'subject'] as const).map((column) =>
    query[column] ? eq(auditEntries[column], query[column]) : undefined
  );
  const { items, nextCursor } = await newestFirst(signed, auditEntries.id, query, and(...filters));

  const ids = items
    .map(({ subject }) => subject)
    .filter((subject) => id.safeParse(subject).success);
  const named = await readNames(db, { ids });
  return {
    items: items.map((entry) => ({
      ...entry,
      subjectName: named.find((record) => record.id === entry.subject)?.name ?? null,
    })),
    nextCursor,
  };
}
