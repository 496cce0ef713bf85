import { differenceInDays } from 'date-fns/differenceInDays';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/db/schema';
import { useAction } from '@/hooks/useAction';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import {
  downloadOlderActivities,
  listContactActivities,
  SYNC_WINDOW_DAYS,
} from '@/services/activities';

import { Button, Card, EmptyState, QueryView, SkeletonRows, Text } from '../common';
import { Timeline } from '../detail/Timeline';

const PAGE_SIZE = 50;

export function ContactTimeline({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [hasOlderOnServer, setHasOlderOnServer] = useState(
    () => differenceInDays(new Date(), contact.createdAt) >= SYNC_WINDOW_DAYS,
  );
  const query = useLocalQuery(
    ['contactActivities', contact.id, limit],
    (db) => listContactActivities(db, contact.id, limit),
    { keepsPreviousData: true },
  );
  const downloadOlder = useAction(downloadOlderActivities, {
    onSuccess: (hasMore) => setHasOlderOnServer(hasMore),
  });
  const hasOlderOnPhone = query.data?.length === limit;

  function loadOlderActivities(): void {
    if (!hasOlderOnPhone) downloadOlder.run(contact.id);
    setLimit(limit + PAGE_SIZE);
  }

  return (
    <>
      {contact.notes !== '' && (
        <Card gap={4}>
          <Text variant="secondary" weight="semibold" color="textSecondary">
            {t('contactFields.notes')}
          </Text>
          <Text selectable>{contact.notes}</Text>
        </Card>
      )}
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(activities) =>
          activities.length > 0 ? (
            <Timeline activities={activities} />
          ) : (
            <EmptyState
              icon="time-outline"
              title={t('timeline.emptyTitle')}
              message={t('timeline.emptyMessage')}
            />
          )
        }
      </QueryView>
      {(hasOlderOnPhone || hasOlderOnServer) && (
        <Button
          variant="link"
          label={t('timeline.showOlder')}
          isLoading={downloadOlder.isPending}
          onPress={loadOlderActivities}
        />
      )}
    </>
  );
}
