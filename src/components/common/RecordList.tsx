import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useIsDownloading, usePullToRefresh } from '@/hooks/useSync';
import { GUTTER } from '@/theme/tokens';

import { QueryView } from './QueryView';
import { useBottomPadding } from './Screen';
import { SkeletonRows } from './Skeleton';

interface RecordListProps<Row> {
  query: UseQueryResult<Row[]>;
  emptyState: ReactNode;
  header?: ReactElement;
  /** The list scrolls to its start when this value changes. */
  scrollResetKey?: string;
  renderRow(row: Row, index: number): ReactElement;
  loadMore?(): void;
}

/** A virtualized list of synced records, with pull to refresh and every loading state. */
export function RecordList<Row extends { id: string }>({
  query,
  emptyState,
  header,
  scrollResetKey,
  renderRow,
  loadMore,
}: RecordListProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<Row>>(null);
  const isDownloading = useIsDownloading();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      {...usePullToRefresh()}
      data={query.data}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ marginBottom: 12 }}
      ListEmptyComponent={
        <QueryView query={query}>{() => (isDownloading ? <SkeletonRows /> : emptyState)}</QueryView>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      // Otherwise a row inserted at the start stays above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingTop: 12,
        paddingBottom: useBottomPadding(),
      }}
    />
  );
}

function RowSeparator(): ReactNode {
  return <View style={{ height: 8 }} />;
}
