import type { PushGateway } from '../push';

export function createSocketPush(_realtime: unknown): PushGateway {
  return {};
}
