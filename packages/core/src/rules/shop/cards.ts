import type { Day } from '../calendar';
import { sum } from '../money';
import { plainCharacters } from '../typing';

/** The sandbox gateway's two well-known cards. */
export const TEST_CARDS = { approved: '4242424242424242', declined: '4000000000000002' };

/** The Luhn check, which catches any one mistyped digit. */
export function hasCardChecksum(digits: string): boolean {
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (1 + (place % 2)));
  return sum(weighted.map((value) => (value > 9 ? value - 9 : value))) % 10 === 0;
}

/** `4242 4242 4242 4242`. */
export function cardNumberText(digits: string): string {
  return digits.replace(/(\d{4})(?=\d)/g, '$1 ');
}

const SEPARATED_EXPIRY = /^(0?[1-9]|1[0-2])\s*[-/. ]\s*(?:20)?(\d{2})$/;
const COMPACT_EXPIRY = /^(0[1-9]|1[0-2])(?:20)?(\d{2})$/;

/** Reads `03/29`, `3/29`, `0329` or `03-2029` as `03/29`. Null for anything else. */
export function parseCardExpiry(typed: string): string | null {
  const text = plainCharacters(typed);
  const [, month, year] = SEPARATED_EXPIRY.exec(text) ?? COMPACT_EXPIRY.exec(text) ?? [];
  return month ? `${month.padStart(2, '0')}/${year}` : null;
}

/** A card is good until the end of the month printed on it. */
export function isCardExpired(expiry: string, today: Day): boolean {
  const [month, year] = expiry.split('/');
  return `20${year}-${month}` < today.slice(0, 7);
}
