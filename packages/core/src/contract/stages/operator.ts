import * as z from 'zod';

import { STAGE_STATUSES } from '../../rules/stages';
import type { RouteTable } from '../route';
import { idParams, operatorReason, pageOf, pageQuery, typedAmount, won } from '../shapes';

import { stageShape, stageSummaryShape } from './shapes';

const exposureLimit = z.object({ limit: won.nullable() });

const reviewedStageShape = stageSummaryShape.extend({
  creatorNickname: z.string(),
  /** The first position pays more than the cap on loan interest. */
  overRateCap: z.boolean(),
});
export type ReviewedStage = z.output<typeof reviewedStageShape>;

export const stageOperatorRoutes = {
  listStagesByStatus: {
    method: 'GET',
    path: '/admin/stages',
    summary: 'Stages of one status: the oldest first under review, otherwise the newest',
    access: 'operator',
    query: pageQuery.extend({ status: z.enum(STAGE_STATUSES).default('pending_review') }),
    response: pageOf(reviewedStageShape),
  },
  approveStage: {
    method: 'POST',
    path: '/admin/stages/:id/approve',
    summary: 'Let a stage recruit',
    access: 'operator',
    params: idParams,
    body: z.object({ reason: operatorReason.optional() }),
    response: stageShape,
  },
  rejectStage: {
    method: 'POST',
    path: '/admin/stages/:id/reject',
    summary: 'Turn a stage down, with a reason that its creator reads',
    access: 'operator',
    params: idParams,
    body: z.object({ reason: operatorReason }),
    response: stageShape,
  },
  getExposureLimit: {
    method: 'GET',
    path: '/admin/exposure-limit',
    summary: "The limit on one member's exposure, or null",
    access: 'operator',
    response: exposureLimit,
  },
  setExposureLimit: {
    method: 'PUT',
    path: '/admin/exposure-limit',
    summary: 'Set the limit for positions taken from now on. Null lifts it',
    access: 'operator',
    body: z.object({
      limit: typedAmount(z.number().min(0, 'amount')).nullable(),
      reason: operatorReason,
    }),
    response: exposureLimit,
  },
  fillStage: {
    method: 'POST',
    path: '/sandbox/stages/:id/fill',
    summary: 'Give every free position to a demo member, which starts the stage',
    access: 'operator',
    params: idParams,
    body: z.object({ reason: operatorReason.optional() }),
    response: stageShape,
  },
} as const satisfies RouteTable;
