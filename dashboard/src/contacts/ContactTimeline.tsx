import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTimeOutline } from 'react-icons/io5';

import { api } from '../api/client';
import { ActivityList } from '../components/ActivityList';
import { Button } from '../components/Button';
import { EmptyState, QueryView } from '../components/states';

const FIRST_PAGE: { before: string; beforeId?: string } = { before: '2199-01-01T00:00:00Z' };

export function ContactTimeline({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    queryKey: ['timeline', contactId],
    queryFn: ({ pageParam }) =>
      api.request('get', '/contacts/{contact_id}/activities', {
        path: { contact_id: contactId },
        query: pageParam,
      }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam({ activities, hasMore }) {
      const oldest = activities.at(-1);
      return hasMore && oldest ? { before: oldest.at, beforeId: oldest.id } : null;
    },
  });
  const activities = query.data?.pages.flatMap((page) => page.activities) ?? [];
  return (
    <>
      <QueryView query={query}>
        {() =>
          activities.length > 0 ? (
            <ActivityList activities={activities} />
          ) : (
            <EmptyState
              icon={IoTimeOutline}
              title={t('timeline.emptyTitle')}
              message={t('dashboard.feedEmpty')}
            />
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button onClick={() => query.fetchNextPage()}>{t('timeline.showOlder')}</Button>
      )}
    </>
  );
}
