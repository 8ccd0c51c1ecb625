import type { FastifyInstance } from 'fastify';

import type { JobRunner } from './jobs/runner';
import type { ShownSignIn } from './modules/accounts';
import type { Services } from './modules/module';
import type { PartnerAddress } from './partners/link';
import { Clock } from './platform';
import type { Api, Platform, Settings } from './platform';

interface Connection {
  address: PartnerAddress;
  extend?(api: Api, services: Services, jobs: JobRunner): void;
  seed?(services: Services, jobs: JobRunner): Promise<ShownSignIn[]>;
}

/** All that differs between real use and the sandbox: the time and the partners. */
export interface Surroundings {
  clock: Clock;
  connect(platform: Platform, http: FastifyInstance): Promise<Connection>;
}

export function realSurroundings(settings: Settings): Surroundings {
  const { PARTNER_URL, PARTNER_KEY, PARTNER_WEBHOOK_SECRET } = settings as Required<Settings>;
  const address = { url: PARTNER_URL, key: PARTNER_KEY, webhookSecret: PARTNER_WEBHOOK_SECRET };
  return { clock: new Clock(), connect: async () => ({ address }) };
}
