import Constants from 'expo-constants';
import { Platform } from 'react-native';

const origin =
  Platform.OS === 'web'
    ? window.location.origin
    : String(Constants.expoConfig?.extra?.serverUrl).replace(/\/+$/, '');

/** The full address of a path on our server. Phones take it from the SERVER_URL setting. */
export function serverAddress(path: string): string {
  return origin + path;
}
