import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addCalendarDays, type LocalDate } from '../../domain/dates/localDate';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { Column, Icon, Text, Touchable } from '../ui';

const DAYS_PER_WEEK = 7;

interface WeekMarksProps {
  lastDate: LocalDate;
  markedDates: LocalDate[];
  onOpenCalendar: () => void;
}

/** The seven dates that end with `lastDate`, as one button that opens the calendar. */
export function WeekMarks({ lastDate, markedDates, onOpenCalendar }: WeekMarksProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addCalendarDays(lastDate, index + 1 - DAYS_PER_WEEK),
  );
  const total = dates.filter((date) => markedDates.includes(date)).length;
  return (
    <Touchable
      aria-label={t('checkIns.weekMarks', { total })}
      style={styles.row}
      onPress={onOpenCalendar}
    >
      {dates.map((date) => (
        <Column key={date} fill align="center">
          <Icon
            name={markedDates.includes(date) ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
          />
          <Text variant={date === lastDate ? 'captionStrong' : 'caption'}>
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        </Column>
      ))}
      <Column fill align="center" justify="center">
        <Icon name="calendar-outline" size={22} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
