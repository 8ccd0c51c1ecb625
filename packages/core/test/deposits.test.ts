import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  addDays,
  allocate,
  confirmationDay,
  dueTime,
  lateInterestOn,
  outstandingOn,
  payoutDayFor,
  startOfDay,
} from '../src';
import type { Claim, Payment } from '../src';

const START = '2027-02-01';
const msOf = (day: string) => startOfDay(day).getTime();

function deposit(dueOn: string, { amount = 100_000, fee = 0, opensOn = START, order = 1 } = {}) {
  const times = { arose: { ms: msOf(START), order }, opensMs: msOf(opensOn) };
  return { kind: 'deposit', dueOn, amount, fee, waivedInterest: 0, ...times } satisfies Claim;
}

function payment(amount: number, ms: number): Payment {
  return { amount, made: { ms, order: 100 }, reversed: null, confirmsMs: ms };
}

describe('business days', () => {
  const holidays = new Set(['2027-03-01']);

  test.for([
    ['2027-03-05', '2027-03-08'],
    ['2027-03-06', '2027-03-08'],
    ['2027-02-26', '2027-03-02'],
  ])('a transfer on %s is confirmed on %s', ([made, confirmed]) => {
    expect(confirmationDay(made, holidays)).toBe(confirmed);
  });

  test('the payout comes on the third after the due day', () => {
    expect(payoutDayFor('2027-03-05', holidays)).toBe('2027-03-10');
    expect(payoutDayFor('2027-02-25', holidays)).toBe('2027-03-03');
  });
});

describe('late interest on 100,000 due on the 5th', () => {
  const after = (...payments: Payment[]) =>
    allocate([deposit('2027-03-05')], payments, Infinity)[0];

  test('is 50 for each midnight', () => {
    const days = ['2027-03-05', '2027-03-06', '2027-03-07'];
    expect(days.map((day) => lateInterestOn(after(), day))).toEqual([0, 50, 100]);
  });

  test('runs only on the unpaid part', () => {
    expect(lateInterestOn(after(payment(60_000, msOf('2027-03-05'))), '2027-03-07')).toBe(40);
  });

  test('is summed before it is rounded down', () => {
    expect(lateInterestOn(after(payment(99_000, msOf('2027-03-05'))), '2027-03-10')).toBe(2);
  });

  test('spares the whole last second, and not midnight', () => {
    const lastMs = dueTime('2027-03-05').getTime() + 999;
    expect(outstandingOn(after(payment(100_000, lastMs)), '2027-04-01')).toBe(0);
    expect(outstandingOn(after(payment(100_000, lastMs + 1)), '2027-04-01')).toBe(50);
  });
});

test('refunded money that the bank took back is owed without interest', () => {
  const arose = { ms: msOf('2027-02-03'), order: 1 };
  const refund: Claim = { ...deposit('2027-02-03'), kind: 'refund', arose };
  const reversed = { ...payment(100_000, msOf(START)), reversed: { ...arose, order: 2 } };
  const [debt] = allocate([refund], [reversed, payment(100_100, msOf('2027-03-03'))], Infinity);
  expect(debt.paid).toBe(100_000);
});

/** The rules as a clerk would follow them, one day at a time. */
function clerk(claims: Claim[], transfers: { day: number; amount: number }[], days: number) {
  const debts = claims.map((claim) => ({ ...claim, wonDays: 0, interestPaid: 0 }));
  const interestOf = (debt) => Math.floor(debt.wonDays / 2000) - debt.interestPaid;
  let credit = 0;
  function take(wanted: number) {
    const taken = Math.min(credit, wanted);
    credit -= taken;
    return taken;
  }
  for (let elapsed = 0; elapsed <= days; elapsed += 1) {
    const today = addDays(START, elapsed);
    for (const debt of debts) if (debt.dueOn < today) debt.wonDays += debt.amount;
    for (const { day, amount } of transfers) if (day === elapsed) credit += amount;
    for (const debt of debts) {
      if (debt.opensMs > msOf(today)) break;
      debt.amount -= take(debt.amount);
      debt.fee -= take(debt.fee);
      debt.interestPaid += take(interestOf(debt));
    }
  }
  return debts.map((debt) => debt.amount + debt.fee + interestOf(debt));
}

test('transfers over three positions, in any order, leave what a daily reckoning leaves', () => {
  const DAYS = 150;
  const upTo = (max: number) => fc.integer({ min: 1, max });
  const position = fc.record({ firstDue: upTo(50), amount: upTo(200_000), fee: upTo(9000) });
  const transfer = fc.record({ day: fc.nat(DAYS), amount: upTo(300_000) });
  const positions = fc.array(position, { minLength: 1, maxLength: 3 });

  const agrees = fc.property(positions, fc.array(transfer), (held, transfers) => {
    const claims = held
      .flatMap(({ firstDue, amount, fee }, order) =>
        [0, 30, 60].map((later) => {
          const opensOn = later ? addDays(START, firstDue + later - 29) : START;
          const terms = { amount, fee: later ? 0 : fee, opensOn, order };
          return deposit(addDays(START, firstDue + later), terms);
        })
      )
      .sort((a, b) => a.dueOn.localeCompare(b.dueOn));
    const payments = transfers.map(({ day, amount }) => payment(amount, msOf(addDays(START, day))));
    const left = allocate(claims.toReversed(), payments, Infinity).map((debt) =>
      outstandingOn(debt, addDays(START, DAYS))
    );
    expect(left).toEqual(clerk(claims, transfers, DAYS));
  });
  fc.assert(agrees, { seed: 1, numRuns: 500 });
});
