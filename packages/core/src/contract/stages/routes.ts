import type { RouteTable } from '../route';
import { idParams, pageOf, pageQuery } from '../shapes';

import {
  consentShape,
  joinInput,
  listedStageShape,
  newStageInput,
  ownStageShape,
  stageListQuery,
  stageShape,
} from './shapes';

export const stageRoutes = {
  listStages: {
    method: 'GET',
    path: '/stages',
    summary: 'Recruiting stages: the best for an audience first, otherwise the newest',
    access: 'account',
    query: stageListQuery,
    response: pageOf(listedStageShape),
  },
  createStage: {
    method: 'POST',
    path: '/stages',
    summary: 'Submit a stage for review',
    access: 'member',
    idempotent: true,
    body: newStageInput,
    response: stageShape,
  },
  getStage: {
    method: 'GET',
    path: '/stages/:id',
    summary: 'A stage with its deposit table',
    access: 'account',
    params: idParams,
    response: stageShape,
  },
  joinStage: {
    method: 'POST',
    path: '/stages/:id/join',
    summary: 'Take a free position. Taking the last one starts the stage',
    access: 'member',
    idempotent: true,
    params: idParams,
    body: joinInput,
    response: stageShape,
  },
  leaveStage: {
    method: 'POST',
    path: '/stages/:id/leave',
    summary: 'Give up a position before the stage runs',
    access: 'member',
    idempotent: true,
    params: idParams,
    response: stageShape,
  },
  cancelStage: {
    method: 'POST',
    path: '/stages/:id/cancel',
    summary: 'Withdraw a stage of your own that nobody else has joined',
    access: 'member',
    idempotent: true,
    params: idParams,
    response: stageShape,
  },
  getStageConsent: {
    method: 'GET',
    path: '/stages/:id/consent',
    summary: 'The terms that you last agreed to in this stage',
    access: 'account',
    params: idParams,
    response: consentShape,
  },
  listMyStages: {
    method: 'GET',
    path: '/me/stages',
    summary: 'Stages that you created or joined: running, then forming, then past',
    access: 'account',
    query: pageQuery,
    response: pageOf(ownStageShape),
  },
} as const satisfies RouteTable;
