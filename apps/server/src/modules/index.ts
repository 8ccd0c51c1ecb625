import { accountsModule } from './accounts';
import { arrearsModule } from './arrears';
import { communityModule } from './community';
import { depositsModule } from './deposits';
import { holidaysModule } from './holidays';
import { homeModule } from './home';
import { inboxModule } from './inbox';
import { membershipModule } from './membership';
import type { ServerModule } from './module';
import { operationsModule } from './operations';
import { payoutsModule } from './payouts';
import { picturesModule } from './pictures';
import { pointsModule } from './points';
import { shopModule } from './shop';
import { stagesModule } from './stages';
import { supportModule } from './support';
import { transfersModule } from './transfers';
import { walletModule } from './wallet';

const features: ServerModule[] = [
  accountsModule,
  holidaysModule,
  inboxModule,
  stagesModule,
  depositsModule,
  payoutsModule,
  transfersModule,
  arrearsModule,
  walletModule,
  picturesModule,
  shopModule,
  pointsModule,
  communityModule,
  supportModule,
  homeModule,
  operationsModule,
];

export const modules: ServerModule[] = [...features, membershipModule(features)];
