import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../domain/dates/localDate';
import type { HistoryDay, HistorySession } from '../../domain/statistics/sessionHistory';
import { useStartFocusAction } from '../../hooks/statistics/useStartFocusAction';
import { useStatisticsFormatters } from '../../hooks/statistics/useStatisticsFormatters';
import { useSessionHistory } from '../../hooks/statistics/useStatisticsQueries';
import { useIsHistoryDownloading } from '../../hooks/sync/useIsHistoryDownloading';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { spacing } from '../../styles/tokens';
import { FocusTree } from '../illustrations/FocusTree';
import {
  Column,
  EmptyState,
  ListSkeleton,
  ListCard,
  QueryView,
  Row,
  ScrollContent,
  Text,
  Touchable,
} from '../ui';
import { SessionRow } from './SessionRow';

interface SessionHistoryListProps {
  /** Later sessions are left out. */
  endDate: LocalDate | null;
  onSessionPress: (session: HistorySession) => void;
}

const DAYS_PER_PAGE = 20;

export function SessionHistoryList({
  endDate,
  onSessionPress,
}: SessionHistoryListProps): ReactElement {
  const { t } = useTranslation();
  const startFocusAction = useStartFocusAction();
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE);
  const query = useSessionHistory(endDate, dayCount);
  const days = query.data ?? [];
  const isHistoryDownloading = useIsHistoryDownloading();

  if (days.length === 0) {
    return (
      <ScrollContent>
        <QueryView query={query}>
          {() =>
            isHistoryDownloading ? (
              <ListSkeleton />
            ) : (
              <EmptyState
                illustration={<FocusTree size={104} />}
                title={t(
                  endDate ? 'sessionHistory.empty.beforeDate' : 'sessionHistory.empty.title',
                )}
                message={t('sessionHistory.empty.message')}
                action={startFocusAction}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={days}
      keyExtractor={({ localDate }) => localDate}
      renderItem={({ item }) => <DaySection day={item} onSessionPress={onSessionPress} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (days.length === dayCount) setDayCount(dayCount + DAYS_PER_PAGE);
      }}
    />
  );
}

interface DaySectionProps extends Pick<SessionHistoryListProps, 'onSessionPress'> {
  day: HistoryDay;
}

function DaySection({ day, onSessionPress }: DaySectionProps): ReactElement {
  const { formatDuration } = useFormatters();
  const { formatRange } = useStatisticsFormatters();
  return (
    <Column gap="sm" style={styles.day}>
      <Row gap="sm" justify="space-between">
        <Text role="heading" variant="label" color="textSecondary">
          {formatRange({ kind: 'day', start: day.localDate, end: day.localDate })}
        </Text>
        <Text variant="small" color="textSecondary">
          {formatDuration(day.creditedSeconds)}
        </Text>
      </Row>
      <ListCard>
        {day.sessions.map((session) => (
          <Touchable key={session.id} onPress={() => onSessionPress(session)}>
            <SessionRow session={session} />
          </Touchable>
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  day: { paddingVertical: spacing.md },
});
