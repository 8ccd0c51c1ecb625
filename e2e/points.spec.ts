import { addDays } from '@group-savings/core';

import { memberWithWallet } from '../apps/server/test/support/money';
import { pointsOf } from '../apps/server/test/support/points';

import { button, checkScreen, expect, openApp, seen, test } from './support';
import { fillIdentity, signUp } from './support/forms';

test('acceptance check 7: checking in twice gives 10 points once', async ({ page, server }) => {
  const member = await server.newMember();
  await openApp(page, member);
  await button(page, 'Check in for 10 points').dblclick();
  await button(page, 'Checked in today').click({ force: true });
  await expect(seen(page, '10P')).toBeVisible();
  expect(await pointsOf(member)).toBe(10);

  await seen(page, '10P').click();
  await expect(page.getByRole('img', { name: '11 January: checked in' })).toBeVisible();
  await checkScreen(page, 'points');
});

test('acceptance check 8: a wallet of ₩1,000,000 earns 200 points overnight', async ({
  page,
  server,
}) => {
  const member = await memberWithWallet(server, 1_000_000);
  await openApp(page, member, '/points');
  await expect(seen(page, '0P')).toBeVisible();
  await server.moveClock(addDays(server.services.clock.today(), 1));
  await expect(seen(page, '200P')).toBeVisible();
  await expect(seen(page, 'Daily wallet points')).toBeVisible();
});

test('acceptance check 10: a friend signs up from a box’s link, and the sharer gains 50 points', async ({
  page,
  browser,
  server,
}) => {
  const sharer = await server.newMember();
  await sharer.call('checkIn');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, sharer, '/boxes');
  await button(page, 'Share').click();
  await expect(seen(page, /^Link copied/)).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await checkScreen(page, 'boxes');

  const friend = await (await browser.newContext()).newPage();
  await openApp(friend, server.visitor, link.replace(`${server.url}/app`, ''));
  await signUp(friend, 'friend@example.com');
  await fillIdentity(friend, '110123456789');
  await button(friend, 'Verify').click();
  await button(friend, 'Open the box').click();
  await expect(seen(page, /opened your box\. You earned 50 points\.$/)).toBeVisible();
  expect(await pointsOf(sharer)).toBe(60);
  await expect(seen(friend, /^You won \d+P$/)).toBeVisible();
  await checkScreen(friend, 'box-gift');
  await friend.context().close();

  await button(page, 'Open').click();
  await expect(seen(page, /^You won/)).toBeVisible();
  await expect(seen(page, `You won ${(await pointsOf(sharer)) - 60}P`)).toBeVisible();
});

test('an event’s points buy a voucher, after the supplier has failed once', async ({
  page,
  server,
}) => {
  const event = {
    title: 'Savings quiz',
    points: 5000,
    firstDay: '2027-01-11',
    lastDay: '2027-01-31',
  };
  await server.operator.call('createEvent', { body: event });
  await server.operator.call('createVoucher', {
    body: { name: 'Coffee', pointCost: 4500, supplierItem: 'coffee' },
  });
  const member = await server.newMember();
  await openApp(page, member, '/events');
  await button(page, 'Join Savings quiz').click();
  await expect(seen(page, 'Joined')).toBeVisible();
  await checkScreen(page, 'events');

  await server.setFault('vouchers', 'down');
  await openApp(page, member, '/vouchers');
  await button(page, /^Coffee/).click();
  await checkScreen(page, 'voucher');
  await button(page, 'Redeem').click();
  await expect(seen(page.getByRole('dialog'), /Your points are back/)).toBeVisible();
  expect(await pointsOf(member)).toBe(5000);

  await server.setFault('vouchers', 'none');
  await button(page.getByRole('dialog'), 'Retry').click();
  await expect(seen(page, /^\d{4}-\d{4}-\d{4}$/)).toBeVisible();
  await expect(seen(page, 'You have 500P')).toBeVisible();
});
