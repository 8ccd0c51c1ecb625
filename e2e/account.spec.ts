import { memberWithWallet } from '../apps/server/test/support/money';

import {
  button,
  checkScreen,
  expect,
  field,
  fillBankAccount,
  fillIdentity,
  openApp,
  openTab,
  PASSWORD,
  seen,
  signIn,
  signUp,
  submitSignIn,
  test,
} from './support';

test('acceptance check 1: a fresh install ends on Home with a virtual account, ₩0 and 0 points', async ({
  page,
  server,
}) => {
  await page.goto(`${server.url}/app/`);
  await expect(seen(page, 'Save together, take turns')).toBeInViewport();
  await checkScreen(page, 'welcome');
  for (const next of [/^Sooner/, /^Your payout lands/, /^Points spend/]) {
    await button(page, 'Next').click();
    await expect(seen(page, next)).toBeInViewport();
  }
  await button(page, 'Get started').click();
  await checkScreen(page, 'sign-in');
  await button(page, 'Create an account').click();
  await button(page, 'Sign up').click();
  await expect(seen(page, 'Accept the terms to go on.')).toBeVisible();
  await checkScreen(page, 'sign-up');
  await button(page, 'Back').click();
  await signUp(page, '010-1234-5678');

  await fillIdentity(page, '110-123-459999');
  await button(page, 'Verify').click();
  await expect(seen(page, 'Try again later')).toBeVisible();
  await checkScreen(page, 'identity');
  const account = await signIn(server.url, { phone: '01012345678', password: PASSWORD });
  expect(account.user.verified).toBe(false);

  await field(page, 'Account number').fill('110 123 456789');
  await button(page, 'Verify').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(button(page, 'Wallet ₩0')).toBeVisible();
  await expect(button(page, 'Points 0P')).toBeVisible();
  await expect(seen(page, (await account.call('getMe')).virtualAccountNo)).toBeVisible();
});

test('a link survives sign-up and the identity check, but not a sign-out', async ({
  page,
  server,
}) => {
  await page.goto(`${server.url}/app/me/settings?from=friend`);
  await button(page, 'Skip').click();
  await signUp(page, ' New@Example.com ');
  await fillIdentity(page, '110123456789');
  await button(page, 'Verify').click();
  await expect(page).toHaveURL(`${server.url}/app/me/settings?from=friend`);
  await expect(seen(page, 'Shinhan Bank 110123456789')).toBeVisible();

  const tokens = await page.evaluate(() => JSON.parse(localStorage.tokens));
  await button(page, 'Sign out').click();
  const revoked = page.waitForResponse('**/auth/logout');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await revoked;
  expect((await server.visitor.refusal('refreshTokens', { body: tokens })).status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/모으미|Token/);

  await submitSignIn(page, 'new@example.com', 'not the password');
  await expect(seen(page, /password is not right/)).toBeVisible();
  await submitSignIn(page, 'new@example.com');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('verifying later returns to the screen that asked, and typed details are not lost unasked', async ({
  page,
  server,
}) => {
  await openApp(page, await server.newAccount(), '/me');
  await button(page, 'Verify identity').click();
  await fillIdentity(page, '110123450000');
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await button(page, 'Verify').click();
  await expect(seen(page, /^The bank could not match/)).toBeVisible();
  await field(page, 'Account number').fill('110123456789');
  await button(page, 'Verify').click();
  await expect(seen(page, 'Verified member')).toBeVisible();
  await checkScreen(page, 'me');
});

test('Settings changes the profile, bank account, password and language, and deletes the account', async ({
  page,
  server,
}) => {
  const member = await server.newMember();
  await openApp(page, member);
  await openTab(page, 'Me');
  await button(page, 'Settings').click();
  await checkScreen(page, 'settings');

  await button(page, /^Profile/).click();
  await field(page, 'Nickname').fill('<b>곗돈</b>');
  await button(page, 'Save').click();
  await expect(seen(page, '<b>곗돈</b>')).toBeVisible();

  await button(page, /^Bank account/).click();
  await fillBankAccount(page, '3333-01-1234567', 'KakaoBank');
  await field(page, 'Password').fill('not the password');
  await button(page, 'Save').click();
  await expect(seen(page, 'That is not your password.')).toBeVisible();
  await checkScreen(page, 'bank-account');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(seen(page, 'KakaoBank 3333011234567')).toBeVisible();

  const credentials = { email: member.user.email, password: 'another password' };
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill(credentials.password);
  await button(page, 'Save').click();
  await expect(seen(page, 'Your password is changed')).toBeVisible();
  expect((await signIn(server.url, credentials)).id).toBe(member.id);

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 23, 42)');
  await button(page, '회원 탈퇴').click();
  await button(page, '탈퇴하기').click();
  await expect(button(page, '로그인')).toBeVisible();
  expect((await server.visitor.refusal('signIn', { body: credentials })).status).toBe(401);
});

test('a forgotten password is reset with the code of a one-won transfer', async ({
  page,
  server,
}) => {
  const { user } = await server.newMember();
  await openApp(page, server.visitor, '/me');
  await button(page, 'Forgot your password?').click();
  await fillIdentity(page, user.bankAccount.number, user.name);
  await field(page, 'Phone number or e-mail').fill(user.email);
  await checkScreen(page, 'reset-password');
  await button(page, 'Send ₩1 with a code').click();

  await field(page, 'New password').fill('a reset password');
  const { items } = await server.operator.call('listOneWonTransfers');
  await field(page, 'Six-digit code').fill(items[0].code);
  await button(page, 'Set the new password').click();
  await expect(seen(page, user.email)).toBeVisible();
});

test('a refused deletion says what stands in the way, and leads there', async ({
  page,
  server,
}) => {
  const member = await memberWithWallet(server);
  await openApp(page, member, '/me/settings');
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(seen(page, 'Your wallet holds money')).toBeVisible();
  await checkScreen(page, 'deletion-refused');
  await button(page, /^Your wallet holds money/).click();
  await expect(button(page, 'Withdraw')).toBeEnabled();
});

test('Settings opens the FAQ, the chat and the terms', async ({ page, server }) => {
  await openApp(page, await server.newMember(), '/me/settings');
  for (const name of ['FAQ', '1:1 chat']) {
    await button(page, name).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await button(page, 'Back').click();
  }
  const opened = page.waitForEvent('popup');
  await button(page, /^Terms/).click();
  await expect((await opened).getByRole('heading', { level: 1 })).toHaveText(/terms/i);
});
