import { openURL } from 'expo-linking';
import { AppState } from 'react-native';

import type { DialerGateway } from '../dialer';

export const deviceDialer: DialerGateway = {
  placeCall: (phone) =>
    new Promise((resolve, reject) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') return;
        subscription.remove();
        resolve();
      });
      openURL(`tel:${phone}`).catch((error: unknown) => {
        subscription.remove();
        reject(error);
      });
    }),
};
