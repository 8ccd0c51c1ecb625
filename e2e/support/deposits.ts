import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { button, field } from './app';

export * from '../../apps/server/test/support/money';

/** A card that has a name, such as "My payout". */
export function card(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/** Opens a sheet by its button and sends an amount, or the one that it offers. */
export async function sendAmount(page: Page, opener: string, sender: string, typed?: string) {
  await button(page, opener).click();
  const sheet = page.getByRole('dialog');
  if (typed) await field(sheet, 'Amount').fill(typed);
  await button(sheet, sender).click();
  return sheet;
}

export async function sendTestTransfer(page: Page, typed?: string) {
  await expect(await sendAmount(page, 'Send a test transfer', 'Send', typed)).toBeHidden();
}
