import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { RankingEntry } from '../../services/api/generated';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Avatar, Card, Icon, Text, Touchable } from '../ui';
import type { RankingEntryProps } from './RankingRow';

export const PODIUM_SIZE = 3;

const STEP_HEIGHT = 18;

interface RankingPodiumProps extends Omit<RankingEntryProps, 'entry'> {
  /** The first `PODIUM_SIZE` entries, best first. */
  entries: RankingEntry[];
}

export function RankingPodium({ entries, ...entryProps }: RankingPodiumProps): ReactElement {
  const styles = useStyles();
  const [first, second, third] = entries;
  return (
    <Card style={styles.podium}>
      {[second, first, third].map(
        (entry) => entry && <PodiumColumn key={entry.user.id} entry={entry} {...entryProps} />,
      )}
    </Card>
  );
}

function PodiumColumn({ entry, formatValue, onOpenUser }: RankingEntryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = useCurrentUser().id === entry.user.id;
  const isFirst = entry.rank === 1;
  const name = isOwn ? t('leaderboards.you') : entry.user.nickname;
  const value = formatValue(entry.value);
  const height = 40 + (PODIUM_SIZE - entry.rank) * STEP_HEIGHT;
  return (
    <Touchable
      aria-label={t('leaderboards.entry', { rank: entry.rank, name, value })}
      style={styles.column}
      onPress={() => onOpenUser(entry.user.id)}
    >
      {isFirst && <Icon name="trophy" color="warning" />}
      <Avatar user={entry.user} size={isFirst ? 60 : 48} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" style={styles.value}>
        {value}
      </Text>
      <View style={[styles.step, isFirst && styles.firstStep, { height }]}>
        <Text variant="heading" color={isFirst ? 'textInverse' : 'accent'}>
          {entry.rank}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingBottom: 0 },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: spacing.xs },
  name: { maxWidth: '100%' },
  value: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
    backgroundColor: palette.accentContainer,
  },
  firstStep: { backgroundColor: palette.accent },
}));
