import * as z from 'zod';

import { isDay } from '../rules/calendar';
import { parseWon } from '../rules/money';
import { plainCharacters } from '../rules/typing';

export const MAX_PAGE_SIZE = 100;
export const MAX_AMOUNT_WON = 1_000_000_000_000;

/** ISO 8601 with an offset. The mark lets the server hand over a Date in its place. */
export type Instant = string & { readonly instantMark?: true };

export const id = z.guid('invalid').toLowerCase();
export const idParams = z.object({ id });
export const instant = z.iso.datetime({ offset: true }) as z.ZodType<Instant, string>;
// ISO 8601 has a year 0, and PostgreSQL does not.
export const day = z.iso.date('date').refine((text) => text >= '0001', 'date');
export const won = z.int();

/** Won or points as a number, or as people type them: `1,000,000`, `₩1000000`. */
export function typedAmount(rule: z.ZodNumber): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string()], 'amount')
    .transform((value) => (typeof value === 'string' ? (parseWon(value) ?? NaN) : value))
    .pipe(z.int('amount').max(MAX_AMOUNT_WON, 'too_large'))
    .pipe(rule);
}

export const positiveAmount = typedAmount(z.number().min(1, 'amount'));

const SEPARATED_DATE = /^(\d{4})\s*[-./년 ]\s*(\d{1,2})\s*[-./월 ]\s*(\d{1,2})\s*[.일]?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;

/** A date with the year first: `1990-03-05`, `1990. 3. 5.`, `19900305`, `1990년 3월 5일`. */
export const typedDay = z
  .string('date')
  .max(40, 'date')
  .transform((typed) => {
    const text = plainCharacters(typed);
    const parts = (SEPARATED_DATE.exec(text) ?? COMPACT_DATE.exec(text))?.slice(1);
    return parts?.map((part) => part.padStart(2, '0')).join('-') ?? text;
  })
  .refine((text) => isDay(text) && text >= '1900', 'date');

const WRITTEN_INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:[\d.]+)? ?(?:Z|([+-]\d\d):?(\d\d)?)$/i;

/** An instant as other programs write it too: `2027-03-05T23:40+09:00`, `2027-03-05 23:40:00+0900`. */
export const typedInstant = z
  .string('required')
  .trim()
  .min(1, 'required')
  .overwrite((typed) =>
    typed.replace(
      WRITTEN_INSTANT,
      (_, date, time, seconds = ':00', hours = '+00', minutes = '00') =>
        `${date}T${time}${seconds}${hours}:${minutes}`
    )
  )
  .pipe(z.iso.datetime({ offset: true, error: 'instant' }));

/** Trimmed text with Hangul composed, possibly empty. */
export function optionalText(maxLength: number): z.ZodString {
  // PostgreSQL can store neither NUL nor half a surrogate pair.
  const storable = (value: string): boolean => !/[\0\p{Surrogate}]/u.test(value);
  return z
    .string('required')
    .trim()
    .normalize('NFC')
    .max(maxLength, 'too_long')
    .refine(storable, 'invalid');
}

export function requiredText(maxLength: number): z.ZodString {
  return optionalText(maxLength).min(1, 'required');
}

/** Digits that may be typed with spaces, dots or hyphens between them. */
export function typedDigits(pattern: RegExp, hint: string): z.ZodType<string, string> {
  return z
    .string(hint)
    .overwrite((typed) => plainCharacters(typed).replace(/[\s.\-‐-―]/g, ''))
    .refine((digits) => pattern.test(digits), hint);
}

export const pageQuery = z.object({
  cursor: z.string().max(400).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Why an operator acted, for the audit trail. */
export const operatorReason = requiredText(300);

export const errorShape = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
  /** What is wrong with each field, in English. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The same as hint keys, for clients to translate. */
  fieldCodes: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.output<typeof errorShape>;
