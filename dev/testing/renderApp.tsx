import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { GatewaysContext } from '@/hooks/useGateways';
import { useSessionStore } from '@/stores/session';

import { createSignedInDevice, type DeviceOptions, type TestDevice } from './device';
import { sqlJsModule } from './sqlJsDatabase';
import { SystemOverlays } from '../gateways/SystemOverlays';

/** Renders the real routes on `device`, under fake timers. */
export async function launchApp({ gateways }: TestDevice, initialUrl = '/'): Promise<void> {
  await sqlJsModule;

  function Wrapper({ children }: { children: ReactNode }): ReactNode {
    return (
      <GatewaysContext value={gateways}>
        {children}
        <SystemOverlays />
      </GatewaysContext>
    );
  }

  renderRouter('src/app', { initialUrl, wrapper: Wrapper });
}

/** Renders the app at `initialUrl` on a new signed-in device. */
export async function renderApp(
  initialUrl: string,
  options?: DeviceOptions,
): ReturnType<typeof createSignedInDevice> {
  const device = await createSignedInDevice(options);
  await launchApp(device, initialUrl);
  return device;
}

/** Discards the app's in-memory state, as killing its process does. */
export function killApp(): void {
  screen.unmount();
  useSessionStore.getState().session?.syncEngine.stop();
  useSessionStore.setState(useSessionStore.getInitialState());
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
