import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { TreeSummary } from '../../domain/statistics/treeSummary';
import { spacing } from '../../styles/tokens';
import { Island } from '../illustrations/Island';
import { Landscape } from '../illustrations/Landscape';

export function TreeScene({ summary }: { summary: TreeSummary }): ReactElement {
  const { t } = useTranslation();
  const isDark = useTheme().dark;
  const { trees, grownCount, abandonedCount } = summary;
  return (
    <View
      accessible
      role="img"
      aria-label={t('focusTreeHistory.scene', { grownCount, abandonedCount })}
      style={styles.scene}
    >
      <Landscape palette={isDark ? 'night' : 'lake'} />
      <Island trees={trees} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
  },
});
