import type { ReactNode } from 'react';

import { FakeCallScreen } from './dialer';

/** Stand-ins for the screens that the operating system shows over the app. */
export function SystemOverlays(): ReactNode {
  return (
    <>
      <FakeCallScreen />
    </>
  );
}
