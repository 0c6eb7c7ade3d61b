import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Row } from '../ui';

interface PomodoroProgressProps {
  target: number;
  /** Completed Pomodoros, plus the fraction of the current one. */
  completed: number;
}

export function PomodoroProgress({ target, completed }: PomodoroProgressProps): ReactElement {
  return (
    <Row justify="center" style={styles.row}>
      {Array.from({ length: target }, (_, index) => (
        <View key={index} style={styles.segment}>
          <ProgressBar progress={Math.max(0, completed - index)} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', gap: 6 },
  segment: { flex: 1, maxWidth: 38 },
});
