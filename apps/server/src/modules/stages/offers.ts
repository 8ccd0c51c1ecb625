import { audienceRank, AUDIENCES, bestByBudget, STAGE_PAYOUT_WON } from '@group-savings/core';
import { inArray, sql } from 'drizzle-orm';

import { nameEndings, rowsAs } from '../../platform';
import type { Tx } from '../../platform';

import { lockStages, summaryOf } from './records';
import type { StageRecord } from './records';
import { stageOffers, stages } from './tables';

type Offer = typeof stageOffers.$inferInsert;

/** In the table's own order. */
const OFFER_COLUMNS = {
  stageSerial: 'bigint',
  audience: 'text',
  rank: 'float8',
  positionId: 'uuid',
  minBudget: 'integer',
  maxBudget: 'integer',
  payout: 'integer',
  months: 'integer',
  annualRateBp: 'integer',
  nameEndings: 'tsvector',
  listing: 'json',
} satisfies Record<keyof Offer, string>;

function offersOf(stage: StageRecord): Offer[] {
  if (stage.status !== 'recruiting') return [];
  const free = stage.positions.filter(({ memberId }) => memberId === null);
  const lowestDeposit = Math.min(...free.map(({ monthlyDeposit }) => monthlyDeposit));
  const toAll: Offer = {
    stageSerial: stage.serial,
    audience: 'all',
    rank: -stage.serial,
    minBudget: lowestDeposit,
    maxBudget: STAGE_PAYOUT_WON.max,
    payout: stage.payout,
    months: stage.months,
    annualRateBp: stage.annualRateBp,
    nameEndings: nameEndings(stage.name),
    listing: { ...summaryOf(stage), lowestDeposit },
  };
  const toAudiences = AUDIENCES.flatMap((audience) =>
    bestByBudget(stage, free, audience).map((bestPosition, place, all) => {
      const dearer = all[place - 1];
      return {
        ...toAll,
        audience,
        rank: audienceRank(stage, bestPosition),
        positionId: bestPosition.id,
        minBudget: bestPosition.monthlyDeposit,
        maxBudget: dearer ? dearer.monthlyDeposit - 1 : toAll.maxBudget,
        listing: { ...toAll.listing, bestPosition },
      };
    })
  );
  return [toAll, ...toAudiences];
}

/** Brings the list of recruiting stages into line with these, which must be locked. */
export async function relist(tx: Tx, changed: readonly StageRecord[]): Promise<void> {
  const serials = changed.map(({ serial }) => serial);
  await tx.execute(sql`
    with outdated as (delete from ${stageOffers} where ${inArray(stageOffers.stageSerial, serials)})
    insert into ${stageOffers}
    select * from ${rowsAs('offer', changed.flatMap(offersOf), OFFER_COLUMNS)}`);
}

export async function relistStages(tx: Tx, stageIds: readonly string[]): Promise<void> {
  await relist(tx, await lockStages(tx, inArray(stages.id, stageIds)));
}
