import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { call } from './api';

const PROBE_EVERY_MS = 3000;

/** Every call records whether the server answered, so its result is not needed here. */
export function probeServer(): void {
  call('getService').catch(() => undefined);
}

/** Online means that our server answers. Returns a function that stops watching. */
export function watchConnection(): () => void {
  const network = addNetworkStateListener(({ isConnected }) =>
    isConnected ? probeServer() : onlineManager.setOnline(false)
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active')
  );
  const probing = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) probeServer();
  }, PROBE_EVERY_MS);

  return () => {
    network.remove();
    appState.remove();
    clearInterval(probing);
  };
}
