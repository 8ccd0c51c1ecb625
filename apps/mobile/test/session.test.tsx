import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { Loaded, Screen, Text } from '@/components';
import { signOut } from '@/features/account/actions';
import { SignedInOnly } from '@/features/navigation/components/SignedInOnly';
import { useMe } from '@/hooks';
import { call } from '@/services/api';
import { queryClient } from '@/services/cache';
import { accountStore } from '@/stores/accountStore';
import { keepTokens, storedTokens } from '@/stores/session';

import { member, pass, refusal, renderScreen, service, tokens, unreachable } from './support';

const renewed = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const after = (ms, answer) => new Promise((resolve) => setTimeout(resolve, ms, answer));
const onceRenewed = (_input, { Authorization }) =>
  Authorization === 'Bearer access-2' ? member : refusal('unauthorized');

function Nickname() {
  return <Loaded query={useMe()}>{({ nickname }) => <Text>{nickname}</Text>}</Loaded>;
}

const page = (
  <SignedInOnly>
    <Screen title="Page">
      <Nickname />
    </Screen>
  </SignedInOnly>
);

test('fifty calls turned away before, during and after a refresh share that one refresh', async () => {
  const { answers, calls } = await renderScreen(page);
  let turn = 0;
  answers.getMe = (input, headers) => after(turn++ * 10, onceRenewed(input, headers));
  answers.refreshTokens = () => after(200, renewed);

  const results = Promise.all(Array.from({ length: 50 }, () => call('getMe')));
  await pass(5000);

  expect(await results).toEqual(Array(50).fill(member));
  expect(calls('refreshTokens')).toEqual([{ body: { refreshToken: tokens.refreshToken } }]);
  expect(await storedTokens()).toEqual(renewed);
});

test('a refused refresh returns to Sign in, and says why', async () => {
  const { path } = await renderScreen(page, {
    answers: { getMe: onceRenewed, refreshTokens: refusal('unauthorized') },
  });
  expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
  expect(path()).toBe('/sign-in');
  expect(await storedTokens()).toBeNull();
});

test.each([
  ['never answered', unreachable],
  ['answered by a failing server', refusal('server_error')],
])('a refresh %s signs nobody out, and is tried again', async (_how, failure) => {
  const { answers, path } = await renderScreen(page, {
    answers: { getMe: onceRenewed, refreshTokens: failure },
  });
  await pass(10_000);
  expect(await storedTokens()).toEqual(tokens);
  expect(path()).toBe('/');

  answers.refreshTokens = renewed;
  await act(() => expect(call('getMe')).resolves.toEqual(member));
});

test('after a restart with the server down, the stored answer shows until a fresh one comes', async () => {
  await renderScreen(page);
  await screen.findByText('Saver');
  await pass(1000);
  screen.unmount();
  queryClient.clear();

  const { answers } = await renderScreen(page, {
    answers: { getMe: unreachable, getService: unreachable },
  });
  await pass(60_000);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Saver')).toBeOnTheScreen();

  Object.assign(answers, { getMe: { ...member, nickname: 'Renamed' }, getService: service });
  await pass(3000);
  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a call that times out after a later one was answered does not put the app offline', async () => {
  const { answers } = await renderScreen(page);
  answers.getService = () => after(30_000, unreachable);
  const lost = call('getService').catch(({ code }) => code);
  await call('getMe');
  await pass(30_020);
  expect(await lost).toBe('unreachable');
  expect(screen.queryByText('Offline')).toBeNull();
});

test('signing out, even offline, leaves nothing of the account on the device', async () => {
  const stored = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await renderScreen(page, { answers: { signOut: unreachable } });
  await screen.findByText('Saver');
  accountStore('note', { text: '' }).setState({ text: 'half written' });
  await pass(1000);
  expect(await stored()).toContain(member.virtualAccountNo);
  expect(await stored()).toContain('half written');

  await act(signOut);
  await pass(1000);
  expect(await stored()).not.toContain(member.virtualAccountNo);
  expect(await stored()).not.toContain('half written');
  expect(await storedTokens()).toBeNull();
});

test('a fresh install drops tokens that the keychain kept from an earlier one', async () => {
  await keepTokens(tokens);
  const { path } = await renderScreen(page, { signedIn: false });
  await pass();
  expect(path()).toBe('/welcome');
  expect(await storedTokens()).toBeNull();
});
