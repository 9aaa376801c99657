import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { LoadErrorState } from './EmptyState';
import type { PagedQuery } from './hooks/usePagedQuery';
import { useSyncRefreshControl } from './hooks/useSyncRefreshControl';
import { Skeleton } from './Skeleton';

/** The bottom padding lets the last row scroll clear of a floating button. */
const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 96 };
/** By default FlashList keeps the visible rows in place, which would hide a row that is added at the top. */
const SCROLL_ANCHORING = { disabled: true };

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** `previousItem` lets a row start a new section. */
  renderRow: (item: Item, previousItem: Item | undefined) => ReactElement;
  header?: ReactNode;
  emptyState: ReactNode;
}

/** A list that pages from SQLite, with its loading, error and empty states and pull to refresh. */
export function PagedList<Item>({
  query,
  getKey,
  renderRow,
  header,
  emptyState,
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useSyncRefreshControl();
  const { items, status, resultKey } = query;
  const listRef = useRef<FlashListRef<Item>>(null);
  // A new search or filter starts at the top. Mounting the list again would do that too, and rebuild every row's views.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [resultKey]);
  const placeholders = {
    pending: <Skeleton shape="list" />,
    error: <LoadErrorState onRetry={query.refetch} requestFailure={query.requestFailure} />,
    success: emptyState,
  };
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderRow(item, items[index - 1])}
      ListHeaderComponent={<View className="gap-3 pt-1">{header}</View>}
      ListEmptyComponent={<View>{placeholders[status]}</View>}
      ListFooterComponent={status === 'error' && items.length > 0 ? placeholders.error : null}
      onEndReached={query.loadNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
