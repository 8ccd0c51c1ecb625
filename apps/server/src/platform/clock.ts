import { koreanDay } from '@group-savings/core';
import type { Day } from '@group-savings/core';

/** Business time. Tokens and rate limits go by the real clock instead. */
export class Clock {
  now(): Date {
    return new Date();
  }

  today(): Day {
    return koreanDay(this.now());
  }

  runsByItself(): boolean {
    return true;
  }
}
