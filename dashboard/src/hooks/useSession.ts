import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchemas } from '@/domain/apiTypes';
import { getMemberName } from '@/domain/names';
import type { CountryCode } from '@/domain/phoneNumbers';
import { createFormatters, type Formatters } from '@/i18n/formatters';

export type Session = ApiSchemas['DashboardSession'];

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useCountry(): CountryCode {
  return useSession().organization.country as CountryCode;
}

export function useFormat(): Formatters & { formatMemberName(memberId: string): string } {
  const { t, i18n } = useTranslation();
  const { members, organization } = useSession();
  return {
    ...createFormatters(t, i18n.language, useCountry(), organization.currency),
    formatMemberName(memberId) {
      const member = members.find((candidate) => candidate.id === memberId);
      return member ? getMemberName(member) : t('dashboard.formerMember');
    },
  };
}

export function useActiveMemberOptions(): { value: string; label: string }[] {
  return useSession()
    .members.filter((member) => member.status === 'active')
    .map((member) => ({ value: member.id, label: getMemberName(member) }));
}
