import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  endOfWeek,
  isSameMonth,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseLocalDate, toLocalDate, type LocalDate } from '../../domain/dates/localDate';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { sizes } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface MonthCalendarProps {
  /** Any date in the month to show. */
  month: LocalDate;
  onMonthChange: (month: LocalDate) => void;
  renderDay: (date: LocalDate) => ReactNode;
}

const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

/** A month as a grid of weeks from Monday, with previous and next. */
export function MonthCalendar({
  month,
  onMonthChange,
  renderDay,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const monthStart = startOfMonth(parseLocalDate(month));
  const days = eachDayOfInterval({
    start: startOfWeek(monthStart, WEEK_OPTIONS),
    end: endOfWeek(endOfMonth(monthStart), WEEK_OPTIONS),
  });
  const shiftMonth = (monthCount: number): void =>
    onMonthChange(toLocalDate(addMonths(monthStart, monthCount)));
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('common.calendar.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <Text variant="bodyStrong" aria-live="polite">
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('common.calendar.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Row aria-hidden>
        {days.slice(0, 7).map((day) => (
          <Text
            key={day.getDay()}
            variant="small"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {formatDate(day, 'weekdayNarrow')}
          </Text>
        ))}
      </Row>
      <Row wrap>
        {days.map((day) => (
          <View key={day.getTime()} style={[styles.column, styles.day]}>
            {isSameMonth(day, monthStart) && renderDay(toLocalDate(day))}
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: '14.28%' },
  day: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
