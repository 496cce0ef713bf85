import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage } from '@/i18n';
import { updateProfile } from '@/services/profile';

import { useSession } from './useSession';

/** Stores the active language in the member's profile, which selects the language of their mail. */
export function useProfileLanguage(): void {
  const session = useSession();
  const locale = getLanguage(useTranslation().i18n.language);
  useEffect(() => void updateProfile(session, { locale }), [session, locale]);
}
