import type { ApiSchemas, MemberStatus } from './apiTypes';

export type TeamMember = ApiSchemas['TeamOverview']['members'][number];

/** An active or invited member, who uses a seat and can own contacts. */
export function isCurrentMember({ status }: { status: MemberStatus }): boolean {
  return status !== 'removed';
}

/** Returns how many of `contactCount` contacts a round-robin gives to the rep at `repIndex`. */
export function countRoundRobinShare(
  contactCount: number,
  repCount: number,
  repIndex: number,
): number {
  return Math.floor(contactCount / repCount) + Number(repIndex < contactCount % repCount);
}
