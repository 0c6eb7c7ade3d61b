import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCheckInClockTime } from '../../domain/checkIns/checkInRecord';
import { getLatestRankedDate, type CheckInKind } from '../../domain/checkIns/windows';
import { addCalendarDays } from '../../domain/dates/localDate';
import { useCheckInTimeRanking, useStreakRanking } from '../../hooks/checkIns/useCheckInRanking';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useClockValue } from '../../hooks/ui/useToday';
import { RankingList } from '../leaderboards/RankingList';
import { EmptyState, IconButton, Row, Text } from '../ui';

export type RankingBoard = CheckInKind | 'streak';

function EmptyRanking({ board }: { board: RankingBoard }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trophy-outline"
      title={t('checkIns.rankings.emptyTitle')}
      message={t(`checkIns.rankings.emptyMessages.${board}`)}
    />
  );
}

/** The earliest check-ins of one date, with buttons for the dates before and after it. */
export function CheckInTimeRanking({ kind }: { kind: CheckInKind }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const latestDate = useClockValue((wallTime) => getLatestRankedDate(kind, wallTime));
  const [localDate, setLocalDate] = useState(latestDate);
  const header = (
    <Row justify="space-between">
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('checkIns.rankings.previousDay')}
        onPress={() => setLocalDate(addCalendarDays(localDate, -1))}
      />
      <Text variant="bodyStrong" aria-live="polite">
        {formatDate(localDate, 'weekdayDayMonth')}
      </Text>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('checkIns.rankings.nextDay')}
        disabled={localDate >= latestDate}
        onPress={() => setLocalDate(addCalendarDays(localDate, 1))}
      />
    </Row>
  );
  return (
    <RankingList
      query={useCheckInTimeRanking(kind, localDate)}
      formatValue={(daySecond) => getCheckInClockTime({ daySecond })}
      header={header}
      emptyState={<EmptyRanking board={kind} />}
    />
  );
}

export function StreakRanking(): ReactElement {
  const { t } = useTranslation();
  return (
    <RankingList
      query={useStreakRanking()}
      formatValue={(count) => t('checkIns.rankings.days', { count })}
      emptyState={<EmptyRanking board="streak" />}
    />
  );
}
