import * as z from 'zod';

import type { RouteTable } from '../route';
import { id, instant, typedDigits } from '../shapes';
import { LANGUAGES } from '../wording';

import {
  bankAccountInput,
  contactInput,
  identityInput,
  knownPasswordInput,
  meShape,
  newPasswordInput,
  nicknameInput,
  signedInShape,
  tokensShape,
  userShape,
} from './shapes';

const refreshTokenBody = z.object({ refreshToken: z.string().max(400) });

export const accountRoutes = {
  getService: {
    method: 'GET',
    path: '/service',
    summary: 'The business clock, the mode and the support phone number',
    access: 'public',
    response: z.object({
      now: instant,
      clockRuns: z.boolean(),
      sandbox: z.boolean(),
      supportPhone: z.string().nullable(),
    }),
  },
  getTerms: {
    method: 'GET',
    path: '/terms',
    summary: 'The terms of use, as a web page',
    access: 'public',
    query: z.object({ lang: z.enum(LANGUAGES).default('ko') }),
    produces: 'text/html; charset=utf-8',
  },
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Make an account with a phone number or an e-mail address',
    access: 'public',
    body: contactInput.safeExtend({
      password: newPasswordInput,
      nickname: nicknameInput,
      acceptTerms: z.boolean('terms').refine((accepted): boolean => accepted, 'terms'),
    }),
    response: signedInShape,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: contactInput.safeExtend({ password: knownPasswordInput }),
    response: signedInShape,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair',
    access: 'public',
    body: refreshTokenBody,
    response: tokensShape,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the sign-in that this refresh token belongs to',
    access: 'public',
    body: refreshTokenBody,
  },
  startPasswordReset: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'If the details match a member, send one won with a code to their bank account',
    access: 'public',
    body: contactInput.safeExtend(identityInput.shape),
    response: z.object({ resetId: id }),
  },
  finishPasswordReset: {
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Set a new password with the code from the one-won transfer',
    access: 'public',
    body: z.object({
      resetId: id,
      code: typedDigits(/^\d{6}$/, 'reset_code'),
      password: newPasswordInput,
    }),
    response: signedInShape,
  },
  verifyIdentity: {
    method: 'POST',
    path: '/identity',
    summary: 'Verify identity at the bank and get a virtual account',
    access: 'account',
    body: identityInput,
    response: userShape,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account with its balances',
    access: 'account',
    response: meShape,
  },
  changeNickname: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the nickname',
    access: 'account',
    body: z.object({ nickname: nicknameInput }),
    response: userShape,
  },
  changeBankAccount: {
    method: 'PUT',
    path: '/me/bank-account',
    summary: 'Register another bank account of the same person',
    access: 'member',
    body: z.object({ bankAccount: bankAccountInput, password: knownPasswordInput }),
    response: userShape,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Change the password and end every other sign-in',
    access: 'account',
    body: z.object({ currentPassword: knownPasswordInput, password: newPasswordInput }),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Erase personal details and close the account',
    access: 'account',
  },
} as const satisfies RouteTable;
