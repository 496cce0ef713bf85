import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Notice, Screen, ScreenScroll } from '@/components/common';
import { AssignButton } from '@/components/team/AssignButton';
import { AssigneePicker } from '@/components/team/AssigneePicker';
import { AssignmentFilterFields } from '@/components/team/AssignmentFilterFields';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { type AssignmentFilter, countAssignableContacts } from '@/services/assignment';

export default function AssignScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { listId, repId } = useLocalSearchParams<{ listId?: string; repId?: string }>();
  const [repIds, setRepIds] = useState(repId ? [repId] : []);
  const [filter, setFilter] = useState<AssignmentFilter>(
    listId ? { listId, ownerId: null } : { stage: 'lead', ownerId: memberId },
  );
  const { data: matchCount } = useLocalQuery(
    ['assignableCount', filter],
    (db) => countAssignableContacts(db, filter),
    { keepsPreviousData: true },
  );
  const contactCount = matchCount ?? 0;
  return (
    <Screen
      header={<Header title={t('assignment.title')} count={matchCount} />}
      footer={
        <AssignButton
          assignment={{ source: filter, repIds }}
          contactCount={contactCount}
          onAssigned={router.back}
        />
      }
    >
      <ScreenScroll>
        <AssignmentFilterFields filter={filter} onChange={setFilter} />
        {matchCount === 0 && <Notice tone="info" message={t('assignment.noMatches')} />}
        <AssigneePicker contactCount={contactCount} repIds={repIds} onChange={setRepIds} />
      </ScreenScroll>
    </Screen>
  );
}
