import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listMemberActivities } from '@/services/team';

import { Button, EmptyState, QueryView } from '../common';
import { Timeline } from '../detail/Timeline';

const PAGE_SIZE = 30;

export function MemberActivity({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatContactName } = useFormat();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(
    ['memberActivities', memberId, limit],
    (db) => listMemberActivities(db, memberId, limit),
    { keepsPreviousData: true },
  );
  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('timeline.emptyTitle')}
        message={t('team.noActivity')}
      />
    );
  }
  return (
    <>
      <QueryView query={query}>
        {(rows) => (
          <Timeline
            showsAuthor={false}
            activities={rows.map(({ activity, contact }) => ({
              ...activity,
              contactName: contact ? formatContactName(contact) : undefined,
            }))}
          />
        )}
      </QueryView>
      {query.data?.length === limit && (
        <Button
          variant="link"
          label={t('timeline.showOlder')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
