import type { SystemGateway } from '@/gateways/system';
import { showToast } from '@/hooks/toast';

import { setLayoutDirection } from './layoutDirection';

export const browserSystem: SystemGateway = {
  createId: () => crypto.randomUUID(),
  openUrl: async (url) => void open(url, '_blank', 'noopener'),
  openSettings: async () => showToast('info', 'Change permissions in the dev panel.'),
  shareText: async (text) =>
    showToast('info', `Share sheet: ${text}`, {
      label: 'Copy',
      onPress: () => navigator.clipboard.writeText(text),
    }),
  setLayoutDirection,
  playSuccessHaptic: () => undefined,
};
