import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { isActiveMember, useCoStudy } from '../../hooks/coStudy/useCoStudy';
import { useSocketId } from '../../hooks/realtime/useSocketId';
import type { CoStudyMemberDetail } from '../../services/api/generated';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Avatar, Row, Tag, Text } from '../ui';

const STATUS_COLORS = {
  waiting: 'textSecondary',
  focusing: 'success',
  paused: 'warning',
  left: 'textSecondary',
  disconnected: 'textSecondary',
} as const;

/** The other members' live statuses, for the running timer. */
export function CoStudyMemberStatuses({ coStudyId }: { coStudyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useCurrentUser().id;
  const isConnected = useSocketId() !== null;
  const coStudy = useCoStudy(coStudyId).data;

  if (!isConnected) {
    return (
      <View role="alert" style={styles.centered}>
        <Tag tone="warning" icon="sync-outline" label={t('common.reconnecting')} />
      </View>
    );
  }
  if (!coStudy) return null;

  const isMember = isActiveMember(coStudy, userId);
  const otherMembers = coStudy.members.filter(({ user }) => user.id !== userId);
  if (!isMember || otherMembers.length === 0) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {isMember ? t('coStudy.alone', { code: coStudy.code }) : t('coStudy.ended')}
      </Text>
    );
  }
  return (
    <Row wrap gap="sm" justify="center">
      {otherMembers.slice(0, coStudy.capacity - 1).map((member) => (
        <MemberChip key={member.user.id} member={member} />
      ))}
    </Row>
  );
}

function MemberChip({ member }: { member: CoStudyMemberDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = member.isConnected || member.status === 'left' ? member.status : 'disconnected';
  return (
    <Row accessible testID={`member-${member.user.id}`} style={styles.chip}>
      <Avatar user={member.user} size={28} />
      <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
        {member.user.nickname}
      </Text>
      <Text variant="captionStrong" color={STATUS_COLORS[status]}>
        {t(`coStudy.statuses.${status}`)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  centered: { alignSelf: 'center' },
  chip: {
    gap: 6,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  name: { maxWidth: 72 },
}));
