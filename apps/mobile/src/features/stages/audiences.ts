import type { Audience } from '@group-savings/core';

import type { IconName } from '@/components';
import type { Tone } from '@/theme/tones';

export const AUDIENCE_LOOK: Record<Audience | 'all', { icon: IconName; tone: Tone }> = {
  all: { icon: 'view-grid-outline', tone: 'brand' },
  quick: { icon: 'lightning-bolt', tone: 'owed' },
  plan: { icon: 'calendar-check', tone: 'brand' },
  returns: { icon: 'trending-up', tone: 'gain' },
};
