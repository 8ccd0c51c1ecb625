import type { Page } from '@playwright/test';

import { button, checkScreen, expect, field, openApp, seen, test } from './support';

const rows = (page: Page) => page.getByRole('radio', { name: /^Position/ });

async function slideToEnd(page: Page, name: string, end: 'low' | 'high') {
  const slider = page.getByRole('slider', { name });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: end === 'low' ? 2 : width - 2, y: height / 2 } });
}

test('acceptance check 2: the table follows the form with no network, and is then submitted', async ({
  page,
  server,
}) => {
  const creator = await server.newMember();
  await openApp(page, creator, '/stages');
  await expect(seen(page, 'No open stages; create one.')).toBeVisible();
  await button(page, 'Create a stage').last().click();
  await expect(rows(page)).toHaveCount(10);
  await checkScreen(page, 'stage-create');

  await page.context().setOffline(true);
  await button(page, 'Quick').click();
  await expect(rows(page)).toHaveCount(12);
  await field(page, 'Payout').fill('995000');
  await expect(seen(page, /in steps of ₩10,000/)).toBeVisible();
  await button(page, 'Increase: Payout').click();
  await button(page, 'Decrease: Months').click({ clickCount: 2 });
  await button(page, 'Decrease: Yearly rate').click({ clickCount: 4 });
  await expect(rows(page).first()).toContainText('₩102,250');
  await expect(rows(page).nth(9)).toContainText('₩97,750');
  await expect(page.getByTestId('table-sum')).toContainText('Sum of each month₩1,000,000');
  await page.context().setOffline(false);

  await field(page, 'Name').fill('Summer trip');
  await button(page, /^Start month/).click();
  await page.getByRole('radio', { name: 'March 2027', exact: true }).click();
  await button(page, /^Due day/).click();
  await page.getByRole('radio', { name: 'Day 5' }).click();
  await button(page, 'Submit for review').click();
  await expect(seen(page, 'You receive on 10 March 2027')).toBeVisible();
  await page.getByRole('checkbox', { name: /agree/ }).click();
  await button(page, 'Agree and submit').click();

  await expect(seen(page, 'Waiting for review')).toBeVisible();
  await expect(rows(page).first()).toContainText(/₩102,250.*You/);
  const [stage] = (await creator.call('listMyStages')).items;
  await server.operator.call('approveStage', { params: stage });
  await expect(seen(page, 'You hold position 1')).toBeVisible();
});

test('a stage over the 20% cap is flagged, and its creator reads why it was rejected', async ({
  page,
  server,
}) => {
  const creator = await server.newMember();
  await openApp(page, creator, '/stages/new');
  await rows(page).last().click();
  await slideToEnd(page, 'Months', 'low');
  await slideToEnd(page, 'Yearly rate', 'high');
  await expect(seen(page, /With the fee it pays 27.5%/)).toBeVisible();
  await expect(rows(page).nth(2)).toBeChecked();
  await button(page, 'Take none').click();
  await button(page, 'Submit for review').click();
  await expect(seen(page, 'Waiting for review')).toBeVisible();

  const [stage] = (await creator.call('listMyStages')).items;
  await server.operator.call('rejectStage', { params: stage, body: { reason: 'Lower the rate.' } });
  await expect(seen(page, 'Reason: Lower the rate.')).toBeVisible();
  await checkScreen(page, 'stage-rejected');
});

test('dragging a slider reaches its middle and both ends', async ({ page, server }) => {
  await openApp(page, await server.newMember(), '/stages/new');
  const rate = page.getByRole('slider', { name: 'Yearly rate' });
  await rate.hover();
  const { x, y, width, height } = (await rate.boundingBox())!;
  await page.mouse.down();
  for (const [share, text] of [
    [0, '0%'],
    [0.5, '7.5%'],
    [1, '15%'],
  ] as const) {
    await page.mouse.move(x + width * share, y + height / 2);
    await expect(rate).toHaveAttribute('aria-valuetext', text);
  }
});
