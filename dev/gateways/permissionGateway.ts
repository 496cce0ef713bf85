import type { PermissionGateway, PermissionStatus } from '@/gateways/permissionGateway';

import { isPermissionDenied, type Permission, useDeviceStore } from '../deviceStore';

/** Grants `permission` unless the dev panel denies it. */
export function createFakePermission(permission: Permission): PermissionGateway {
  async function getPermission(): Promise<PermissionStatus> {
    return isPermissionDenied(permission) ? 'denied' : 'granted';
  }

  return {
    getPermission,
    requestPermission: getPermission,
    subscribeToPermission: (listener) => useDeviceStore.subscribe(() => listener()),
  };
}
