import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';

import type { SystemGateway } from '../system';

export const deviceSystem: SystemGateway = {
  createId: randomUUID,
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
  async shareText(text) {
    await Share.share({ message: text });
  },
  playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
};
