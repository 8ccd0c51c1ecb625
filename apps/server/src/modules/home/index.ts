import { gathered } from '../../platform';
import type { ServerModule } from '../module';

import { sendReminders } from './reminders';
import { homesOf } from './view';

export const homeModule: ServerModule = {
  register(api, { db, clock }) {
    const homeOf = gathered((userIds: string[]) => homesOf(db, userIds, clock.today()));
    api.handle('getHome', async ({ caller }) => (await homeOf(caller.id))!);
  },
  daily: { reminders: sendReminders },
};
