import {
  ASSURANCE_FEE_BP,
  assuranceFee,
  DEFAULT_DUE_DAY,
  defaultStageName,
  defaultStartMonth,
  depositTable,
  koreanDay,
  openStartMonths,
  payoutDates,
  recruitingCloseDay,
  toBasisPoints,
} from '@group-savings/core';
import type { NewStage } from '@group-savings/core';

import { BadInput, onlyRow } from '../../platform';
import type { Tx } from '../../platform';
import { lockCaller } from '../accounts';
import { holidaySet } from '../holidays';

import { takePosition } from './joining';
import { readStage } from './records';
import type { StageRecord } from './records';
import { positions, stages } from './tables';

export async function createStage(
  tx: Tx,
  creatorId: string,
  wanted: NewStage,
  now: Date
): Promise<StageRecord> {
  await lockCaller(tx, creatorId);
  const today = koreanDay(now);
  const { months, payout, startMonth = defaultStartMonth(today) } = wanted;
  if (!openStartMonths(today).includes(startMonth)) {
    const closed = recruitingCloseDay(startMonth) <= today;
    throw new BadInput({ startMonth: closed ? 'start_month_closed' : 'start_month_far' });
  }

  const holidays = await holidaySet(tx);
  const terms = {
    name: wanted.name || defaultStageName(wanted),
    months,
    payout,
    annualRateBp: toBasisPoints(wanted.annualRate),
    feeRateBp: ASSURANCE_FEE_BP,
    fee: assuranceFee(payout),
    startMonth,
    dueDay: wanted.dueDay ?? DEFAULT_DUE_DAY,
  };
  const { id: stageId } = onlyRow(
    await tx
      .insert(stages)
      .values({ ...terms, creatorId, status: 'pending_review', createdAt: now })
      .returning({ id: stages.id })
  );
  await tx.insert(positions).values(
    depositTable(terms).map(({ index, monthlyDeposit }) => ({
      stageId,
      index,
      monthlyDeposit,
      ...payoutDates(terms, index, holidays),
    }))
  );

  const stage = await readStage(tx, stageId);
  const position = stage.positions.find(({ index }) => index === wanted.creatorPosition);
  if (!position) return stage;
  await takePosition(tx, { stage, position, memberId: creatorId, isOpen: true }, now);
  return readStage(tx, stageId);
}
