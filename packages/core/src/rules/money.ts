import { plainCharacters } from './typing';

export const BASIS_POINTS = 10_000;

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** `1,000,000`, the same on every device and in both languages. */
export function groupDigits(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `₩1,000,000` or `−₩32,500`. */
export function wonText(amount: number): string {
  return `${amount < 0 ? '−' : ''}₩${groupDigits(Math.abs(amount))}`;
}

/** `+₩12,500`, `−₩32,500` or `₩0`. */
export function signedWonText(amount: number): string {
  return `${amount > 0 ? '+' : ''}${wonText(amount)}`;
}

/** Reads `1,000,000`, `₩1000000` or `1 000 000원`. Null when the text is not plainly whole won. */
export function parseWon(typed: string): number | null {
  const figure = plainCharacters(typed)
    .replace(/^\s*(₩|\\|krw)|(원|won|krw)\s*$/gi, '')
    .trim();
  return /^(\d+|\d{1,3}([, ]\d{3})+)$/.test(figure) ? Number(figure.replace(/\D/g, '')) : null;
}
