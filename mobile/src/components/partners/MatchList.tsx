import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listMatchesInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';
import { EmptyState, PagedList } from '../ui';
import { MatchCard } from './MatchCard';
import type { MatchFilters } from './MatchFilterBar';
import { UserProfileSheet } from './UserProfileSheet';

interface MatchListProps {
  filters: MatchFilters;
  onClearFilters: () => void;
}

export function MatchList({ filters, onClearFilters }: MatchListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openUserId, setOpenUserId] = useState<string | null>(null);
  const matches = useInfiniteQuery({
    ...listMatchesInfiniteOptions({ query: filters }),
    ...KEYSET_PAGING,
  });

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="funnel-outline"
      title={t('partners.match.noResults.title')}
      message={t('partners.match.noResults.message')}
      action={{ label: t('partners.match.noResults.action'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('partners.match.empty.title')}
      message={t('partners.match.empty.message')}
      action={{
        label: t('partners.match.empty.action'),
        onPress: () => navigation.navigate('EditProfile'),
      }}
    />
  );
  return (
    <>
      <PagedList
        query={matches}
        errorTitle={t('partners.match.errorTitle')}
        emptyState={emptyState}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => (
          <MatchCard match={item} onPress={() => setOpenUserId(item.user.id)} />
        )}
      />
      <UserProfileSheet userId={openUserId} onDismiss={() => setOpenUserId(null)} />
    </>
  );
}
