import type { MediaGateway } from '@/gateways/media';

export const fakeMedia: MediaGateway = {};

export function FakeCamera(): null {
  return null;
}
