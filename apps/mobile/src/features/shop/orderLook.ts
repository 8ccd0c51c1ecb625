import type { OrderStatus } from '@group-savings/core';

import type { IconName } from '@/components';
import type { Tone } from '@/theme/tones';

export const ORDER_LOOK: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  pending_payment: { tone: 'owed', icon: 'timer-sand' },
  paid: { tone: 'brand', icon: 'check-bold' },
  shipped: { tone: 'brand', icon: 'truck-outline' },
  delivered: { tone: 'gain', icon: 'package-variant-closed-check' },
  cancelled: { tone: 'subtle', icon: 'close' },
  refunded: { tone: 'subtle', icon: 'cash-refund' },
};
