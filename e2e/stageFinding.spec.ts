import type { Page } from '@playwright/test';

import { recruitingStage } from '../apps/server/test/support/stages';

import { button, checkScreen, expect, field, openApp, seen, test } from './support';
import type { Scene } from './support';

const ON_OFFER = [
  { name: 'Rainy day', months: 10, payout: 1_000_000, annualRate: 0.06, dueDay: 2 },
  { name: 'Moving house', months: 12, payout: 3_000_000, annualRate: 0.03 },
  { name: 'Travel fund', months: 10, payout: 2_000_000, annualRate: 0.05, dueDay: 25 },
];

async function openStages(server: Scene) {
  const creator = await server.newMember();
  for (const terms of ON_OFFER)
    await recruitingStage(server, { ...terms, creator, startMonth: '2027-03-01' });
  return server.newMember();
}

const rows = (page: Page) => button(page, /positions free/);
const chosen = (page: Page) => page.getByTestId('chosen-position');

test.describe('in Los Angeles, within three taps of Home', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('someone who needs ₩3,000,000 soon reaches the first position', async ({ page, server }) => {
    await openApp(page, await openStages(server));
    await button(page, 'I need money soon').click();
    await page.getByRole('checkbox', { name: '₩3,000,000' }).click();
    await expect(rows(page)).toHaveText([/^₩3,000,000 on 10 March.*Join by 14 February$/]);
    await checkScreen(page, 'stages-quick');
    await rows(page).click();

    await expect(button(page, 'Join position 1')).toBeEnabled();
    await expect(chosen(page)).toContainText('Payout on 10 March 2027');
    await expect(seen(page, '5 March 2027')).toBeVisible();
  });

  test('someone with ₩200,000 a month reaches the cheapest plan in budget', async ({
    page,
    server,
  }) => {
    await openApp(page, await openStages(server));
    await button(page, 'Save by plan').click();
    await page.getByRole('checkbox', { name: '₩200,000' }).click();
    await expect(rows(page)).toHaveText([
      /^₩99,250 a month for 10 months/,
      /^₩198,750 a month for 10 months/,
    ]);
    await rows(page).last().click();

    await expect(button(page, 'Join position 7')).toBeEnabled();
    await expect(chosen(page)).toContainText('₩198,750 a month');
  });

  test('someone who wants a return reaches the best one', async ({ page, server }) => {
    await openApp(page, await openStages(server));
    await button(page, 'Earn a return').click();
    await expect(rows(page).first()).toHaveText(/^\+₩12,500 after the fee/);
    await rows(page).first().click();

    await expect(button(page, 'Join position 10')).toBeEnabled();
    await expect(seen(page, '3.3% a year')).toBeVisible();
  });
});

test('search and filters narrow the list, down to its empty text', async ({ page, server }) => {
  await openApp(page, await openStages(server), '/stages?audience=returns');
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(rows(page)).toHaveText([/^From ₩196,250 a month/, /Moving house/, /Rainy day/]);
  await page.getByRole('searchbox').fill(' RAINYDAY ');
  await expect(rows(page)).toHaveText([/Rainy day/]);

  await button(page, 'Filters').click();
  await field(page, 'Payout from').fill('₩2000000');
  await field(page, 'Payout up to').fill('1,000,000');
  await page.getByRole('radio', { name: '7–12' }).click();
  await button(page, 'Show stages').click();
  await expect(seen(page, /below the lowest payout/)).toBeVisible();
  await checkScreen(page, 'stages-filters');
  await field(page, 'Payout up to').clear();
  await button(page, 'Show stages').click();
  await expect(seen(page, 'No open stages; create one.')).toBeVisible();

  await button(page, 'Clear search').click();
  await expect(rows(page)).toHaveCount(2);
  await button(page, 'Filters (2)').click();
  await button(page, 'Clear filters').click();
  await expect(rows(page)).toHaveCount(3);
});

test('acceptance check 12: offline, the cached list shows and Join is disabled', async ({
  page,
  context,
  server,
}) => {
  await openApp(page, await openStages(server), '/stages');
  await rows(page).first().click();
  await expect(button(page, 'Join position 10')).toBeEnabled();
  await button(page, 'Back').click();

  await context.setOffline(true);
  await expect(seen(page, 'Offline')).toBeVisible();
  await expect(rows(page)).toHaveCount(3);
  await rows(page).first().click();
  await expect(button(page, 'Join position 10')).toBeDisabled();

  await button(page, 'Back').click();
  await rows(page).last().click();
  await expect(page.getByRole('heading', { name: 'Rainy day' })).toBeVisible();
  await expect(button(page, 'Join')).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, 'Join position 10')).toBeEnabled();
});

test('a list under another screen loads no further pages, and works again after', async ({
  page,
  server,
}) => {
  for (let number = 1; number <= 25; number++) {
    await recruitingStage(server, { name: `Stage ${number}.` });
  }
  let laterPages = 0;
  page.on('request', (request) => (laterPages += Number(/stages\?.*cursor=/.test(request.url()))));
  await openApp(page, await server.newMember(), '/stages');
  await button(page, /Stage 25\./).click();
  await expect(page.getByRole('radio', { name: 'Position 1,' })).toBeVisible();
  expect(await page.getByText(/^Stage \d+\.$/).count()).toBeLessThan(15);
  expect(laterPages).toBe(0);

  await button(page, 'Back').click();
  await button(page, /Stage 25\./).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /Stage 1\./)).toBeVisible({ timeout: 500 });
  }).toPass();
});
