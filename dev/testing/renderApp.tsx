/// <reference types="jest" />
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { GatewaysContext } from '@/hooks/useGateways';
import { useSessionStore } from '@/stores/session';

import { createSignedInDevice, type DeviceOptions, type TestDevice } from './device';
import { sqlJsModule } from './sqlJsDatabase';
import { SystemOverlays } from '../gateways/SystemOverlays';

const CLOCK_STEP_MS = 100;

afterEach(() => useSessionStore.getState().session?.syncEngine.stop());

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

type HostElement = ReturnType<typeof screen.getByRole>;

function acceptsTouches(element: HostElement | null): boolean {
  return !element || (element.props.pointerEvents !== 'none' && acceptsTouches(element.parent));
}

/** Waits until the control accepts touches, since an earlier press would be ignored silently. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await waitFor(() => {
    const element = screen.getByRole(role, { name, disabled: false });
    if (!acceptsTouches(element)) throw new Error(`name=${name} is inside pointerEvents=none`);
    return element;
  });
  // The asynchronous act() also covers the form validation that an event starts.
  await act(async () => void fireEvent.press(control));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

export async function advanceTime(durationMs: number): Promise<void> {
  // Each render schedules the next timer, so the fake clock advances in steps.
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(CLOCK_STEP_MS));
  }
}
