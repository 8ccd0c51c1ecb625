import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The SERVER_URL setting, or else the usual port on the computer that runs `expo start`. */
function phoneOrigin(): string {
  const { extra, hostUri = '127.0.0.1' } = Constants.expoConfig ?? {};
  return (extra?.serverUrl as string | undefined) ?? `http://${hostUri.replace(/:\d+$/, '')}:4000`;
}

/** The full address of a path on our server. */
export function serverAddress(path: string): string {
  return (Platform.OS === 'web' ? window.location.origin : phoneOrigin()) + path;
}
