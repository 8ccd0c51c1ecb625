import { createHash } from 'node:crypto';

/** The same seed always gives the same throws. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  /** Both ends included. */
  between(low: number, high: number) {
    const bytes = createHash('sha1').update(`${this.seed} ${this.throws++}`).digest();
    return low + (bytes.readUInt32BE() % (high - low + 1));
  }

  oneIn(count: number) {
    return this.between(1, count) === 1;
  }

  pick<Item>(items: readonly Item[]) {
    return items[this.between(0, Math.max(0, items.length - 1))];
  }
}
