import * as z from 'zod';

import { parseMobileNumber, seenLength } from '../../rules/people';
import { plainCharacters } from '../../rules/typing';
import { id, instant, requiredText, typedDay, typedDigits, won } from '../shapes';

export const emailInput = z
  .string('email')
  .overwrite(plainCharacters)
  .toLowerCase()
  .max(254, 'email')
  .pipe(z.email('email'));

export const phoneInput = z
  .string('phone')
  .max(40, 'phone')
  .transform(parseMobileNumber)
  .pipe(z.string('phone'));

export const newPasswordInput = z
  .string('password')
  .normalize('NFC')
  .min(8, 'password')
  .max(128, 'password');
export const knownPasswordInput = z
  .string('required')
  .normalize('NFC')
  .min(1, 'required')
  .max(128, 'too_long');

// Control characters, direction overrides and blank fillers would let one name pass for another.
const UNSEEN = /[\p{Cc}\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u115F\u3164]/u;

export const nicknameInput = requiredText(150)
  .refine((name) => seenLength(name) >= 2 && seenLength(name) <= 12, 'nickname')
  .refine((name) => !UNSEEN.test(name), 'invalid');

export const bankAccountInput = z.object({
  bank: typedDigits(/^\d{3}$/, 'bank'),
  number: typedDigits(/^\d{10,14}$/, 'account_number'),
});

export const identityInput = z.object({
  name: z
    .string('required')
    .overwrite((name) => plainCharacters(name).replace(/\s+/g, ' '))
    .pipe(requiredText(60)),
  birthDate: typedDay,
  bankAccount: bankAccountInput,
});
export type Identity = z.output<typeof identityInput>;

export const contactInput = z
  .object({ email: emailInput.optional(), phone: phoneInput.optional() })
  .refine(({ email, phone }) => Boolean(email ?? phone), { error: 'contact', path: ['email'] });
export type Contact = z.output<typeof contactInput>;

const bankAccountShape = z.object({ bank: z.string(), number: z.string() });
export type BankAccount = z.output<typeof bankAccountShape>;

export const USER_STATUSES = ['active', 'suspended', 'deleted'] as const;

export const userShape = z.object({
  id,
  nickname: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** The verified real name, which is also the virtual account's holder. */
  name: z.string().nullable(),
  verified: z.boolean(),
  operator: z.boolean(),
  bankAccount: bankAccountShape.nullable(),
  virtualAccountNo: z.string().nullable(),
  virtualAccountBank: z.string().nullable(),
  pointBalance: z.int(),
  status: z.enum(USER_STATUSES),
  createdAt: instant,
});
export type User = z.output<typeof userShape>;

export const meShape = userShape.extend({ walletBalance: won, prepaidCredit: won, arrears: won });
export type Me = z.output<typeof meShape>;

export const tokensShape = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokensShape>;

export const signedInShape = tokensShape.extend({ user: userShape });
export type SignedIn = z.output<typeof signedInShape>;

/** What a `deletion_refused` error lists in `details.obstacles`. */
export const DELETION_OBSTACLES = [
  'running_position',
  'wallet_balance',
  'arrears',
  'prepaid_credit',
  'held_payout',
  'withdrawal_under_way',
  'order_under_way',
  'last_operator',
] as const;
export type DeletionObstacle = (typeof DELETION_OBSTACLES)[number];
