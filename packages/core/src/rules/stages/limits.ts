export const STAGE_MONTHS = { min: 3, max: 24 } as const;
export const STAGE_PAYOUT_WON = { min: 100_000, max: 10_000_000, step: 10_000 } as const;
export const MAX_ANNUAL_RATE_BP = 1500;
export const LAST_DUE_DAY = 28;
export const MAX_STAGE_NAME_LENGTH = 40;
export const ASSURANCE_FEE_BP = 100;
export const MAX_ACTIVE_POSITIONS = 3;

/** Until a stage runs, members may leave it and it may be cancelled. */
export const FORMING_STATUSES = ['pending_review', 'recruiting'] as const;
/** A position in a stage with one of these statuses counts towards the limit. */
export const ACTIVE_STAGE_STATUSES = [...FORMING_STATUSES, 'running'] as const;
export const STAGE_STATUSES = [...ACTIVE_STAGE_STATUSES, 'completed', 'cancelled'] as const;
export type StageStatus = (typeof STAGE_STATUSES)[number];

export function isForming(status: StageStatus): boolean {
  return FORMING_STATUSES.some((forming) => forming === status);
}
