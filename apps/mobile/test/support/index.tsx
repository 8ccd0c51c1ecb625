import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { inMemoryContext } from 'expo-router/build/testing-library/context-stubs';

import { AppFrame } from '@/features/navigation/components/AppFrame';
import { usePreferences } from '@/stores/preferences';
import { endSession, keepTokens } from '@/stores/session';

import { answerWith } from './server';

export * from './server';
export * from './sockets';

export const tokens = { accessToken: 'access-1', refreshToken: 'refresh-1' };

// Time carries on from the last test, since the stored cache waits for its next turn to be written.
beforeEach(() => jest.useFakeTimers({ now: Date.now() }));

afterEach(async () => {
  cleanup();
  await endSession();
  await jest.runOnlyPendingTimersAsync();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
});

/** Draws one screen inside the app's real frame. `path()` says where it has navigated to. */
export async function renderScreen(
  element,
  { answers = {}, params = {}, language = 'en', signedIn = true } = {}
) {
  const server = answerWith(answers);
  usePreferences.setState({ ...usePreferences.getInitialState(), language, onboarded: signedIn });
  if (signedIn) await keepTokens(tokens);

  const visited = jest.fn();
  function Frame() {
    visited(usePathname());
    return <AppFrame />;
  }
  const context = inMemoryContext({
    _layout: Frame,
    index: () => element,
    '[...elsewhere]': () => null,
  });
  render(<ExpoRoot context={context} location={`/?${new URLSearchParams(params)}`} />);
  await pass();

  return { ...server, path: () => visited.mock.lastCall[0] };
}

/** Lets fake time go by, along with whatever was waiting for it. */
export function pass(ms = 20) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass();
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass();
}
