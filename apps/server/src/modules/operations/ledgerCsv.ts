import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { startOfDay } from '@group-savings/core';
import type { Day } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { onlyRow, rowsOf } from '../../platform';
import type { Queries } from '../../platform';

const POSTINGS_PER_READ = 2000;
/** Without it, Excel reads the file in the machine's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[\s=+\-@＝＋－＠]/;

type Cell = string | number | null;

function sideColumns(side: 'from' | 'to'): Record<string, string> {
  return {
    [`${side}_account`]: `${side}_kind`,
    [`${side}_owner`]: `${side}_owner`,
    [`${side}_name`]: `coalesce((select nickname from users where id = ${side}_owner),
      (select name from stages where id = ${side}_owner))`,
    [`${side}_balance`]: `${side}_balance`,
  };
}

const COLUMNS = {
  posting: 'id',
  korea_time: `to_char(occurred_at at time zone interval '+09:00', 'YYYY-MM-DD HH24:MI:SS')`,
  reason: 'reason',
  amount: 'amount',
  unit: `case when from_kind like 'points%' then 'points' else 'won' end`,
  ...sideColumns('from'),
  ...sideColumns('to'),
  reference: 'ref_id',
};

const selection = sql.raw(
  Object.entries(COLUMNS)
    .map(([title, value]) => `${value} as ${title}`)
    .join()
);

function csvLine(cells: Cell[]): string {
  const quoted = (text: string): string =>
    `"${text.replace(FORMULA_START, "'$&").replaceAll('"', '""')}"`;
  return `${cells.map((cell) => (typeof cell === 'string' ? quoted(cell) : cell)).join()}\r\n`;
}

/** Postings in the order they were recorded, read only as fast as the caller takes them. */
export async function ledgerCsv(db: Queries, firstDay: Day, lastDay: Day): Promise<Readable> {
  const midnight = (day: Day): SQL => sql`${startOfDay(day).toISOString()}::timestamptz`;
  const inPeriod = sql`ledger_postings
    where occurred_at >= ${midnight(firstDay)} and occurred_at < ${midnight(lastDay)} + interval '24 hours'`;
  // `offset 0` keeps the planner from walking the whole primary key for each end.
  const { first, last } = onlyRow(
    await rowsOf<{ first: number; last: number }>(
      db,
      sql`select coalesce(min(id), 1) as first, coalesce(max(id), 0) as last
        from (select id from ${inPeriod} offset 0) posted`
    )
  );

  async function* lines(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + csvLine(Object.keys(COLUMNS));
    for (let start = first; start <= last; start += POSTINGS_PER_READ) {
      // The embedded database never yields by itself, and requests are waiting.
      await setImmediate();
      const end = Math.min(start + POSTINGS_PER_READ - 1, last);
      const postings = await rowsOf<Record<string, Cell>>(
        db,
        sql`select ${selection} from ${inPeriod} and id between ${start} and ${end} order by id`
      );
      yield postings.map((posting) => csvLine(Object.values(posting))).join('');
    }
  }
  return Readable.from(lines());
}
