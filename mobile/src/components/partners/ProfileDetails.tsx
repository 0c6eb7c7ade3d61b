import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { usePresence } from '../../hooks/presence/usePresences';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { PublicProfile } from '../../services/api/generated';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { PresenceLabel } from '../presence/PresenceLabel';
import { Avatar, Column, Row, SectionHeader, Tag, Text } from '../ui';
import { ExamTag, TagList } from './ProfileTags';

/** Exams and interests that the viewer shares are highlighted. */
export function ProfileDetails({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewer = useCurrentUser();
  const presence = usePresence(profile.user.id);
  const { formatDuration } = useFormatters();
  const stage = [
    t(`profile.identities.${profile.identity}`),
    profile.grade && t(`profile.grades.${profile.grade}`),
    profile.isSameSchool && profile.user.id !== viewer.id && t('partners.match.sameSchool'),
  ];
  return (
    <>
      <Row gap="lg">
        <Avatar user={profile.user} size={64} />
        <Column fill gap="xs">
          <Text variant="heading">{profile.user.nickname}</Text>
          <Text variant="caption" color="textSecondary">
            {stage.filter(Boolean).join(' · ')}
          </Text>
          {presence && <PresenceLabel presence={presence} />}
        </Column>
      </Row>
      {profile.weekMinutes !== null && (
        <Column gap="xs" style={styles.week}>
          <Text variant="captionStrong" color="textSecondary">
            {t('partners.profile.week')}
          </Text>
          <Text variant="metric">{formatDuration(profile.weekMinutes * 60)}</Text>
        </Column>
      )}
      {profile.targetExamIds.length > 0 && (
        <Column gap="sm">
          <SectionHeader variant="label" title={t('partners.profile.exams')} />
          <TagList>
            {profile.targetExamIds.map((id) => (
              <ExamTag key={id} examId={id} isHighlighted={viewer.targetExamIds.includes(id)} />
            ))}
          </TagList>
        </Column>
      )}
      {profile.interests.length > 0 && (
        <Column gap="sm">
          <SectionHeader variant="label" title={t('partners.profile.interests')} />
          <TagList>
            {profile.interests.map((interest) => (
              <Tag
                key={interest}
                label={t(`profile.interests.${interest}`)}
                tone={viewer.interests.includes(interest) ? 'accent' : 'neutral'}
              />
            ))}
          </TagList>
        </Column>
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  week: {
    marginTop: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: palette.surfaceVariant,
  },
}));
