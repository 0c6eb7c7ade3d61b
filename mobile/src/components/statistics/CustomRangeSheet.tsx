import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addCalendarDays, type LocalDate } from '../../domain/dates/localDate';
import {
  countDays,
  getCustomRangeError,
  MAX_CUSTOM_RANGE_DAYS,
  type DateInterval,
} from '../../domain/statistics/dateRange';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useToday } from '../../hooks/ui/useToday';
import { createStyles } from '../../styles/createStyles';
import { radius, sizes, spacing } from '../../styles/tokens';
import { Button, Chip, ChipRow, DatePicker, FieldError, Row, Sheet, Text, Touchable } from '../ui';

interface CustomRangeSheetProps {
  initialInterval: DateInterval;
  onApply: (interval: DateInterval) => void;
  onClose: () => void;
}

const PRESET_DAY_COUNTS = [7, 30, 100, 365];
const BOUNDARIES = ['start', 'end'] as const;

export function CustomRangeSheet({
  initialInterval: { start, end },
  onApply,
  onClose,
}: CustomRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useFormatters();
  const [interval, setDates] = useState({ start, end: end < today ? end : today });
  const [activeBoundary, setActiveBoundary] = useState<keyof DateInterval>('start');
  const error = getCustomRangeError(interval);
  const dayCount = countDays(interval);

  function applyInterval(chosenInterval: DateInterval): void {
    onClose();
    onApply(chosenInterval);
  }

  function chooseDate(date: LocalDate): void {
    setDates({ ...interval, [activeBoundary]: date });
    setActiveBoundary('end');
  }

  const errorMessage =
    error && t(`statistics.customRange.${error}`, { dayCount, max: MAX_CUSTOM_RANGE_DAYS });
  return (
    <Sheet
      isVisible
      title={t('statistics.customRange.title')}
      onClose={onClose}
      footer={
        <>
          <FieldError message={errorMessage ?? undefined} />
          <Button
            label={
              error
                ? t('statistics.customRange.apply')
                : t('statistics.customRange.applyDays', { count: dayCount })
            }
            disabled={error !== null}
            onPress={() => applyInterval(interval)}
          />
        </>
      }
    >
      <ChipRow>
        {PRESET_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            role="button"
            label={t('statistics.customRange.lastDays', { count })}
            onPress={() => applyInterval({ start: addCalendarDays(today, 1 - count), end: today })}
          />
        ))}
      </ChipRow>
      <Row role="tablist" gap="sm" align="stretch">
        {BOUNDARIES.map((boundary) => (
          <Touchable
            key={boundary}
            role="tab"
            aria-selected={boundary === activeBoundary}
            style={[styles.boundary, boundary === activeBoundary && styles.activeBoundary]}
            onPress={() => setActiveBoundary(boundary)}
          >
            <Text variant="small" color="textSecondary">
              {t(`statistics.customRange.${boundary}`)}
            </Text>
            <Text variant="captionStrong">
              {formatDate(interval[boundary], 'dayMonthYearShort')}
            </Text>
          </Touchable>
        ))}
      </Row>
      <View style={styles.sixWeeks}>
        <DatePicker key={activeBoundary} value={interval[activeBoundary]} onChange={chooseDate} />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((palette) => ({
  boundary: {
    flex: 1,
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  activeBoundary: { borderColor: palette.accent, backgroundColor: palette.accentContainer },
  sixWeeks: { minHeight: 7 * sizes.touchTarget + spacing.xl },
}));
