import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { RankingEntry } from '../../services/api/generated';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Avatar, Text, Touchable } from '../ui';

export interface RankingEntryProps {
  entry: RankingEntry;
  formatValue: (value: number) => string;
  onOpenUser: (userId: string) => void;
}

export function RankingRow({ entry, formatValue, onOpenUser }: RankingEntryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = useCurrentUser().id === entry.user.id;
  const name = isOwn ? t('leaderboards.you') : entry.user.nickname;
  const value = formatValue(entry.value);
  return (
    <Touchable
      aria-label={t('leaderboards.entry', { rank: entry.rank, name, value })}
      style={[styles.row, isOwn && styles.ownRow]}
      onPress={() => onOpenUser(entry.user.id)}
    >
      <Text variant="bodyStrong" color={isOwn ? 'accent' : 'textSecondary'} style={styles.rank}>
        {entry.rank}
      </Text>
      <Avatar user={entry.user} size={36} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="bodyStrong" color={isOwn ? 'accent' : 'text'} style={styles.value}>
        {value}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  ownRow: { backgroundColor: palette.accentContainer },
  rank: { minWidth: 24, textAlign: 'center', fontVariant: ['tabular-nums'] },
  name: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
}));
