import type { ServerModule } from '../module';

import { cancelUnfilled } from './cancelling';
import { completeFinished } from './completing';
import { leaveFormingStages, runningPositionObstacle } from './deletion';
import { registerStageRoutes } from './routes';

export { createStage } from './creating';
export { joinStage } from './joining';
export { holdersOf, readStage } from './records';
export type { StageRecord } from './records';
export { approveStage } from './review';
export { stageView } from './views';

export const stagesModule: ServerModule = {
  register: registerStageRoutes,
  daily: {
    async stageEndings(services, day) {
      await cancelUnfilled(services, day);
      await completeFinished(services, day);
    },
  },
  deletionObstacles: runningPositionObstacle,
  eraseAccount: leaveFormingStages,
};
