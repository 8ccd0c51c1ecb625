export * from './routes';
export * from './shapes';
export * from './wording';

export interface PointServerEvents {
  /** To the sharer. `points` is 0 past the day's limit of rewards. */
  'box:opened': { boxId: string; nickname: string; points: number };
}
