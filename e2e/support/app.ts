import type { Locator, Page } from '@playwright/test';

interface Visitor {
  url: string;
  accessToken?: string;
  refreshToken?: string;
}

/** Opens the app signed in as this actor, or signed out for `server.visitor`. */
export async function openApp(page: Page, who: Visitor, path = '/', preferences = {}) {
  const { url, accessToken, refreshToken } = who;
  const stored = {
    preferences: { state: { language: 'en', onboarded: true, ...preferences }, version: 0 },
    ...(accessToken && { tokens: { accessToken, refreshToken } }),
  };
  // Any page of the same origin can fill the app's storage before the app starts.
  await page.goto(`${url}/health`);
  await page.evaluate((entries) => {
    localStorage.clear();
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(stored));
  await page.goto(`${url}/app${path}`);
}

/** Text on the screen in front. Those behind it stay in the page. */
export function seen(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function button(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function field(scope: Page | Locator, label: string) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}
