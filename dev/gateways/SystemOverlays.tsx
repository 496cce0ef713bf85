import type { ReactNode } from 'react';

import { FakeStoreSheet } from './billing';
import { FakeCallScreen } from './dialer';
import { FakeCamera } from './media';
import { FakeNotificationBanner } from './notifications';
import { FakeSmsComposer } from './sms';

/** Stand-ins for the screens that the operating system shows over the app. */
export function SystemOverlays(): ReactNode {
  return (
    <>
      <FakeCallScreen />
      <FakeSmsComposer />
      <FakeCamera />
      <FakeNotificationBanner />
      <FakeStoreSheet />
    </>
  );
}
