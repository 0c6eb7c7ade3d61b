import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { Match } from '../../services/api/generated';
import { Card, Column, Tag } from '../ui';
import { FollowButton } from './FollowButton';
import { PartnerRow } from './PartnerRow';
import { ExamTag, TagList } from './ProfileTags';

interface MatchCardProps {
  match: Match;
  onPress: () => void;
}

/** The tags are the score and each reason for it. */
export function MatchCard({ match, onPress }: MatchCardProps): ReactElement {
  const { t } = useTranslation();
  const viewer = useCurrentUser();
  const sharedExamIds = match.targetExamIds.filter((id) => viewer.targetExamIds.includes(id));
  const sharedInterests = match.interests.filter((interest) => viewer.interests.includes(interest));
  return (
    <Card testID={`match-${match.user.id}`}>
      <Column gap="md">
        <PartnerRow
          profile={match}
          trailing={<FollowButton profile={match} size="small" />}
          onPress={onPress}
        />
        {/* Widens the touch area only: screen readers open the profile from the row above. */}
        <Pressable accessible={false} tabIndex={-1} onPress={onPress}>
          <TagList>
            <Tag tone="accent" label={t('partners.match.score', { score: match.score })} />
            {sharedExamIds.map((examId) => (
              <ExamTag key={examId} examId={examId} />
            ))}
            {match.grade && match.grade === viewer.grade && (
              <Tag label={t(`profile.grades.${match.grade}`)} />
            )}
            {match.isSameSchool && <Tag label={t('partners.match.sameSchool')} />}
            {sharedInterests.map((interest) => (
              <Tag key={interest} label={t(`profile.interests.${interest}`)} />
            ))}
          </TagList>
        </Pressable>
      </Column>
    </Card>
  );
}
