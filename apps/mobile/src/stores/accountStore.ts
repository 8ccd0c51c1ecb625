import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Mutate, StoreApi, UseBoundStore } from 'zustand';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from './session';

/** Whatever is stored under this prefix is wiped on sign-out. */
export const ACCOUNT_PREFIX = 'account.';

// By prefix, since a store's module is not loaded until its screen has been opened.
onSignOut(async () => {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_PREFIX)));
});

/** State that survives a restart of the app, but not a sign-out. */
export function accountStore<State extends object>(
  name: string,
  initial: State
): UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>> {
  const store = create<State>()(
    persist(() => initial, {
      name: ACCOUNT_PREFIX + name,
      storage: createJSONStorage<unknown>(() => AsyncStorage),
    })
  );
  onSignOut(() => store.setState(initial, true));
  return store;
}
