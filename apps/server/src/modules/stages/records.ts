import { BASIS_POINTS, recruitingCloseDay, startOfDay, tableRow } from '@group-savings/core';
import type { Position, StageSummary } from '@group-savings/core';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { found } from '../../platform';
import type { Queries, Tx } from '../../platform';
import { users } from '../accounts/tables';

import { positions, stages } from './tables';

type StageRow = typeof stages.$inferSelect;

/** A stage with its positions in order. */
export type StageRecord = StageRow & { positions: Position[] };

export async function withPositions<Row extends StageRow>(
  queries: Queries,
  rows: readonly Row[]
): Promise<(Row & StageRecord)[]> {
  if (rows.length === 0) return [];
  const records = new Map(rows.map((row) => [row.id, { ...row, positions: [] as Position[] }]));
  const stored = await queries
    .select({ ...getTableColumns(positions), nickname: users.nickname })
    .from(positions)
    .leftJoin(users, eq(users.id, positions.memberId))
    .where(inArray(positions.stageId, [...records.keys()]))
    .orderBy(positions.index);
  for (const position of stored) {
    const stage = records.get(position.stageId);
    stage?.positions.push({ ...position, ...tableRow(stage, position) });
  }
  return [...records.values()];
}

export async function readStage(queries: Queries, id: string): Promise<StageRecord> {
  const rows = await queries.select().from(stages).where(eq(stages.id, id));
  return found(await withPositions(queries, rows));
}

/** Whatever changes a stage before it runs takes this lock, and then those of its members. */
export async function lockStages(tx: Tx, which: SQL | undefined): Promise<StageRecord[]> {
  const rows = await tx.select().from(stages).where(which).orderBy(stages.id).for('no key update');
  return withPositions(tx, rows);
}

export async function lockStage(tx: Tx, id: string): Promise<StageRecord> {
  return found(await lockStages(tx, eq(stages.id, id)));
}

export function createdOrJoinedBy(userId: string): SQL {
  return sql`${stages.id} = any(array(
    select stage_id from positions where member_id = ${userId}
    union select id from stages where creator_id = ${userId}))`;
}

export function holdersOf(stage: StageRecord): string[] {
  return stage.positions.flatMap(({ memberId }) => memberId ?? []);
}

export function positionOf(stage: StageRecord, userId: string): Position | undefined {
  return stage.positions.find(({ memberId }) => memberId === userId);
}

export function summaryOf(stage: StageRecord): StageSummary {
  return {
    id: stage.id,
    creatorId: stage.creatorId,
    name: stage.name,
    months: stage.months,
    payout: stage.payout,
    annualRate: stage.annualRateBp / BASIS_POINTS,
    assuranceFeeRate: stage.feeRateBp / BASIS_POINTS,
    fee: stage.fee,
    startMonth: stage.startMonth,
    dueDay: stage.dueDay,
    status: stage.status,
    freePositions: stage.months - holdersOf(stage).length,
    recruitingClosesAt: startOfDay(recruitingCloseDay(stage.startMonth)).toISOString(),
  };
}
