import { startOfMinute } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFormatters } from '../../hooks/ui/useFormatters';
import { useClockValue } from '../../hooks/ui/useToday';
import { Column, Text } from '../ui';

const MAX_FONT_SIZE = 84;

export function CheckInClock(): ReactElement {
  const { formatDate } = useFormatters();
  const minuteStart = useClockValue((wallTime) => startOfMinute(wallTime).getTime());
  const fontSize = Math.min(MAX_FONT_SIZE, useWindowDimensions().height / 10);
  return (
    <Column align="center">
      <Text variant="bodyStrong">{formatDate(minuteStart, 'fullDate')}</Text>
      <Text variant="timer" style={[styles.time, { fontSize, lineHeight: fontSize * 1.12 }]}>
        {formatDate(minuteStart, 'time')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ time: { letterSpacing: -2 } });
