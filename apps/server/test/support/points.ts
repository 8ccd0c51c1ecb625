import type { Actor, Scene } from './actors';

/** Has a member earn points the way that an operator would give them: through an event. */
export async function givePoints({ operator }: Scene, member: Actor, points: number) {
  const body = { title: 'Welcome gift', points, firstDay: '2026-01-01', lastDay: '2039-12-31' };
  const { id } = await operator.call('createEvent', { body });
  await member.call('joinEvent', { params: { id } });
}

export async function pointsOf(account: Actor) {
  return (await account.call('getMe')).pointBalance;
}
