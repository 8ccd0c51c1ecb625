import { BASIS_POINTS } from '../money';

export const ATTENDANCE_POINTS = 10;
export const SHARE_POINTS = 50;
export const SHARE_REWARDS_PER_DAY = 10;
export const BOX_CLAIMS_PER_DAY = 10;

export const WALLET_POINTS_MINIMUM_WON = 10_000;
export const WALLET_POINTS_DAILY_BP = 2;

export function dailyWalletPoints(balance: number): number {
  if (balance < WALLET_POINTS_MINIMUM_WON) return 0;
  return Math.floor((balance * WALLET_POINTS_DAILY_BP) / BASIS_POINTS);
}

export const BOX_ODDS = [
  { points: 5, percent: 50 },
  { points: 10, percent: 30 },
  { points: 30, percent: 15 },
  { points: 100, percent: 4 },
  { points: 500, percent: 1 },
] as const;

/** The prize for a ticket drawn from 0 to 99. */
export function boxPrize(ticket: number): number {
  let ticketsSoFar = 0;
  for (const { points, percent } of BOX_ODDS) {
    ticketsSoFar += percent;
    if (ticket < ticketsSoFar) return points;
  }
  throw new RangeError(`There is no ticket ${ticket}`);
}
