import { account } from './account';
import { assurance } from './assurance';
import { common } from './common';
import { community } from './community';
import { home } from './home';
import { inbox } from './inbox';
import { myStage } from './myStage';
import { points } from './points';
import { shop } from './shop';
import { stages } from './stages';
import { support } from './support';
import { wallet } from './wallet';

export const en = {
  account,
  assurance,
  common,
  community,
  home,
  inbox,
  myStage,
  points,
  shop,
  stages,
  support,
  wallet,
};
