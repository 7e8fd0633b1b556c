import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { QueryPlaceholder, StaleDataBanner, type QueryResult } from './QueryView';
import { useListPadding } from './Screen';

export interface ListQuery extends QueryResult {
  refetch(): PromiseLike<unknown>;
  // Present on infinite queries.
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData'
> {
  ref?: Ref<FlashListRef<Item>>;
  query: ListQuery;
  /** Scrolls with the list, above its rows. */
  header?: ReactNode;
  /** Replaces the banner that says how old the data is. */
  staleBanner?: ReactElement;
  /** Shown when the query has loaded and data is empty. */
  emptyState?: ReactElement;
}

/** How far beyond the viewport rows are rendered, in points. */
const DRAW_DISTANCE = 250;

/** A virtualized list with pull to refresh, paging, and the loading, empty, error and offline states. */
export function QueryList<Item>({
  query,
  header,
  staleBanner,
  emptyState,
  ...listProps
}: Props<Item>): ReactElement {
  return (
    <FlashList
      {...listProps}
      {...usePullToRefresh(query.refetch)}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useListPadding()}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage?.()}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {staleBanner ?? <StaleDataBanner query={query} />}
          <View />
        </View>
      }
      ListEmptyComponent={
        query.currentData === undefined ? <QueryPlaceholder query={query} /> : emptyState
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator aria-hidden color={colors.brand} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  // The trailing empty View adds the gap below the header only when the header has content.
  header: { gap: spacing.md },
});
