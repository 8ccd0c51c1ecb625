import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { IdentityCheck } from '@/features/account/components/IdentityCheck';
import { SignIn } from '@/features/account/components/SignIn';
import { SignUp } from '@/features/account/components/SignUp';
import { MyPage } from '@/features/me/components/MyPage';
import { Settings } from '@/features/me/components/Settings';
import { Welcome } from '@/features/onboarding/components/Welcome';
import { storedTokens } from '@/stores/session';

import { fill, member, press, refusal, renderScreen, tokens } from './support';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateWheels',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const newcomer = {
  ...member,
  verified: false,
  name: null,
  bankAccount: null,
  virtualAccountNo: null,
};

test('the onboarding cards lead to sign in', async () => {
  const { path } = await renderScreen(<Welcome />, { signedIn: false });
  for (let card = 1; card < 4; card++) await press('Next');
  expect(screen.getByText('Points spend like cash')).toBeOnTheScreen();
  await press('Get started');
  await waitFor(() => expect(path()).toBe('/sign-in'));
});

test('sign-up says what is missing, then keeps the tokens in the secure store', async () => {
  const { calls } = await renderScreen(<SignUp />, {
    signedIn: false,
    answers: { signUp: { ...tokens, user: newcomer } },
  });
  await press('Sign up');
  expect(await screen.findByText('Accept the terms to go on.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a phone number or an e-mail address.')).toBeOnTheScreen();

  await fill('Phone number or e-mail', '+82 10 1234 5678');
  await fill('Password', 'long enough');
  await fill('Nickname', ' 모으미 ');
  await press('I accept the terms of service', 'checkbox');
  await press('Sign up');

  await waitFor(async () => expect(await storedTokens()).toEqual(tokens));
  expect(calls('signUp')).toEqual([
    {
      body: {
        phone: '01012345678',
        password: 'long enough',
        nickname: '모으미',
        acceptTerms: true,
      },
    },
  ]);
});

test('a wrong password is explained in Korean, and starts no refresh', async () => {
  const { calls } = await renderScreen(<SignIn />, {
    signedIn: false,
    language: 'ko',
    answers: { signIn: refusal('wrong_credentials') },
  });
  await fill('휴대폰 번호 또는 이메일', ' Saver@Example.com');
  await fill('비밀번호', 'mistaken');
  await press('로그인');
  expect(await screen.findByText(/비밀번호가 맞지 않아요/)).toBeOnTheScreen();
  expect(calls('signIn')[0].body.email).toBe('saver@example.com');
  expect(calls('refreshTokens')).toEqual([]);
});

test("the identity check takes the phone's date picker, and keeps the form when the bank is down", async () => {
  const { calls } = await renderScreen(<IdentityCheck />, {
    answers: { getMe: newcomer, verifyIdentity: refusal('partner_unreachable') },
  });
  await fill('Full name', 'Test Member');
  await press('Open the calendar');
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateWheels').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onChange({ type: 'set' }, new Date(1990, 2, 5)));
  if (Platform.OS === 'ios') await press('Done');
  await press('Bank: Choose');
  await press('Shinhan Bank', 'radio');
  await fill('Account number', '110-123-459999');
  await press('Verify');

  expect(await screen.findByText('Try again later')).toBeOnTheScreen();
  expect(calls('verifyIdentity')[0].body).toEqual({
    name: 'Test Member',
    birthDate: '1990-03-05',
    bankAccount: { bank: '088', number: '110123459999' },
  });
  expect(screen.getByDisplayValue('110-123-459999')).toBeOnTheScreen();
});

test('Me shows the balances, and leads from arrears to repaying them', async () => {
  const { path } = await renderScreen(<MyPage />, {
    answers: {
      getMe: { ...member, walletBalance: 1_000_000, pointBalance: 1200, arrears: 100_100 },
    },
  });
  expect(await screen.findByText('₩1,000,000')).toBeOnTheScreen();
  expect(screen.getByText('1,200P')).toBeOnTheScreen();
  await press('Arrears ₩100,100');
  await waitFor(() => expect(path()).toBe('/arrears'));
});

test('a refused deletion lists what stands in the way', async () => {
  const details = { obstacles: ['running_position', 'wallet_balance'] };
  const { path } = await renderScreen(<Settings />, {
    answers: { deleteAccount: refusal('deletion_refused', { details }) },
  });
  await press('Delete account');
  await press('Delete my account');
  expect(await screen.findByText('You are in a running stage')).toBeOnTheScreen();
  await press(/Your wallet holds money/);
  await waitFor(() => expect(path()).toBe('/wallet'));
  expect(await storedTokens()).toEqual(tokens);
});
