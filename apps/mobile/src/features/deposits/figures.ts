import type { Deposit } from '@group-savings/core';
import { koreanDay, sum } from '@group-savings/core';

type Figure = 'amount' | 'fee' | 'lateInterest' | 'paid' | 'outstanding';

export function totalOf(deposits: readonly Deposit[], figure: Figure): number {
  return sum(deposits.map((deposit) => deposit[figure]));
}

export function isOwedLate({ status }: Pick<Deposit, 'status'>): boolean {
  return status === 'overdue' || status === 'covered';
}

export function isReceived({ status }: Pick<Deposit, 'status'>): boolean {
  return status === 'pending' || status === 'confirmed';
}

export function cameLate({ receivedAt, dueAt }: Deposit): boolean {
  return receivedAt !== null && koreanDay(receivedAt) > koreanDay(dueAt);
}

/** Of one stage's schedule, all that is overdue or, with none, the next unpaid deposit. */
export function depositsToPay(schedule: readonly Deposit[]): Deposit[] {
  const late = schedule.filter(isOwedLate);
  return late.length > 0 ? late : schedule.filter(({ status }) => status === 'due').slice(0, 1);
}
