import { trueRates } from '@group-savings/core';
import type { Day, OwnStage, Page, PageQuery, Stage, StageStatus } from '@group-savings/core';
import type { ReviewedStage } from '@group-savings/core/operator';
import { and, desc, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import * as z from 'zod';

import { readCursor, statement, toPage } from '../../platform';
import type { Caller, Queries } from '../../platform';
import { users } from '../accounts/tables';
import { onTimeRecordSql } from '../deposits';

import { createdOrJoinedBy, holdersOf, positionOf, summaryOf, withPositions } from './records';
import type { StageRecord } from './records';
import { stages } from './tables';

function withEnding(stage: StageRecord, viewer: Caller): Omit<Stage, 'positions'> {
  const mayKnowWhy = viewer.operator || viewer.id === stage.creatorId;
  return {
    ...summaryOf(stage),
    cancelCause: stage.cancelCause,
    rejectionReason: mayKnowWhy ? stage.rejectionReason : null,
  };
}

const readRecords = statement<{ id: string; onTime: number; total: number }>(sql`
  select holder.id, record.on_time as "onTime", record.total
  from unnest(${sql.placeholder('memberIds')}::uuid[]) as holder(id)
  cross join lateral ${onTimeRecordSql(sql`holder.id`, sql.placeholder('today'))} as record`);

export async function stageView(
  queries: Queries,
  stage: StageRecord,
  viewer: Caller,
  today: Day
): Promise<Stage> {
  const rows = await readRecords(queries, { memberIds: holdersOf(stage), today });
  const records = new Map(rows.map(({ id, ...record }) => [id, record]));
  return {
    ...withEnding(stage, viewer),
    positions: stage.positions.map((position) => ({
      ...position,
      record: records.get(position.memberId ?? '') ?? null,
    })),
  };
}

export async function ownStages(
  queries: Queries,
  viewer: Caller,
  query: PageQuery
): Promise<Page<OwnStage>> {
  const after = readCursor(query, z.tuple([z.int32(), z.int()]));
  const phase = sql<number>`case status
    when 'running' then 0 when 'completed' then 2 when 'cancelled' then 2 else 1 end`;
  const rows = await queries
    .select({ ...getTableColumns(stages), phase })
    .from(stages)
    .where(
      and(
        createdOrJoinedBy(viewer.id),
        after && sql`(${phase}, -serial) > (${after[0]}, ${-after[1]})`
      )
    )
    .orderBy(phase, desc(stages.serial))
    .limit(query.limit + 1);
  const page = toPage(rows, query, (row) => [row.phase, row.serial]);
  const items = (await withPositions(queries, page.items)).map((stage) => ({
    ...withEnding(stage, viewer),
    myPosition: positionOf(stage, viewer.id) ?? null,
  }));
  return { ...page, items };
}

export async function stagesByStatus(
  queries: Queries,
  query: PageQuery & { status: StageStatus }
): Promise<Page<ReviewedStage>> {
  const last = readCursor(query, z.int());
  const isQueue = query.status === 'pending_review';
  const beyondLast = last === undefined ? undefined : (isQueue ? gt : lt)(stages.serial, last);
  const rows = await queries
    .select({ ...getTableColumns(stages), creatorNickname: users.nickname })
    .from(stages)
    .innerJoin(users, eq(users.id, stages.creatorId))
    .where(and(eq(stages.status, query.status), beyondLast))
    .orderBy(isQueue ? stages.serial : desc(stages.serial))
    .limit(query.limit + 1);
  const page = toPage(rows, query, ({ serial }) => serial);
  const items = (await withPositions(queries, page.items)).map((stage) => ({
    ...summaryOf(stage),
    creatorNickname: stage.creatorNickname,
    overRateCap: trueRates(stage, stage.positions).overCap,
  }));
  return { ...page, items };
}
