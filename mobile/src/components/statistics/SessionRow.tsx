import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCreditedSeconds } from '../../domain/sessions/focusSession';
import type { HistorySession } from '../../domain/statistics/sessionHistory';
import { getTreeAppearance } from '../../domain/statistics/treeAppearance';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { FocusTree } from '../illustrations/FocusTree';
import { Column, Row, Tag, Text } from '../ui';

export function SessionRow({ session }: { session: HistorySession }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatDuration } = useFormatters();
  const { title, startedAt, endedAt, timingMode, state, pomodorosCompleted, pomodorosVoid, note } =
    session;
  const tree = getTreeAppearance(session);
  const mode =
    timingMode === 'pomodoro' && pomodorosCompleted > 0
      ? t('statistics.pomodoros', { count: pomodorosCompleted })
      : t(`timer.timingModes.${timingMode}`);
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <View style={[styles.tree, tree.isAbandoned && styles.abandonedTree]}>
        <FocusTree size={40} {...tree} />
      </View>
      <Column fill gap="xs">
        <Row gap="sm" align="flex-start">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title ?? t('statistics.noTodo')}
          </Text>
          <Text variant="bodyStrong">{formatDuration(getCreditedSeconds(session))}</Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {formatDate(startedAt, 'time')} – {formatDate(endedAt, 'time')} · {mode}
        </Text>
        {(state === 'abandoned' || pomodorosVoid > 0) && (
          <Row gap="xs" wrap>
            {state === 'abandoned' && <Tag tone="error" label={t('sessionHistory.abandoned')} />}
            {pomodorosVoid > 0 && (
              <Tag tone="warning" label={t('sessionHistory.void', { count: pomodorosVoid })} />
            )}
          </Row>
        )}
        {note ? (
          <Text variant="caption" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  row: { paddingVertical: spacing.md },
  tree: {
    padding: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: palette.successContainer,
  },
  abandonedTree: { backgroundColor: palette.surfaceVariant },
  title: { flex: 1 },
}));
