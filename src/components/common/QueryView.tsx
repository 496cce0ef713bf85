import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsDownloading } from '@/hooks/useSync';

import { EmptyState, ErrorState } from './EmptyState';
import { Header } from './Header';
import { Screen, ScreenScroll } from './Screen';
import { SkeletonRows } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or else its error with Retry, or else a skeleton. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <SkeletonRows />;
}

interface RecordLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data | null>;
  children(record: Data): ReactNode;
}

/** Renders a record's screen, or a whole screen for its loading, error or deleted state. */
export function RecordLoader<Data>({ title, query, children }: RecordLoaderProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isDownloading = useIsDownloading();
  if (query.data) return children(query.data);
  const notFoundState = (
    <EmptyState
      icon="file-tray-outline"
      hue="slate"
      title={t('common.notFound')}
      message={t('errors.record_not_found')}
      actions={[{ label: t('common.goBack'), onPress: router.back }]}
    />
  );
  return (
    <Screen header={<Header title={title} />}>
      <ScreenScroll>
        <QueryView query={query}>
          {() => (isDownloading ? <SkeletonRows /> : notFoundState)}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
