import type { ReactElement } from 'react';

import { parseLocalDate, type LocalDate } from '../../domain/dates/localDate';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Column, Text } from '../ui';

export function ExamDateTile({ date }: { date: LocalDate }): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <Column align="center" style={styles.tile}>
      <Text variant="label" color="textSecondary" style={styles.month}>
        {formatDate(date, 'month')}
      </Text>
      <Text variant="section">{parseLocalDate(date).getDate()}</Text>
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  tile: {
    minWidth: 46,
    padding: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: palette.surfaceVariant,
  },
  month: { fontSize: 11 },
}));
