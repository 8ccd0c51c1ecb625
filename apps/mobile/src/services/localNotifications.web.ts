import type * as phone from './localNotifications';

// A closed page cannot show anything at a set time, so a browser has the inbox alone.
export const canNotify = false;
export const useNotificationsRefused: typeof phone.useNotificationsRefused = () => false;
export const scheduleOnly: typeof phone.scheduleOnly = async () => {};
export const onNotificationTap: typeof phone.onNotificationTap = () => () => {};
