import { useTranslation } from 'react-i18next';

import type { ContactList } from '@/db/schema';
import { type ListCriteria, NOT_CALLED } from '@/domain/lists';
import { useFormat } from '@/hooks/useFormat';
import { useMembers } from '@/hooks/useMembers';

interface CriteriaText {
  getOutcomeLabel(outcome: ListCriteria['outcomes'][number]): string;
  getOwnerLabel(memberId: string): string;
  /** "Leads, Prospects · Austin · No answer". */
  describeCriteria(criteria: ListCriteria): string;
  /** The criteria of a dynamic list, or the creator of a static one. */
  describeList(list: ContactList): string;
}

export function useCriteriaText(): CriteriaText {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const members = useMembers();

  const getOutcomeLabel: CriteriaText['getOutcomeLabel'] = (outcome) =>
    t(outcome === NOT_CALLED ? 'contacts.notCalledYet' : `outcomes.${outcome}`);

  function getOwnerLabel(memberId: string): string {
    const member = members.find((candidate) => candidate.id === memberId);
    return member?.name || member?.email || t('lists.formerMember');
  }

  function describeCriteria(criteria: ListCriteria): string {
    const { stages, tags, cities, outcomes, ownerIds, createdAfter } = criteria;
    const labelGroups = [
      stages.map((stage) => t(`stageTabs.${stage}`)),
      outcomes.map(getOutcomeLabel),
      tags,
      cities,
      ownerIds.map(getOwnerLabel),
      createdAfter ? [t('lists.addedAfterDate', { date: formatDate(createdAfter) })] : [],
    ];
    const parts = labelGroups
      .map((labels) => labels.join(t('common.listSeparator')))
      .filter(Boolean);
    return parts.join(' · ') || t('contacts.allContacts');
  }

  function describeList({ criteria, createdBy }: ContactList): string {
    return criteria
      ? describeCriteria(criteria)
      : t('lists.createdBy', { name: getOwnerLabel(createdBy) });
  }

  return { getOutcomeLabel, getOwnerLabel, describeCriteria, describeList };
}
