import type { Books } from '@group-savings/core/operator';
import { sql } from 'drizzle-orm';

import { booksBalance, houseBalance } from '../../ledger';
import { askBankBalance } from '../../partners/bank';
import { onlyRow, statement } from '../../platform';
import type { Services } from '../module';

const readFundRisk = statement<Pick<Books, 'fundExposure' | 'fundCovering'>>(sql`
  select
    coalesce(sum(amount - paid) filter (where covered_at is null and payout_status = 'paid'), 0)
      as "fundExposure",
    coalesce(sum(amount - paid) filter (where covered_at is not null), 0)
      + (select coalesce(sum(shortfall), 0) from credit_refunds where shortfall > 0)
      as "fundCovering"
  from deposits join positions on positions.id = position_id
  where received_at is null and paid < amount`);

const readInFlight = statement<{ inFlight: number }>(sql`
  select (select coalesce(sum(amount), 0) from withdrawals where status = 'pending')
    + (select coalesce(sum(amount), 0) from transfers where return_id is not null) as "inFlight"`);

async function compareWithBank({ db, partner }: Services): Promise<Books['bank']> {
  const atBank = (await partner.attempt(askBankBalance, {}))?.balance ?? null;
  const { inFlight } = onlyRow(await readInFlight(db, {}));
  const inBooks = 0 - (await houseBalance(db, 'bank'));
  const agrees = atBank === null ? null : inBooks - inFlight <= atBank && atBank <= inBooks;
  return { inBooks, atBank, inFlight, agrees };
}

export async function readBooks(services: Services): Promise<Books> {
  const { db } = services;
  return {
    balanced: await booksBalance(db),
    fundBalance: await houseBalance(db, 'fund'),
    ...onlyRow(await readFundRisk(db, {})),
    bank: await compareWithBank(services),
  };
}
