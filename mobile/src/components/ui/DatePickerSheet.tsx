import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { parseLocalDate, type LocalDate } from '../../domain/dates/localDate';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useToday } from '../../hooks/ui/useToday';
import { createStyles } from '../../styles/createStyles';
import { radius, sizes } from '../../styles/tokens';
import { MonthCalendar } from './MonthCalendar';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DatePickerProps {
  value: LocalDate | null;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DatePicker({ value, minDate, maxDate, onChange }: DatePickerProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useFormatters();
  const [month, setMonth] = useState(value ?? today);
  return (
    <MonthCalendar
      month={month}
      onMonthChange={setMonth}
      renderDay={(date) => (
        <Touchable
          role="radio"
          aria-checked={date === value}
          aria-label={formatDate(date, 'dayMonthYear')}
          disabled={date < (minDate ?? date) || date > (maxDate ?? date)}
          style={styles.target}
          onPress={() => onChange(date)}
        >
          <View
            style={[styles.day, date === today && styles.today, date === value && styles.value]}
          >
            <Text variant="bodyStrong" color={date === value ? 'textInverse' : 'text'}>
              {parseLocalDate(date).getDate()}
            </Text>
          </View>
        </Touchable>
      )}
    />
  );
}

/** A sheet that picks one date, and closes on the pick. */
export function DatePickerSheet({
  isVisible,
  title,
  onClose,
  onChange,
  ...pickerProps
}: DatePickerProps & Pick<SheetProps, 'isVisible' | 'title' | 'onClose'>): ReactElement {
  const styles = useStyles();
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <View style={styles.sixWeeks}>
        <DatePicker
          {...pickerProps}
          onChange={(date) => {
            onClose();
            onChange(date);
          }}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((palette) => ({
  // A constant height keeps the month buttons under the thumb while paging.
  sixWeeks: { minHeight: 7 * sizes.touchTarget + 24 },
  target: {
    width: '100%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  today: { backgroundColor: palette.accentContainer },
  value: { backgroundColor: palette.text },
}));
