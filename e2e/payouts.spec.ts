import { joinStage, recruitingStage, runningStage } from '../apps/server/test/support/stages';

import {
  button,
  checkScreen,
  expect,
  field,
  fillIdentity,
  openApp,
  openTab,
  seen,
  signUp,
  test,
} from './support';
import {
  card,
  memberWithWallet,
  sendAmount,
  sendTestTransfer,
  sendTransfer,
} from './support/deposits';

// The first deposit is ₩100,000 and a ₩3,000 fee, due on 5 March. Its payout day is the 10th.
test.use({ now: '2027-02-01 10:00' });
const terms = { name: 'Spring trip', startMonth: '2027-03-01' };

test('a newcomer signs up, takes the last position, deposits, is paid and withdraws', async ({
  page,
  server,
}) => {
  const stage = await recruitingStage(server, terms);
  const others = await server.newMembers(2);
  for (const [place, other] of others.entries()) await joinStage(other, stage, place + 2);

  await openApp(page, server.visitor);
  await signUp(page, 'newcomer@example.com');
  await fillIdentity(page, '110123456789');
  await button(page, 'Verify').click();
  await expect(button(page, 'Wallet ₩0')).toBeVisible();
  await checkScreen(page, 'home-new');

  await button(page, 'I need money soon').click();
  await button(page, /Spring trip/).click();
  await button(page, /^Join/).click();
  await page.getByRole('dialog').getByRole('checkbox').click();
  await button(page, 'Agree and join').click();

  await expect(card(page, 'Amount to send')).toContainText('₩103,000');
  await sendTestTransfer(page);
  await expect(button(page, /^Month 1 /)).toContainText('Pending');
  await server.moveClock('2027-02-02 09:00');
  await expect(button(page, /^Month 1 /)).toContainText('Confirmed');

  await server.moveClock('2027-03-11 09:00');
  await expect(card(page, 'My payout')).toContainText('₩300,000Paid on 10 March 2027');
  await button(page, 'Open wallet').click();
  await expect(button(page, /^Points today \+60P/)).toBeVisible();
  const sheet = await sendAmount(page, 'Withdraw', 'Send to my bank', '300001');
  await expect(sheet).toContainText('Enter ₩300,000 or less.');
  await checkScreen(page, 'withdraw');
  await button(sheet, 'All ₩300,000').click();
  await expect(field(sheet, 'Amount')).toHaveValue('300,000');
  await button(sheet, 'Send to my bank').click();
  await expect(sheet).toContainText(/₩300,000 sent.*Shinhan Bank 110123456789/);
  await button(sheet, 'Done').click();
  await expect(card(page, 'Wallet balance')).toContainText('₩0');
  await expect(seen(page, /^Balance ₩/)).toHaveCount(2);
  await expect(seen(page, '−₩300,000')).toBeVisible();
});

test('a refused withdrawal comes back, and one without an answer stays reserved', async ({
  page,
  server,
}) => {
  await openApp(page, await memberWithWallet(server, 10_000_000), '/wallet');
  await server.setFault('bank', 'refuse');
  const sheet = await sendAmount(page, 'Withdraw', 'Send to my bank', '4,000,000');
  await expect(sheet).toContainText('The bank refused it');
  await checkScreen(page, 'withdraw-refused');
  await button(sheet, 'Done').click();
  await expect(card(page, 'Wallet balance')).toContainText('₩10,000,000');
  await expect(seen(page, 'Withdrawal, returned')).toBeVisible();

  await server.setFault('bank', 'down');
  await sendAmount(page, 'Withdraw', 'Send to my bank', '1,000,000');
  await expect(sheet).toContainText('Waiting for the bank');
  await button(sheet, 'Done').click();
  await expect(card(page, 'Wallet balance')).toContainText(/₩9,000,000.*₩1,000,000 is waiting/);
  await checkScreen(page, 'wallet');

  await page.getByRole('radio', { name: 'Withdrawals' }).click();
  await expect(seen(page, 'Waiting')).toBeVisible();
  await server.setFault('bank', 'none');
  await server.moveClock('2027-03-10 11:00');
  await expect(seen(page, 'Sent')).toBeVisible();
  await expect(card(page, 'Wallet balance')).not.toContainText('waiting');
  await checkScreen(page, 'withdrawals');
});

test('a missed deposit is covered, and the held payout repays it', async ({ page, server }) => {
  const { stage, members } = await runningStage(server, terms);
  await server.moveClock('2027-03-10 09:00');
  await openApp(page, members[0], `/stages/${stage.id}/mine`);
  await expect(button(page, /^Month 1 /)).toContainText('Covered');
  await expect(card(page, 'My payout')).toContainText(/Held.*because you owe ₩103,250/);
  await checkScreen(page, 'my-stage-covered');

  await openTab(page, 'Home');
  await expect(button(page, /^₩103,250 is overdue/)).toContainText('your payout of ₩300,000');
  await checkScreen(page, 'home-arrears');
  await button(page, /^₩103,250 is overdue/).click();
  await expect(card(page, 'Arrears today')).toContainText(/10 March.*₩103,250/);
  await expect(card(page, 'If you repay later')).toContainText('Thu 11 March₩103,300');
  await checkScreen(page, 'arrears');
  await button(page, 'How you are protected').click();
  await expect(seen(page, 'The fund fills any gap')).toBeVisible();
  await checkScreen(page, 'assurance');
  await button(page, 'Back').click();

  await sendAmount(page, 'Repay from my held payout', 'Repay');
  await expect(seen(page, 'You have no arrears')).toBeVisible();
  await expect(button(page, /^Month 1 · Spring trip/)).toContainText('Confirmed');
  await button(page, 'Open wallet').click();
  await expect(card(page, 'Wallet balance')).toContainText('₩196,750');
});

test('arrears hold back wallet money until they are repaid, by wallet and by transfer', async ({
  page,
  server,
}) => {
  const { members } = await runningStage(server, terms);
  await sendTransfer(server, members[0], 103_000);
  await server.moveClock('2027-04-07 09:00');
  await openApp(page, members[0], '/wallet');
  await expect(card(page, 'Wallet balance')).toContainText('Available to withdraw₩199,900');

  await button(page, /^₩100,100 is overdue/).click();
  await sendAmount(page, 'Repay from my wallet', 'Repay', '60,000');
  await expect(card(page, 'Arrears today')).toContainText('₩40,100');
  await sendTestTransfer(page);
  await expect(seen(page, 'We have your repayment of ₩40,100')).toBeVisible();
  await expect(seen(page, /^It will be confirmed on Thu 8 April/)).toBeVisible();

  await server.moveClock('2027-04-08 00:00');
  await expect(seen(page, 'You have no arrears')).toBeVisible();
});

test('a past stage stays readable', async ({ page, server }) => {
  const member = await memberWithWallet(server, 300_000);
  await server.moveClock('2027-06-01 09:00');
  await recruitingStage(server, { name: 'Autumn', creator: member, creatorPosition: 2 });
  await openApp(page, member, '/stages/mine');
  await button(page, /^Autumn/).click();
  await expect(seen(page, 'Waiting for 2 more members')).toBeVisible();
  await checkScreen(page, 'my-stage-waiting');

  await button(page, 'Back').click();
  await expect(seen(page, 'Past stages')).toBeVisible();
  await button(page, /Completed.*Payout received/).click();
  await expect(seen(page, 'You paid ₩303,000 in all.')).toBeVisible();
  await expect(button(page, /^Month \d .*Confirmed/)).toHaveCount(3);
});
