import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { UnsentRecord } from '@/services/unsentRecords';

interface FormerSessionsState {
  /** Identifies the database of a member who is removed while signed out. */
  memberIdsByEmail: Record<string, string>;
  unsentRecords: UnsentRecord[];
}

export const useFormerSessionsStore = create<FormerSessionsState>()(
  persist((): FormerSessionsState => ({ memberIdsByEmail: {}, unsentRecords: [] }), {
    name: 'callstride.formerSessions',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function findStoredMemberId(email: string): string | undefined {
  return useFormerSessionsStore.getState().memberIdsByEmail[email.toLowerCase()];
}

export async function saveMemberId(email: string, memberId: string): Promise<void> {
  await useFormerSessionsStore.setState(({ memberIdsByEmail }) => ({
    memberIdsByEmail: { ...memberIdsByEmail, [email.toLowerCase()]: memberId },
  }));
}

/** Replaces the stored email of `memberId` with the `records` that outlive their database. */
export async function saveUnsentRecords(memberId: string, records: UnsentRecord[]): Promise<void> {
  const recordIds = new Set(records.map(({ id }) => id));
  await useFormerSessionsStore.setState(({ memberIdsByEmail, unsentRecords }) => ({
    memberIdsByEmail: Object.fromEntries(
      Object.entries(memberIdsByEmail).filter(([, id]) => id !== memberId),
    ),
    unsentRecords: [...unsentRecords.filter(({ id }) => !recordIds.has(id)), ...records],
  }));
}

export function clearUnsentRecords(): void {
  useFormerSessionsStore.setState({ unsentRecords: [] });
}
