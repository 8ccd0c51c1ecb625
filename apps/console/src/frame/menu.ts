import type { ComponentType } from 'react';

import type { PageName } from '../kit';
import { Articles } from '../pages/Articles';
import { Audit } from '../pages/Audit';
import { Chats } from '../pages/Chats';
import { Collections } from '../pages/Collections';
import { Events } from '../pages/Events';
import { Faq } from '../pages/Faq';
import { Members } from '../pages/Members';
import { Money } from '../pages/Money';
import { Orders } from '../pages/Orders';
import { Posts } from '../pages/Posts';
import { Products } from '../pages/Products';
import { Sandbox } from '../pages/Sandbox';
import { Stages } from '../pages/Stages';
import { Today } from '../pages/Today';
import { Vouchers } from '../pages/Vouchers';
import type { ConsoleText } from '../wording';

export const PAGES: Record<PageName, ComponentType> = {
  articles: Articles,
  audit: Audit,
  chats: Chats,
  collections: Collections,
  events: Events,
  faq: Faq,
  members: Members,
  money: Money,
  orders: Orders,
  posts: Posts,
  products: Products,
  sandbox: Sandbox,
  stages: Stages,
  today: Today,
  vouchers: Vouchers,
};

interface MenuGroup {
  group: keyof ConsoleText['frame']['groups'];
  pages: PageName[];
}

export function menuFor(sandbox: boolean): MenuGroup[] {
  return [
    { group: 'savings', pages: ['today', 'stages', 'money', 'members'] },
    { group: 'shop', pages: ['orders', 'products', 'collections', 'vouchers', 'events'] },
    { group: 'community', pages: ['chats', 'posts', 'articles', 'faq'] },
    { group: 'service', pages: sandbox ? ['audit', 'sandbox'] : ['audit'] },
  ];
}
