import { SOCKET_CLOSE_UNAUTHORIZED } from '@group-savings/core';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components';
import { useLiveReads } from '@/features/navigation/hooks/useLiveReads';
import { useMe } from '@/hooks';

import { fakeSockets, member, pass, renderScreen, tokens } from './support';

const CLOSE_ABNORMAL = 1006;

function Balance() {
  useLiveReads();
  return <Text>Balance {useMe().data?.walletBalance}</Text>;
}

async function renderLive() {
  const sockets = fakeSockets();
  const server = await renderScreen(<Balance />);
  await sockets[0].admit();
  await pass(1000);
  return { ...server, sockets };
}

test('the token travels in the first frame, never in the address', async () => {
  const { sockets } = await renderLive();
  expect(sockets.map(({ url }) => url)).toEqual(['ws://127.0.0.1:4000/ws']);
  expect(sockets[0].sent).toEqual([{ event: 'auth', data: { accessToken: tokens.accessToken } }]);
});

test('a burst of deposit updates refreshes the open screen once', async () => {
  const { answers, calls, sockets } = await renderLive();
  const before = calls('getMe').length;
  answers.getMe = { ...member, walletBalance: 7 };
  for (let update = 0; update < 5; update++) await sockets[0].receive('deposit:update');
  await pass(1000);
  expect(screen.getByText('Balance 7')).toBeOnTheScreen();
  expect(calls('getMe')).toHaveLength(before + 1);
});

test('it reconnects after ever longer waits, then fetches what it missed', async () => {
  const { answers, sockets } = await renderLive();
  answers.getMe = { ...member, walletBalance: 7 };

  async function expectReturnWithin(longestMs) {
    const opened = sockets.length;
    await sockets.at(-1).drop(CLOSE_ABNORMAL);
    await pass(longestMs / 2 - 1);
    expect(sockets).toHaveLength(opened);
    await pass(longestMs / 2 + 1);
    expect(sockets).toHaveLength(opened + 1);
  }

  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) await expectReturnWithin(seconds * 1000);
  expect(screen.getByText('Balance 0')).toBeOnTheScreen();
  await sockets.at(-1).admit();
  expect(await screen.findByText('Balance 7')).toBeOnTheScreen();
  await expectReturnWithin(1000);
});

test('an expired token is renewed before reconnecting', async () => {
  const { answers, sockets } = await renderLive();
  answers.refreshTokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };
  await sockets[0].drop(SOCKET_CLOSE_UNAUTHORIZED);
  await pass(1000);
  await sockets[1].admit();
  expect(sockets[1].sent).toEqual([{ event: 'auth', data: { accessToken: 'access-2' } }]);
});

test('coming back to the app replaces a connection that may have died meanwhile', async () => {
  const { sockets } = await renderLive();
  for (const focused of [false, true]) await act(async () => focusManager.setFocused(focused));
  expect(sockets.map(({ closed }) => closed)).toEqual([true, false]);
});
