import { readFile } from 'node:fs/promises';

import { newPost } from '../apps/server/test/support/community';
import { buy, newProduct } from '../apps/server/test/support/shop';
import { PLAIN_STAGE } from '../apps/server/test/support/stages';

import {
  button,
  carryOut,
  DESK,
  expect,
  field,
  follow,
  openApp,
  openConsole,
  OPERATOR,
  PASSWORD,
  rowWith,
  seen,
  showsAt,
  submitSignIn,
  test,
} from './support';

async function signIn(desk, email) {
  await field(desk, 'E-mail').fill(email);
  await field(desk, 'Password').fill(PASSWORD);
  await button(desk, 'Sign in').click();
}

test("an operator's day with stages, money and members shows in a member's app", async ({
  page: phone,
  server,
}) => {
  const member = await server.newMember('알뜰이');
  const propose = (terms) =>
    member.call('createStage', { body: { ...PLAIN_STAGE, creatorPosition: 1, ...terms } });
  const steep = await propose({ name: 'Steep', annualRate: 0.15 });
  const myStage = `/stages/${(await propose({ name: 'Spring trip' })).id}/mine`;
  await openApp(phone, member);
  const desk = await phone.context().newPage();
  await desk.setViewportSize(DESK);

  async function jump(to, date) {
    await follow(desk, 'Today');
    await button(desk, new RegExp(`^${to}`)).click();
    await expect(seen(desk, `Sandbox · ${date} 2027`)).toBeVisible();
  }

  await test.step('sign in, which a member cannot', async () => {
    await desk.goto(`${server.url}/console`);
    await signIn(desk, member.user.email);
    await expect(desk.getByRole('alert')).toContainText('not an operator');
    await signIn(desk, OPERATOR.email);
  });

  await test.step('reject one stage, then approve and fill the other', async () => {
    await follow(desk, '2 Stages to review');
    await carryOut(rowWith(desk, 'Over 20%'), 'Reject', { Reason: 'The rate is too high' });
    await showsAt(phone, `/stages/${steep.id}`, /The rate is too high/);
    await carryOut(rowWith(desk, 'Spring trip'), 'Approve', { Reason: 'Fair terms' });
    await showsAt(phone, myStage, 'Waiting for 2 more members');

    await follow(desk, 'Today');
    await follow(desk, 'Fill it with demo members');
    await carryOut(desk, 'Fill with demo members');
    await showsAt(phone, myStage, /^Reaches your wallet on .*12 February/);
  });

  await test.step('add a holiday, which moves the payout', async () => {
    await follow(desk, 'Money');
    await button(desk, 'Holidays').click();
    await carryOut(desk, 'Add a holiday', { Date: '2027-02-11', Reason: 'Declared today' });
    await showsAt(phone, myStage, /^Reaches your wallet on .*15 February/);
  });

  await test.step('waive the interest on a late deposit', async () => {
    await jump('Next due day', '5 February');
    await jump('Next business day', '10 February');
    await showsAt(phone, myStage, '₩103,250');
    await follow(desk, 'Arrears');
    await follow(desk, '알뜰이');
    await carryOut(desk, 'Waive interest', { Reason: 'Bank outage' });
    await showsAt(phone, myStage, '₩103,000');
    await expect(seen(phone, '₩103,250')).toHaveCount(0);
  });

  await test.step('assign a stray transfer, and confirm the deposit that it pays', async () => {
    await follow(desk, 'Sandbox');
    for (const Amount of ['103,000', '7,000'])
      await carryOut(desk, 'Send a test transfer', { 'Virtual account': '1234-5678', Amount });
    await follow(desk, 'Today');
    await follow(desk, '2 Unmatched transfers');
    await carryOut(rowWith(desk, '₩7,000'), 'Return', { Reason: 'Not ours' });
    await button(rowWith(desk, '₩103,000'), 'Assign').click();
    const dialog = desk.getByRole('dialog');
    await field(dialog, 'Reason').fill('Mistyped number');
    await button(dialog, 'Assign').click();
    await expect(seen(dialog, 'Find a member and choose them.')).toBeVisible();
    await dialog.getByRole('searchbox').fill('알뜰');
    await dialog.getByRole('radio', { name: '알뜰이' }).check();
    await button(dialog, 'Assign').click();
    await expect(dialog).toBeHidden();
    await showsAt(phone, myStage, 'We have your ₩103,000 for month 1');

    await button(desk, 'Deposits').click();
    await carryOut(rowWith(desk, '알뜰이'), 'Confirm now', { Reason: 'On the statement' });
    await showsAt(phone, myStage, 'Confirmed');
    await expect(seen(phone, /^We have your/)).toBeHidden();
  });

  await test.step('pay out, and chase a withdrawal while the bank is down', async () => {
    await jump('Next payout day', '15 February');
    await showsAt(phone, '/wallet', '₩300,000');
    await expect(desk.getByRole('region', { name: 'The books' })).toContainText(/Balanced.*Agrees/);

    await follow(desk, 'Sandbox');
    const down = button(desk.getByRole('group', { name: 'Bank' }), 'Down');
    await down.click();
    await expect(down).toHaveAttribute('aria-pressed', 'true');
    await member.call('withdraw', { body: { amount: 50_000 } });
    await showsAt(phone, '/wallet', '₩50,000 is waiting for the bank');
    await follow(desk, 'Today');
    await expect(seen(desk, 'No answer')).toBeVisible();
    await follow(desk, '1 Stuck withdrawals');
    await server.setFault('bank', 'none');
    await carryOut(desk, 'Ask again');
    await showsAt(phone, '/wallet', '₩250,000');
    await expect(seen(phone, /waiting for the bank/)).toBeHidden();
  });

  await test.step('reverse the transfer', async () => {
    await follow(desk, 'Sandbox');
    await carryOut(rowWith(desk, '알뜰이'), 'Reverse');
    await showsAt(phone, '/arrears', '₩103,250');
  });

  await test.step('export the ledger', async () => {
    await follow(desk, 'Money');
    await button(desk, 'Ledger export').click();
    await field(desk, 'Reason').fill('Monthly close');
    const [file] = await Promise.all([
      desk.waitForEvent('download'),
      button(desk, 'Download').click(),
    ]);
    expect(file.suggestedFilename()).toBe('ledger_2027-02-01_2027-02-15.csv');
    expect(await readFile(await file.path(), 'utf8')).toMatch(
      /^\uFEFF[^]*,300000,.*"Spring trip".*"알뜰이"/
    );
  });

  await test.step('hand over to a new operator, who suspends and restores the member', async () => {
    await follow(desk, 'Members');
    await carryOut(desk, 'Add an operator', {
      'E-mail': 'night@example.com',
      Nickname: 'Night desk',
      Password: PASSWORD,
      Reason: 'New shift',
    });
    await button(desk, 'Sign out').click();
    await signIn(desk, 'night@example.com');
    await desk.getByRole('searchbox').fill(member.user.virtualAccountNo);
    await expect(desk.locator('tbody tr')).toHaveCount(1);
    await follow(desk, '알뜰이');
    await carryOut(desk, 'Suspend', { Reason: 'Lost phone' });
    await expect(button(phone, 'Sign in')).toBeVisible();
    await carryOut(desk, 'Restore', { Reason: 'Found it' });
    await submitSignIn(phone, member.user.email);
    await expect(seen(phone, 'Hello, 알뜰이')).toBeVisible();
  });

  await test.step('read who did what, when and why', async () => {
    await follow(desk, 'Audit');
    await expect(rowWith(desk, 'Lost phone').getByRole('cell')).toHaveText([
      '2027-02-15 10:00',
      'Night desk',
      'Suspended an account',
      '알뜰이',
      'Lost phone',
    ]);
    await desk.getByRole('combobox').selectOption('Approved a stage');
    await expect(desk.locator('tbody tr')).toHaveText([
      /^2027-01-11 10:00.*Spring tripFair terms$/,
    ]);
  });
});

test("a voucher, an event, a restored post and a chased refund show in a member's app", async ({
  page: phone,
  server,
}) => {
  const member = await server.newMember();
  const post = await newPost(await server.newMember(), '<p>Cook at home.</p>', 'My best tip');
  await server.operator.call('hidePost', { params: post, body: { reason: 'Reported' } });
  const order = await buy(member, await newProduct(server));
  await server.setFault('cards', 'down');
  await member.call('cancelOrder', { params: order });
  await server.setFault('cards', 'none');
  await openApp(phone, member);
  const desk = await phone.context().newPage();
  await openConsole(desk, server.operator);

  await follow(desk, '1 Stuck card refunds');
  await carryOut(desk, 'Ask again');
  await showsAt(phone, `/shop/orders/${order.id}`, /^Confirmed\. It can take/);

  await follow(desk, 'Vouchers');
  await carryOut(desk, 'Add a voucher', { Name: 'Bubble tea', Points: '100', Supplier: 'tea' });
  await showsAt(phone, '/vouchers', 'Bubble tea');

  await follow(desk, 'Events');
  await carryOut(desk, 'Add an event', {
    Title: 'No-spend week',
    Points: '300',
    'First day': '2027-01-11',
    'Last day': '2027-01-17',
  });
  await showsAt(phone, '/events', 'No-spend week');

  await follow(desk, 'Posts');
  await button(desk, 'Hidden').click();
  await carryOut(desk, 'Restore', { Reason: 'Hidden by mistake' });
  await showsAt(phone, '/community', 'My best tip');
});
