import type { MemberStatus } from '@/domain/apiTypes';

import type { Hue } from './tokens';

export const MEMBER_STATUS_HUES: Record<MemberStatus, Hue> = {
  active: 'green',
  invited: 'amber',
  removed: 'slate',
};
