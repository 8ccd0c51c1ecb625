import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import type { Actor } from '../../apps/server/test/support/actors';

import { button, seen } from './app';

export const DESK = { width: 1280, height: 900 };

/** Opens a page of the console, such as `money?tab=arrears`, signed in as this operator. */
export async function openConsole(
  page: Page,
  { url, accessToken, refreshToken }: Actor,
  address = 'today'
) {
  await page.setViewportSize(DESK);
  await page.goto(`${url}/health`);
  await page.evaluate((tokens) => localStorage.setItem('console.tokens', JSON.stringify(tokens)), {
    accessToken,
    refreshToken,
  });
  await page.goto(`${url}/console/#/${address}`);
}

export function rowWith(page: Page, text: string) {
  return page.getByRole('row').filter({ hasText: text });
}

/** Presses a button of the console, fills in the form that it opens by label, and sends it. */
export async function carryOut(
  scope: Page | Locator,
  action: string,
  values: Record<string, string> = {}
) {
  const opener = button(scope, action);
  await opener.click();
  const form = opener.page().getByRole('dialog').locator('form');
  for (const [label, value] of Object.entries(values))
    await form.getByLabel(new RegExp(`^${label}`)).fill(value);
  await form.locator('[type=submit]').click();
  await expect(form).toBeHidden();
}

export function follow(page: Page, link: string) {
  return page.getByRole('link', { name: link, exact: true }).click();
}

/** Opens a screen of the app that is signed in on this page, and waits for some text on it. */
export async function showsAt(phone: Page, path: string, text: string | RegExp) {
  await phone.goto(new URL(`/app${path}`, phone.url()).href);
  await expect(seen(phone, text).first()).toBeVisible();
}
