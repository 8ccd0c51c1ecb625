import type { DepositStatus, Position } from '@group-savings/core';

import type { IconName } from '@/components';
import type { Tone } from '@/theme/tones';

export const DEPOSIT_LOOK: Record<DepositStatus, { tone: Tone; icon: IconName }> = {
  due: { tone: 'subtle', icon: 'calendar-blank-outline' },
  pending: { tone: 'brand', icon: 'timer-sand' },
  confirmed: { tone: 'gain', icon: 'check' },
  overdue: { tone: 'late', icon: 'alert-outline' },
  covered: { tone: 'late', icon: 'shield-alert-outline' },
};

export const PAYOUT_TONE: Record<Position['payoutStatus'], Tone> = {
  scheduled: 'brand',
  paid: 'gain',
  held: 'late',
};
