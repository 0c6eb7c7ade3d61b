import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckInCalendarDay } from '../../components/checkIns/CheckInCalendarDay';
import { CheckInMonthSummary } from '../../components/checkIns/CheckInMonthSummary';
import { KIND_ICONS } from '../../components/checkIns/kindIcons';
import {
  Card,
  IconButton,
  ListCard,
  ListRow,
  MonthCalendar,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  StackHeader,
  Text,
} from '../../components/ui';
import { getCheckInClockTime } from '../../domain/checkIns/checkInRecord';
import { CHECK_IN_KINDS, getCheckInDate } from '../../domain/checkIns/windows';
import { useMonthCheckIns } from '../../hooks/checkIns/useMonthCheckIns';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useClockValue } from '../../hooks/ui/useToday';
import { radius, spacing } from '../../styles/tokens';

export function CheckInCalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useClockValue(getCheckInDate);
  const [selectedDate, setSelectedDate] = useState(today);
  const monthQuery = useMonthCheckIns(selectedDate);
  const checkIns = monthQuery.data ?? [];

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('checkIns.settings.title')}
      onPress={() => navigation.navigate('CheckInSettings')}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('checkIns.calendar.title')} actions={settingsButton} />}
      onRefresh={monthQuery.refetch}
    >
      {!monthQuery.isLoadingError && (
        <>
          <CheckInMonthSummary checkIns={monthQuery.data} />
          <Card style={styles.calendar}>
            <MonthCalendar
              month={selectedDate}
              onMonthChange={setSelectedDate}
              renderDay={(date) => (
                <CheckInCalendarDay
                  date={date}
                  kinds={checkIns.filter((row) => row.localDate === date).map((row) => row.kind)}
                  isSelected={date === selectedDate}
                  isFuture={date > today}
                  onSelect={() => setSelectedDate(date)}
                />
              )}
            />
          </Card>
          <SectionHeader variant="label" title={formatDate(selectedDate, 'fullDate')} />
        </>
      )}
      <QueryView query={monthQuery} skeleton={<Skeleton height={118} borderRadius={radius.card} />}>
        {() => (
          <>
            <ListCard>
              {CHECK_IN_KINDS.map((kind) => {
                const checkIn = checkIns.find(
                  (row) => row.kind === kind && row.localDate === selectedDate,
                );
                return (
                  <ListRow
                    key={kind}
                    icon={`${KIND_ICONS[kind]}-outline`}
                    title={t(`checkIns.kinds.${kind}`)}
                    value={checkIn ? getCheckInClockTime(checkIn) : t('checkIns.calendar.missing')}
                  />
                );
              })}
            </ListCard>
            <Text variant="caption" color="textSecondary">
              {t('checkIns.calendar.streakRule')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ calendar: { padding: spacing.sm } });
