import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ListQuery } from '@/hooks/queries/shared';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { EmptyState, type EmptyStateProps } from '../EmptyState/EmptyState';
import { Column } from '../Layout/Layout';
import { QueryFallback } from '../QueryState/QueryFallback';
import type { SkeletonShape } from '../QueryState/Skeleton';
import { useContentBottomInset } from '../Screen/BottomInsetScope';
import { BandExtension } from '../Screen/TitleBar';
import { useRefreshControl } from '../Screen/useRefreshControl';

export interface QueryListProps<Item> {
  query: ListQuery<Item>;
  /** Rows are recycled while scrolling, so keep a row's dialogs and other state in the screen. */
  renderRow(item: Item): ReactElement;
  empty: EmptyStateProps;
  /** True while a search or filter is set, so that an empty list reads as no match. */
  isFiltered?: boolean;
  /** Scrolls with the rows: a search field, chips or a card. */
  header?: ReactNode;
  /** For a list below a TitleBar whose content starts with a card. */
  hasOverlap?: boolean;
  skeletonShape?: SkeletonShape;
}

/** Screens stay mounted behind others, so a list that went stale meanwhile refetches when it is shown again. */
function useRefetchOnFocus<Item>(query: ListQuery<Item>): void {
  const latestQuery = useRef(query);
  useEffect(() => {
    latestQuery.current = query;
  });
  useFocusEffect(
    useCallback(() => {
      const { isStale, refetch } = latestQuery.current;
      if (isStale) void refetch({ cancelRefetch: false });
    }, []),
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

function NextPageStatus<Item>({ query }: { query: ListQuery<Item> }) {
  if (query.isFetchingNextPage) return <ActivityIndicator aria-label={t('common.loading')} style={styles.footer} />;
  if (!query.isFetchNextPageError) return null;
  return <Button variant="text" label={t('common.retry')} onPress={query.fetchNextPage} style={styles.footer} />;
}

/** A paged list with pull to refresh and its loading, error, offline, empty and no-match states. */
export function QueryList<Item extends { id: string }>({
  query,
  renderRow,
  empty,
  isFiltered,
  header,
  hasOverlap = false,
  skeletonShape,
}: QueryListProps<Item>) {
  const bottom = useContentBottomInset();
  useRefetchOnFocus(query);
  const noMatch = { icon: 'search', title: t('common.noMatchTitle'), message: t('common.noMatchMessage') } as const;
  const emptyCard = (
    <Card>
      <EmptyState {...(isFiltered ? noMatch : empty)} />
    </Card>
  );

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <Column style={[!hasOverlap && styles.topGutter, Boolean(header) && styles.header]}>
          {hasOverlap && <BandExtension />}
          {header}
        </Column>
      }
      ListEmptyComponent={query.data ? emptyCard : <QueryFallback query={query} shape={skeletonShape} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      refreshControl={useRefreshControl(query.refetch, hasOverlap)}
      // A new first row should appear, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.xl + bottom }}
    />
  );
}

const styles = StyleSheet.create({
  topGutter: { paddingTop: spacing.lg },
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { marginTop: spacing.lg },
});
