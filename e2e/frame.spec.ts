import { memberWithWallet } from '../apps/server/test/support/money';

import { button, expect, field, openApp, openTab, seen, test } from './support';

const isApiCall = ({ pathname }) => !pathname.startsWith('/app');
const selectedTab = (page) => page.getByRole('tab', { selected: true });

test('simultaneous 401s cause one refresh, and a refused refresh returns to Sign in', async ({
  page,
  server,
}) => {
  const member = await server.newMember();
  let turnedAway = 0;
  let refreshes = 0;
  page.on('response', (response) => (turnedAway += Number(response.status() === 401)));
  await page.route('**/auth/refresh', async (route) => {
    refreshes += 1;
    await expect.poll(() => turnedAway).toBeGreaterThan(1);
    await route.continue();
  });

  await openApp(page, { ...member, accessToken: 'expired' }, '/wallet');
  await expect(seen(page, 'Nothing in or out yet')).toBeVisible();
  expect(refreshes).toBe(1);

  await openApp(page, { ...member, accessToken: 'expired', refreshToken: 'revoked' }, '/wallet');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test.describe(() => {
  test.use({ restartable: true });

  test('a member stays signed in while the server restarts', async ({ page, server }) => {
    const member = await server.newMember('Before');
    await openApp(page, member, '/me');
    await expect(seen(page, 'Before')).toBeVisible();

    await server.stop();
    await expect(seen(page, 'Offline')).toBeVisible();
    await expect(seen(page, 'Before')).toBeVisible();

    await server.start();
    await expect(seen(page, 'Offline')).toBeHidden();
    await member.call('changeNickname', { body: { nickname: 'After' } });
    await page.reload();
    await expect(seen(page, 'After')).toBeVisible();
  });
});

test('a restarted app paints a stored list before the server answers, and keeps it offline', async ({
  page,
  server,
}) => {
  await openApp(page, await memberWithWallet(server), '/wallet');
  const entry = seen(page, 'Balance ₩1,000,000');
  await expect(entry).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage['account.reads']))
    .toContain('balanceAfter');

  let giveUp;
  const givenUp = new Promise((resolve) => (giveUp = resolve));
  await page.route(isApiCall, async (route) => {
    await givenUp;
    await route.abort();
  });
  await page.reload();
  await expect(entry).toBeVisible();
  await expect(seen(page, 'Offline')).toBeHidden();

  giveUp();
  await expect(seen(page, 'Offline')).toBeVisible();
  await expect(entry).toBeVisible();
  await expect(button(page, 'Withdraw')).toBeDisabled();

  await page.unrouteAll();
  await expect(button(page, 'Withdraw')).toBeEnabled();
});

test('retrying a withdrawal whose answer was lost moves the money once', async ({
  page,
  server,
}) => {
  const member = await memberWithWallet(server);
  await openApp(page, member, '/wallet');
  await page.route(
    '**/wallet/withdraw',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );

  await button(page, 'Withdraw').click();
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Amount').fill('300000');
  await button(sheet, 'Send to my bank').click();
  await button(sheet, 'Retry').click();
  await expect(seen(page, '₩300,000 sent')).toBeVisible();
  expect((await member.call('getMe')).walletBalance).toBe(700_000);
});

test('going back returns to the tab that opened the screen', async ({ page, server }) => {
  await openApp(page, await server.newMember());
  await openTab(page, 'Me');
  for (const [link, tab] of [
    ['Wallet ₩0', 'Home'],
    ['Events', 'Community'],
    ['Points 0P', 'Home'],
  ]) {
    await button(page, link).click();
    await expect(selectedTab(page)).toHaveAccessibleName(tab);
    await button(page, 'Back').click();
    await expect(page).toHaveURL(`${server.url}/app/me`);
  }

  await openTab(page, 'Home');
  await button(page, 'Points 0P').click();
  await button(page, 'Back').click();
  await expect(seen(page, 'Hello, Saver')).toBeVisible();
});

test('the tab bar never throws away a half-filled form unasked', async ({ page, server }) => {
  await openApp(page, await server.newMember(), '/stages/new');
  const name = page.getByRole('textbox', { name: /name/i });
  await name.fill('Half done');
  await openTab(page, 'Me');
  await openTab(page, 'Stages');
  await expect(name).toHaveValue('Half done');

  await openTab(page, 'Stages');
  await button(page, 'Leave').click();
  await expect(page).toHaveURL(`${server.url}/app/stages`);
});

test('a sheet stays usable in the room that a keyboard leaves, and closes on a tap outside', async ({
  page,
  server,
}) => {
  await openApp(page, await server.newMember(), '/me/settings');
  await button(page, /^Bank account/).click();
  await page.setViewportSize({ width: 360, height: 380 });
  await expect(button(page, 'Close')).toBeInViewport();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').first()).toBeVisible();

  await page.mouse.click(180, 10);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet asks before it drops typed text, and says when it is offline', async ({
  page,
  server,
}) => {
  await openApp(page, await server.newMember(), '/me/settings');
  await button(page, /^Profile/).click();
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Nickname').fill('Half done');

  async function swipeDown() {
    await sheet.getByRole('heading').hover();
    await page.mouse.down();
    await page.mouse.move(160, 770, { steps: 12 });
    await page.mouse.up();
  }
  for (const dismiss of [
    () => page.mouse.click(180, 10),
    () => page.keyboard.press('Escape'),
    swipeDown,
  ]) {
    await dismiss();
    await button(sheet, 'Keep editing').click();
    await expect(field(sheet, 'Nickname')).toHaveValue('Half done');
    await expect(button(sheet, 'Save')).toBeInViewport({ ratio: 1 });
  }

  await page.context().setOffline(true);
  await expect(seen(sheet, 'Offline')).toBeVisible();
  await expect(button(sheet, 'Save')).toBeDisabled();

  await button(sheet, 'Close').click();
  await button(sheet, 'Discard').click();
  await expect(sheet).toBeHidden();
});
