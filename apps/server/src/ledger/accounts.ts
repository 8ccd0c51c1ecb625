/** Accounts that belong to a member, or for `pot` to a stage. None can go below zero. */
export type OwnedKind = 'wallet' | 'prepaid' | 'held_payout' | 'withdrawing' | 'pot' | 'points';

/**
 * The service's own accounts, which may go below zero. `bank` is the outside world: its balance is
 * minus the money that the bank holds for the service.
 */
export const HOUSE_KINDS = [
  'bank',
  'unmatched',
  'fund',
  'shop_sales',
  'card_gateway',
  'points_issued',
  'points_spent',
] as const;
export type HouseKind = (typeof HOUSE_KINDS)[number];

export type AccountKind = OwnedKind | HouseKind;

export interface OwnedAccount {
  kind: OwnedKind;
  owner: string;
}

export type LedgerAccount = OwnedAccount | { kind: HouseKind; owner: null };

export function accountOf(owner: string, kind: OwnedKind): OwnedAccount {
  return { kind, owner: owner.toLowerCase() };
}

export function house(kind: HouseKind): LedgerAccount {
  return { kind, owner: null };
}

export function currencyOf(kind: AccountKind): 'won' | 'points' {
  return kind.startsWith('points') ? 'points' : 'won';
}
