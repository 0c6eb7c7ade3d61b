import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/ui/useFormatters';
import type { LeaderboardScope } from '../../services/api/generated';
import { getFocusLeaderboardOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { Column, EmptyState, Text } from '../ui';
import { RankingList } from './RankingList';

export function FocusLeaderboard({ scope }: { scope: LeaderboardScope }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDuration } = useFormatters();
  const query = useQuery(getFocusLeaderboardOptions({ query: { scope } }));

  const header = query.data && query.data.items.length > 0 && (
    <Column>
      <Text role="heading" variant="section">
        {t('leaderboards.focus.title')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('leaderboards.focus.resetsAt', {
          date: formatDate(query.data.resetsAt, 'weekdayDayMonth'),
          time: formatDate(query.data.resetsAt, 'time'),
        })}
      </Text>
    </Column>
  );
  return (
    <RankingList
      query={query}
      formatValue={(minutes) => formatDuration(minutes * 60)}
      header={header}
      emptyState={
        <EmptyState
          icon="trophy-outline"
          title={t('leaderboards.focus.empty.title')}
          message={t(`leaderboards.focus.empty.${scope}`)}
          action={{
            label: t('leaderboards.focus.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Focus' }, { pop: true }),
          }}
        />
      }
    />
  );
}
