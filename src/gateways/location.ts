import type { Position } from '@/domain/geo';

export interface LocationGateway {
  /** Prompts for foreground access if necessary, and resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Whether a position can be requested without showing a system dialog. */
  isReady(): Promise<boolean>;
  /** Stays pending for as long as the device has no fix. */
  getPosition(): Promise<Position>;
}
