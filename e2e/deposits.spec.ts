import { runningStage } from '../apps/server/test/support/stages';

import { button, checkScreen, expect, openApp, openTab, seen, test } from './support';
import { card, sendAmount, sendTestTransfer, sendTransfer } from './support/deposits';

// The first deposit is ₩100,000 and a ₩3,000 fee, due on Friday 5 March.
test.use({ now: '2027-02-14 10:00' });
const terms = { name: 'Spring trip', startMonth: '2027-03-01' };

const firstMonth = (page) => button(page, /^Month 1 /);

test('acceptance check 5: a deposit sent in time on Friday is confirmed on Monday, without interest', async ({
  page,
  server,
}) => {
  const { stage, members } = await runningStage(server, terms);
  await server.moveClock('2027-03-05 23:40');
  await openApp(page, members[1], `/stages/${stage.id}/mine`);
  await expect(card(page, 'Amount to send')).toContainText(/00:19:59 left.*₩103,000/);
  await button(page, 'Copy account number').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    members[1].user.virtualAccountNo
  );
  await checkScreen(page, 'my-stage-due');

  await sendTransfer(server, members[1], 103_000);
  await expect(firstMonth(page)).toContainText('Pending');
  await expect(seen(page, 'It came on time, and will be confirmed on Mon 8 March.')).toBeVisible();
  await expect(seen(page, '1 of 3 have paid for month 1')).toBeVisible();

  await server.moveClock('2027-03-07 23:59');
  await page.reload();
  await expect(page.getByRole('img', { name: 'Position 1, Saver 1: Overdue' })).toBeVisible();
  await expect(firstMonth(page)).toContainText('Pending');

  await server.moveClock('2027-03-08 00:00');
  await expect(firstMonth(page)).toContainText(/₩103,000.*Confirmed/);
  await firstMonth(page).click();
  await expect(page.getByRole('dialog')).toContainText('Confirmed onMon 8 March');
  await expect(page.getByText('Late interest')).toHaveCount(0);
  await checkScreen(page, 'deposit');
});

for (const timezoneId of ['Asia/Seoul', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('acceptance check 6: ₩100,000 that is two days late is overdue, with ₩100 of interest', async ({
      page,
      server,
    }) => {
      const { members } = await runningStage(server, terms);
      await server.moveClock('2027-03-02 00:30');
      await openApp(page, members[1]);
      const next = button(page, /^Next deposit/);
      await expect(next).toContainText(/3d 23:29:59 left.*₩103,000.*Due Fri 5 March, 23:59/);
      await expect(button(page, 'This month ₩103,000')).toBeVisible();
      await next.click();

      await server.moveClock('2027-03-07 00:30');
      await expect(firstMonth(page)).toContainText(/5 March 2027.*Late interest ₩100.*Overdue/);
      await expect(card(page, 'Send today')).toContainText(
        /₩103,100.*Was due Fri 5 March.*₩100,000 × 0\.05% × 2 days/
      );
      await expect(card(page, 'My payout')).toContainText(/8 April 2027.*will be held/);
    });
  });
}

test('a short payment shows what is missing, and an excess is credit that can be refunded', async ({
  page,
  server,
}) => {
  const { stage, members } = await runningStage(server, terms);
  await openApp(page, members[1], `/stages/${stage.id}/mine`);
  await sendTestTransfer(page, '60000');
  await expect(seen(page, '₩60,000 has arrived, and ₩43,000 is still missing.')).toBeVisible();

  await sendTestTransfer(page, '₩63,000');
  await expect(card(page, 'Prepaid credit')).toContainText(
    /₩20,000.*once its transfer is confirmed/
  );
  await expect(card(page, 'Next deposit')).toContainText(/₩80,000.*Nothing to send until 6 March/);
  await checkScreen(page, 'my-stage-credit');

  await server.moveClock('2027-02-15 09:00');
  const sheet = await sendAmount(page, 'Refund to my bank', 'Send to my bank', '20000');
  await expect(sheet).toContainText('₩20,000 sent');
  await button(sheet, 'Done').click();
  await expect(card(page, 'Prepaid credit')).toBeHidden();
  await expect(card(page, 'Next deposit')).toContainText('₩100,000');
});

test('Home adds up every position, and its reminders lead to the stage', async ({
  page,
  server,
}) => {
  const member = await server.newMember('열두글자닉네임입니다아아');
  await runningStage(server, { ...terms, members: [member] });
  await runningStage(server, {
    ...terms,
    name: 'A deposit for our first flat together',
    months: 10,
    payout: 10_000_000,
    annualRate: 0.06,
    dueDay: 25,
    members: [member],
  });
  await sendTransfer(server, member, 60_000);
  await server.moveClock('2027-03-04 09:00');
  await openApp(page, member);
  await expect(button(page, 'This month ₩1,225,500')).toBeVisible();
  await expect(seen(page, 'This is a sandbox: no real money moves.')).toBeVisible();
  await checkScreen(page, 'home');

  await button(page, /^Inbox, \d+ unread/).click();
  await expect(seen(page, 'New').first()).toBeVisible();
  await checkScreen(page, 'inbox');
  await button(page, /^Deposit due on 5 March.*Send ₩43,000/)
    .first()
    .click();
  await expect(card(page, 'Amount to send')).toContainText('₩43,000');

  await openTab(page, 'Home');
  await expect(button(page, 'Inbox')).toBeVisible();
  await button(page, /^This month/).click();
  await expect(button(page, /first flat.*₩1,122,500/)).toBeVisible();
  await checkScreen(page, 'my-stages');
  await button(page, /first flat/).click();
  await expect(card(page, 'Amount to send')).toContainText(
    /₩1,165,500.*Due first in other stages₩43,000/
  );
  await checkScreen(page, 'my-stage-large');
});

test('offline, the figures and the account stay, and nothing can be sent', async ({
  page,
  server,
  context,
}) => {
  const { stage, members } = await runningStage(server, terms);
  await openApp(page, members[0], `/stages/${stage.id}/mine`);
  await expect(button(page, 'Send a test transfer')).toBeEnabled();

  await context.setOffline(true);
  await expect(seen(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Send a test transfer')).toBeDisabled();
  await expect(card(page, 'Amount to send')).toContainText(members[0].user.virtualAccountNo);

  await sendTransfer(server, members[0], 103_000);
  await context.setOffline(false);
  await expect(firstMonth(page)).toContainText('Pending');
});
