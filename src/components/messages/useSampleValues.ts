import { useTranslation } from 'react-i18next';

import { buildMergeValues, type MergeValues } from '@/domain/mergeFields';
import { useAccount } from '@/hooks/useSession';

/** Merge values for previewing a template without a recipient. */
export function useSampleValues(): MergeValues {
  const { t } = useTranslation();
  const sampleContact = {
    firstName: t('templates.sampleFirstName'),
    lastName: t('templates.sampleLastName'),
    company: t('templates.sampleCompany'),
    city: t('templates.sampleCity'),
  };
  return buildMergeValues(sampleContact, useAccount());
}
