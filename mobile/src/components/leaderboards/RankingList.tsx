import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { RankingEntry } from '../../services/api/generated';
import { createStyles } from '../../styles/createStyles';
import { spacing } from '../../styles/tokens';
import { UserProfileSheet } from '../partners/UserProfileSheet';
import { Banner, Column, OfflineBanner, QueryView, ScrollContent, useRefreshControl } from '../ui';
import { PODIUM_SIZE, RankingPodium } from './RankingPodium';
import { RankingRow } from './RankingRow';

/** In a ranking this short the viewer's own row is easy to find, so it is not pinned. */
const MAX_UNPINNED_COUNT = 7;

interface RankingListProps {
  query: UseQueryResult<{ items: RankingEntry[]; ownEntry: RankingEntry | null }, unknown>;
  formatValue: (value: number) => string;
  /** Scrolls with the entries, and shows in every state. */
  header?: ReactNode;
  emptyState: ReactNode;
}

/** A ranking in every state, with the viewer's own rank pinned below. It fills its parent. */
export function RankingList({
  query,
  formatValue,
  header,
  emptyState,
}: RankingListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshControl = useRefreshControl(query.refetch);
  const [openUserId, setOpenUserId] = useState<string | null>(null);
  const entryProps = { formatValue, onOpenUser: setOpenUserId };

  if (!query.data?.items.length) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        {header}
        <HiddenBanner />
        <QueryView query={query} errorTitle={t('leaderboards.errorTitle')}>
          {() => emptyState}
        </QueryView>
      </ScrollContent>
    );
  }

  const { items, ownEntry } = query.data;
  const podiumCount = items.length >= PODIUM_SIZE ? PODIUM_SIZE : 0;
  return (
    <>
      <FlashList
        data={items.slice(podiumCount)}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => <RankingRow entry={item} {...entryProps} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <OfflineBanner message={t('common.offline.showingSaved')} />
            {header}
            <HiddenBanner />
            {podiumCount > 0 && (
              <RankingPodium entries={items.slice(0, podiumCount)} {...entryProps} />
            )}
          </Column>
        }
      />
      {ownEntry && items.length > MAX_UNPINNED_COUNT && (
        <View testID="own-rank" style={styles.ownRank}>
          <RankingRow entry={ownEntry} {...entryProps} />
        </View>
      )}
      <UserProfileSheet userId={openUserId} onDismiss={() => setOpenUserId(null)} />
    </>
  );
}

function HiddenBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useCurrentUser().hideFromRankings) return null;
  return (
    <Banner
      tone="accent"
      icon="eye-off-outline"
      message={t('leaderboards.hidden')}
      action={{ label: t('leaderboards.change'), onPress: () => navigation.navigate('Settings') }}
    />
  );
}

const useStyles = createStyles((palette) => ({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: { paddingBottom: spacing.sm },
  ownRank: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
}));
