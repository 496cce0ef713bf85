import type { ReactNode } from 'react';

import type { Channel } from '@/domain/messages';
import type { Hue } from '@/theme/tokens';

import { type IconName, IconTile } from '../common';

const CHANNEL_ICONS: Record<Channel, { icon: IconName; hue: Hue }> = {
  sms: { icon: 'chatbubble-outline', hue: 'cyan' },
  mms: { icon: 'image-outline', hue: 'pink' },
  email: { icon: 'mail-outline', hue: 'violet' },
};

export function ChannelIcon({ channel }: { channel: Channel }): ReactNode {
  return <IconTile {...CHANNEL_ICONS[channel]} size={44} />;
}
