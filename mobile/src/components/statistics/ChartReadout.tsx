import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Row, Text } from '../ui';

interface ChartReadoutProps {
  text: string;
  /** Where the value is drawn, from 0 at the chart's left edge to 1 at its right edge. */
  position: number;
}

/** The selected value of a chart, in a pill above it that never leaves the chart's width. */
export function ChartReadout({ text, position }: ChartReadoutProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <View style={{ flexGrow: position }} />
      <View style={styles.pill}>
        <Text testID="chart-readout" variant="small" color="textInverse" aria-live="polite">
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </Row>
  );
}

/** Approximates the `position` of a bar or point, in a plot that starts after the axis labels. */
export function getReadoutPosition(index: number, count: number): number {
  return 0.12 + (0.88 * (index + 0.5)) / count;
}

const useStyles = createStyles((palette) => ({
  row: { paddingHorizontal: spacing.md },
  pill: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: palette.text,
  },
}));
