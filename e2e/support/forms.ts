import type { Page } from '@playwright/test';

import { PASSWORD } from '../../apps/server/test/support/actors';

import { button, field } from './app';

export async function fillBankAccount(page: Page, number: string, bank = 'Shinhan Bank') {
  await button(page, /^Bank:/).click();
  await page.getByRole('radio', { name: bank }).click();
  await field(page, 'Account number').fill(number);
}

export async function fillIdentity(page: Page, number: string, name = 'Test Member') {
  await field(page, 'Full name').fill(name);
  await field(page, 'Birth date').fill('1990. 3. 5.');
  await fillBankAccount(page, number);
}

/** Starts on Sign in and ends on the identity check. */
export async function signUp(page: Page, contact: string) {
  await button(page, 'Create an account').click();
  await field(page, 'Nickname').fill('모으미');
  await field(page, 'Phone number or e-mail').fill(contact);
  await field(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await button(page, 'Sign up').click();
}

export async function submitSignIn(page: Page, contact: string, password = PASSWORD) {
  await field(page, 'Phone number or e-mail').fill(contact);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}
