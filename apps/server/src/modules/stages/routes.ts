import type { Stage } from '@group-savings/core';
import { and, desc, eq } from 'drizzle-orm';

import { found } from '../../platform';
import type { Api, Caller, Commit, Tx } from '../../platform';
import type { Services } from '../module';

import { withdrawStage } from './cancelling';
import { createStage } from './creating';
import { exposureLimit } from './eligibility';
import { joinStage, leaveStage } from './joining';
import { stagePages } from './list';
import { readStage } from './records';
import type { StageRecord } from './records';
import { approveStage, rejectStage } from './review';
import { stageConsents } from './tables';
import { ownStages, stagesByStatus, stageView } from './views';

export function registerStageRoutes(api: Api, { db, clock }: Services): void {
  /** A handler that changes one stage and answers with it. */
  function changing<Call extends { caller: Caller; commit: Commit }>(
    change: (tx: Tx, call: Call) => Promise<StageRecord>
  ): (call: Call) => Promise<Stage> {
    return (call) =>
      call.commit(async (tx) => stageView(tx, await change(tx, call), call.caller, clock.today()));
  }

  const readPage = stagePages(db);
  api.handle('listStages', async ({ query, reply }) =>
    reply.type('application/json; charset=utf-8').send(await readPage(query))
  );
  api.handle('listMyStages', ({ caller, query }) => ownStages(db, caller, query));
  api.handle('getStage', async ({ caller, params }) =>
    stageView(db, await readStage(db, params.id), caller, clock.today())
  );
  api.handle('getStageConsent', async ({ caller, params }) =>
    found(
      await db
        .select()
        .from(stageConsents)
        .where(and(eq(stageConsents.memberId, caller.id), eq(stageConsents.stageId, params.id)))
        .orderBy(desc(stageConsents.serial))
        .limit(1)
    )
  );

  api.handle(
    'createStage',
    changing((tx, { caller, body }) => createStage(tx, caller.id, body, clock.now()))
  );
  api.handle(
    'joinStage',
    changing((tx, { caller, params, body }) =>
      joinStage(tx, { stageId: params.id, index: body.position, memberId: caller.id }, clock.now())
    )
  );
  api.handle(
    'leaveStage',
    changing((tx, { caller, params }) => leaveStage(tx, params.id, caller.id))
  );
  api.handle(
    'cancelStage',
    changing((tx, { caller, params }) => withdrawStage(tx, params.id, caller.id))
  );

  api.handle('listStagesByStatus', ({ query }) => stagesByStatus(db, query));
  api.handle(
    'approveStage',
    changing((tx, { params }) => approveStage(tx, params.id, clock.now()))
  );
  api.handle(
    'rejectStage',
    changing((tx, { params, body }) => rejectStage(tx, params.id, body.reason, clock.now()))
  );
  api.handle('getExposureLimit', async () => ({ limit: (await exposureLimit.read(db)) ?? null }));
  api.handle('setExposureLimit', async ({ body: { limit }, commit }) => {
    await commit((tx) => exposureLimit.write(tx, limit));
    return { limit };
  });
}
