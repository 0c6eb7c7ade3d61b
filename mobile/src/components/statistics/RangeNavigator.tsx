import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { shiftRange, type DateRange } from '../../domain/statistics/dateRange';
import { useStatisticsFormatters } from '../../hooks/statistics/useStatisticsFormatters';
import { useToday } from '../../hooks/ui/useToday';
import { IconButton, Row, Text } from '../ui';

interface RangeNavigatorProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** The range's name, between buttons for the previous and the next period. */
export function RangeNavigator({ range, onChange }: RangeNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatRange } = useStatisticsFormatters();
  return (
    <Row>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('statistics.previousPeriod')}
        onPress={() => onChange(shiftRange(range, -1))}
      />
      <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.label}>
        {formatRange(range)}
      </Text>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('statistics.nextPeriod')}
        disabled={range.end >= today}
        onPress={() => onChange(shiftRange(range, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
