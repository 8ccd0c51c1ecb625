import * as SecureStore from 'expo-secure-store';

export { deleteItemAsync, getItemAsync } from 'expo-secure-store';

export function setItemAsync(key: string, value: string): Promise<void> {
  // A refresh may end after the phone has locked, and a backup must not carry a sign-in elsewhere.
  return SecureStore.setItemAsync(key, value, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}
