/** "limited" is iOS's access to only the contacts that the user has shared. */
export type PermissionStatus = 'undetermined' | 'denied' | 'limited' | 'granted';

/** A capability whose permission the app reads before it asks for it. */
export interface PermissionGateway {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the user has already decided. */
  requestPermission(): Promise<PermissionStatus>;
  /** Calls `listener` whenever the permission may have changed in the system settings. */
  subscribeToPermission(listener: () => void): () => void;
}

export function hasAccess(status: PermissionStatus | undefined): boolean {
  return status === 'granted' || status === 'limited';
}
