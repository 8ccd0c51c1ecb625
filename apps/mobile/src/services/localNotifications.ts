// File by file: the package's index also sets up remote push, which throws in Expo Go on Android.
import { cancelAllScheduledNotificationsAsync } from 'expo-notifications/build/cancelAllScheduledNotificationsAsync';
import { dismissAllNotificationsAsync } from 'expo-notifications/build/dismissAllNotificationsAsync';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import type { NotificationResponse } from 'expo-notifications/build/Notifications.types';
import { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications/build/NotificationsEmitter';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { i18n } from '@/locales';
import { onSignOut } from '@/stores/session';

const CHANNEL = 'deposits';

export interface LocalNotification {
  date: number;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export const canNotify = true;

const usePermission = create(() => ({ asked: false, refused: false }));

export const useNotificationsRefused = (): boolean => usePermission(({ refused }) => refused);

/** Asks at most once a launch. */
async function isPermitted(): Promise<boolean> {
  // Android shows its question only once a channel exists.
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('inbox.channel'),
      importance: AndroidImportance.HIGH,
    });
  }
  let permission = await getPermissionsAsync();
  if (!permission.granted && permission.canAskAgain && !usePermission.getState().asked) {
    usePermission.setState({ asked: true });
    permission = await requestPermissionsAsync();
  }
  return permission.granted;
}

async function replaceAll(notifications: readonly LocalNotification[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  const refused = notifications.length > 0 && !(await isPermitted());
  usePermission.setState({ refused });
  if (refused) return;
  for (const { date, title, body, path } of notifications) {
    await scheduleNotificationAsync({
      content: { title, body, sound: true, data: { path } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  }
}

let latest: Promise<void> = Promise.resolve();

/** Replaces all that is scheduled. Calls take turns, so that a sign-out is never overtaken. */
export function scheduleOnly(notifications: readonly LocalNotification[]): Promise<void> {
  const replace = (): Promise<void> => replaceAll(notifications);
  return (latest = latest.then(replace, replace));
}

/** Also reports the tap that launched the app. Returns a function that stops listening. */
export function onNotificationTap(open: (path: string) => void): () => void {
  const follow = (response: NotificationResponse | null): void => {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    clearLastNotificationResponse();
    open(path);
  };
  follow(getLastNotificationResponse());
  const listening = addNotificationResponseReceivedListener(follow);
  return () => listening.remove();
}

onSignOut(async () => {
  await scheduleOnly([]);
  usePermission.setState({ asked: false });
  await dismissAllNotificationsAsync();
});
