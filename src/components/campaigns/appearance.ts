import type { CampaignStatus, DialMode } from '@/domain/campaigns';
import type { Hue } from '@/theme/tokens';

import type { IconName } from '../common';

export const MODE_TILES: Record<DialMode, { icon: IconName; hue: Hue }> = {
  sweep: { icon: 'list', hue: 'cyan' },
  prospecting: { icon: 'telescope', hue: 'violet' },
  fastdial: { icon: 'flash', hue: 'blue' },
};

export const STATUS_HUES: Record<CampaignStatus, Hue> = {
  draft: 'slate',
  active: 'green',
  paused: 'amber',
  completed: 'blue',
};
