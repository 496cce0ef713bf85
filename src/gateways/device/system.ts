import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { I18nManager, Share } from 'react-native';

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
  async setLayoutDirection(isRightToLeft) {
    if (I18nManager.isRTL === isRightToLeft) return;
    // Both flags persist, and React Native reads them only at start-up.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync();
  },
  playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
};
