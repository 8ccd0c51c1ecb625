import { expect, it } from 'vitest';

import { accountOf, house, post } from '../../src/ledger';
import { koreaTime, sharedServer } from '../support';

const server = sharedServer();

const credit = ({ id }, amount, time) => ({
  from: house('bank'),
  to: accountOf(id, 'wallet'),
  amount,
  reason: 'payout',
  at: new Date(koreaTime(time)),
});

function download(firstDay, lastDay = firstDay) {
  return server.operator.send('exportLedger', { query: { firstDay, lastDay, reason: 'Closing' } });
}

const rowsIn = ({ body }) => body.toString().split('\r\n').slice(1, -1);
const amountsIn = (file) => rowsIn(file).map((row) => Number(row.split(',')[3]));

it('is marked as UTF-8, so that Excel keeps Korean, and shows Korea time', async () => {
  const member = await server.newMember('차곡차곡');
  await post(server.services.db, [credit(member, 1_000_000, '2026-03-05 08:30')]);
  const file = await download('2026. 3. 5.');

  expect(file.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(file.headers.get('content-disposition')).toContain('ledger_2026-03-05_2026-03-05.csv');
  expect([...file.body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rowsIn(file).map((row) => row.replace(/^\d+,/, ''))).toEqual([
    `"2026-03-05 08:30:00","payout",1000000,"won","bank",,,,"wallet","${member.id}","차곡차곡",1000000,`,
  ]);
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['+SUM(A1)', `"'+SUM(A1)"`],
  ['-2+3', `"'-2+3"`],
  ['@A1', `"'@A1"`],
  ['＝1+1', `"'＝1+1"`],
  ['a",=1+1', `"a"",=1+1"`],
])('keeps the nickname %s as text', async (nickname, cell) => {
  const account = await server.newAccount(nickname);
  await post(server.services.db, [credit(account, 7, '2026-04-01')]);
  expect(rowsIn(await download('2026-04-01')).at(-1)).toContain(`"${account.id}",${cell},7,`);
});

it('holds whole Korean days, also when a posting was recorded out of turn', async () => {
  const account = await server.newAccount();
  const times = ['2026-04-30 23:59:59', '2026-05-01', '2026-06-01', '2026-05-31 23:59:59'];
  await post(
    server.services.db,
    times.map((time, index) => credit(account, index + 1, time))
  );
  expect(amountsIn(await download('2026-05-01', '2026-05-31'))).toEqual([2, 4]);
});

it('streams a long period without losing or repeating a posting', async () => {
  const account = await server.newAccount();
  const amounts = Array.from({ length: 4001 }, (_, index) => index + 1);
  await post(
    server.services.db,
    amounts.map((amount) => credit(account, amount, '2026-07-01'))
  );
  const file = await download('2026-07-01');
  expect(file.headers.get('transfer-encoding')).toBe('chunked');
  expect(amountsIn(file)).toEqual(amounts);
});

it('gives the headings alone for an empty period, and refuses one that runs backwards', async () => {
  expect((await download('2040-01-01', '9999-12-31')).body.toString()).toMatch(
    /^\uFEFF"posting",.*\r\n$/
  );
  expect((await download('2026-02-02', '2026-02-01')).body.fieldCodes).toEqual({
    lastDay: 'ends_before_start',
  });
});
