import type { RouteInput, Routes } from '@group-savings/core';

import type { Actor, Scene } from './actors';
import type { Client } from './client';

export type StageBody = Partial<RouteInput<Routes['createStage']>['body']>;

/** Three deposits of 100,000 and a fee of 3,000, due on the 5th of the default start month. */
export const PLAIN_STAGE = { months: 3, payout: 300_000, annualRate: 0, dueDay: 5 };

export function joining({ id }: { id: string }, position: number) {
  return { params: { id }, body: { position, consent: true as const } };
}

export function joinStage(member: Client, stage: { id: string }, position: number) {
  return member.call('joinStage', joining(stage, position));
}

/** Approved, with every position free unless `creatorPosition` is given. */
export async function recruitingStage(
  scene: Scene,
  { creator, ...terms }: StageBody & { creator?: Actor } = {}
) {
  const author = creator ?? (await scene.newMember('Creator'));
  const { id } = await author.call('createStage', { body: { ...PLAIN_STAGE, ...terms } });
  return scene.operator.call('approveStage', { params: { id } });
}

/** `members[i]` holds position i + 1. New members take the places that are not given. */
export async function runningStage(
  scene: Scene,
  { members: given = [], ...terms }: StageBody & { members?: (Actor | undefined)[] } = {}
) {
  const members = await Promise.all(
    Array.from(
      { length: terms.months ?? PLAIN_STAGE.months },
      (_, place) => given[place] ?? scene.newMember(`Saver ${place + 1}`)
    )
  );
  let stage = await recruitingStage(scene, { ...terms, creator: members[0] });
  for (const [place, member] of members.entries())
    stage = await joinStage(member, stage, place + 1);
  return { stage, members };
}
