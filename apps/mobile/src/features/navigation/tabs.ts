/** `folder` is the tab's folder of routes, and `first` the screen at the bottom of its stack. */
export const TABS = [
  { name: 'home', folder: '(home)', first: 'index', icon: 'home-variant' },
  { name: 'stages', folder: 'stages', first: 'index', icon: 'account-group' },
  { name: 'shop', folder: 'shop', first: 'index', icon: 'shopping' },
  { name: 'community', folder: '(community)', first: 'community/index', icon: 'forum' },
  { name: 'me', folder: 'me', first: 'index', icon: 'account-circle' },
] as const;

export type Tab = (typeof TABS)[number];
