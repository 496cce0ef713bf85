import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const PERMISSIONS = [
  'camera',
  'microphone',
  'contacts',
  'location',
  'notifications',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

interface DeviceState {
  isOffline: boolean;
  deniedPermissions: Partial<Record<Permission, boolean>>;
}

/** The simulated phone's connectivity and permissions, as set in the dev panel or by a test. */
export const useDeviceStore = create<DeviceState>()(
  persist((): DeviceState => ({ isOffline: false, deniedPermissions: {} }), {
    name: 'callstride.dev.device',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setOffline(isOffline: boolean): void {
  useDeviceStore.setState({ isOffline });
}

export function isPermissionDenied(permission: Permission): boolean {
  return useDeviceStore.getState().deniedPermissions[permission] === true;
}

export function setPermissionDenied(permission: Permission, isDenied: boolean): void {
  useDeviceStore.setState((state) => ({
    deniedPermissions: { ...state.deniedPermissions, [permission]: isDenied },
  }));
}
