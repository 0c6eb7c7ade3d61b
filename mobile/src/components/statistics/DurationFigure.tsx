import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/ui/useFormatters';
import { Text } from '../ui';

/** A duration with heavy numerals and small units. */
export function DurationFigure({ seconds }: { seconds: number }): ReactElement {
  const { formatDuration } = useFormatters();
  const parts = formatDuration(seconds).split(/(\d+)/);
  return (
    <Text testID="total-duration" variant="bodyStrong" color="textSecondary" style={styles.figure}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="metric" style={styles.numeral}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { lineHeight: 42 },
  numeral: { fontSize: 36, lineHeight: 42, letterSpacing: -1.2 },
});
