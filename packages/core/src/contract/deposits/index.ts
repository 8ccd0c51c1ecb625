export * from './routes';
export * from './shapes';
export * from './wording';

export interface DepositServerEvents {
  /** Deposits, arrears, credit, a payout or the wallet changed. Null stands for any stage. */
  'deposit:update': { stageId: string | null };
}
