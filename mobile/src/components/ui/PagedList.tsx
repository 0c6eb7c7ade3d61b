import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../../styles/tokens';
import { Banner, OfflineBanner } from './Banner';
import { Column } from './Layout';
import { QueryView } from './QueryView';
import { ScrollContent } from './ScrollContent';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData' | 'testID'
> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>;
  /** Scrolls with the items, and shows in every state. */
  header?: ReactNode;
  emptyState: ReactNode;
  errorTitle?: string;
  skeleton?: ReactNode;
}

/** A keyset-paged list with its loading, empty, retry, offline and content states. */
export function PagedList<Item>({
  query,
  header,
  emptyState,
  errorTitle,
  skeleton,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const refreshControl = useRefreshControl(query.refetch);

  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        {header}
        <QueryView query={query} errorTitle={errorTitle} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      </ScrollContent>
    );
  }

  const loadNextPage = (): void => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };
  return (
    <FlashList
      data={items}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <Column gap="md">
          <OfflineBanner message={t('common.offline.showingSaved')} />
          {header}
          <View />
        </Column>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator aria-label={t('common.loading')} />}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <Banner
              message={t('common.loadError.nextPage')}
              action={{ label: t('common.actions.retry'), onPress: loadNextPage }}
            />
          )}
        </View>
      }
      {...listProps}
    />
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  separator: { height: spacing.md },
  footer: { paddingVertical: spacing.md },
});
