import type { Page } from '@playwright/test';

import { joinStage, recruitingStage } from '../apps/server/test/support/stages';

import { button, checkScreen, expect, openApp, seen, submitSignIn, test } from './support';

const row = (page: Page, index: number) => page.getByRole('radio', { name: `Position ${index},` });

async function agreeAndJoin(page: Page) {
  await page.getByRole('checkbox', { name: /agree/ }).click();
  await button(page, 'Agree and join').click();
}

test('acceptance check 3: joining the last free position starts the stage', async ({
  page,
  server,
}) => {
  const [first, second, last] = await server.newMembers(3);
  const stage = await recruitingStage(server, { payout: 150_000, annualRate: 0.045 });
  await joinStage(first, stage, 2);
  await joinStage(second, stage, 3);

  await openApp(page, last, '/stages');
  await button(page, /Last free position/).click();
  await button(page, 'Join position 1').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('₩51,688₩50,188 deposit + ₩1,500 assurance fee, by 5 February');
  await expect(sheet).toContainText('Net result−₩2,064');
  await expect(sheet).toContainText('the stage starts at once');
  await expect(button(page, 'Agree and join')).toBeDisabled();
  await checkScreen(page, 'stage-consent');
  await agreeAndJoin(page);

  await expect(page).toHaveURL(new RegExp(`/stages/${stage.id}/mine`));
  expect((await last.call('getStage', { params: stage })).status).toBe('running');
  await button(page, 'Back').click();
  await expect(seen(page, 'Running')).toBeVisible();
  await expect(button(page, 'Leave this stage')).toHaveCount(0);
  await button(page, 'Terms you agreed to').click();
  await expect(sheet).toContainText('Agreed on 11 January 2027 at 10:00');
});

test('acceptance check 4: a fourth position is refused until one is left', async ({
  page,
  server,
}) => {
  const creator = await server.newMember();
  const held = [];
  while (held.length < 3) held.push(await recruitingStage(server, { creator, creatorPosition: 1 }));
  const fourth = await recruitingStage(server);

  await openApp(page, creator, `/stages/${fourth.id}`);
  await button(page, 'Join position 3').click();
  await agreeAndJoin(page);
  await expect(seen(page, /limit of 3 active positions/)).toBeVisible();
  await button(page, 'My stages').click();
  await expect(page).toHaveURL(/\/stages\/mine/);

  await page.goto(`${server.url}/app/stages/${held[0].id}`);
  await expect(seen(page, 'You hold position 1')).toBeVisible();
  await button(page, 'Leave this stage').click();
  await button(page, 'Leave').click();
  await expect(row(page, 1)).toContainText('Open');
  expect((await joinStage(creator, fourth, 3)).freePositions).toBe(2);
});

test('a position lost in a race refreshes a table of 24', async ({ page, server }) => {
  const [slow, rival] = [
    await server.newMember(),
    await server.newMember('아주부지런한다람쥐입니다'),
  ];
  const terms = { months: 24, payout: 10_000_000, annualRate: 0.15 };
  const stage = await recruitingStage(server, { ...terms, name: '내 집 마련 · First home' });
  await openApp(page, slow, `/stages/${stage.id}`);
  await expect(button(page, 'Join position 24')).toBeVisible();
  await checkScreen(page, 'stage-detail');

  await row(page, 9).click();
  await button(page, 'Join position 9').click();
  await joinStage(rival, stage, 9);
  await agreeAndJoin(page);
  await expect(seen(page, /Someone else took that position first/)).toBeVisible();
  await button(page, 'Choose another position').click();
  await expect(row(page, 9)).toContainText(rival.user.nickname);
  await expect(row(page, 9)).toBeDisabled();
  await row(page, 10).click();
  await checkScreen(page, 'stage-table');
});

test('a shared link opens the stage after sign-in', async ({ page, server }) => {
  const [creator, friend] = await server.newMembers(2);
  const stage = await recruitingStage(server, { creator, name: 'Book club' });
  await openApp(page, creator, `/stages/${stage.id}`);
  await button(page, 'Share this stage').click();
  await expect(seen(page, /Link copied/)).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  await openApp(page, server.visitor, link.replace(`${server.url}/app`, ''));
  await submitSignIn(page, friend.user.email);
  await expect(page.getByRole('heading', { name: 'Book club' })).toBeVisible();
  await expect(button(page, 'Join position 3')).toBeEnabled();
});
