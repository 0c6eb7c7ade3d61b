import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCoStudy } from '../../hooks/coStudy/useCoStudy';
import { AvatarStack, Card, Column, Row, Text } from '../ui';

/** Who else took part, for the Summary. Renders nothing if nobody did. */
export function CoStudyParticipants({ coStudyId }: { coStudyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const users = useCoStudy(coStudyId)
    .data?.members.filter(({ user, hasFocused }) => hasFocused && user.id !== userId)
    .map(({ user }) => user);
  if (!users?.length) return null;
  return (
    <Card testID="co-study-participants">
      <Row gap="md">
        <AvatarStack users={users} size={36} maxCount={3} />
        <Column fill>
          <Text variant="caption" color="textSecondary">
            {t('coStudy.participants.title')}
          </Text>
          <Text variant="bodyStrong">
            {users.map(({ nickname }) => nickname).join(t('coStudy.participants.separator'))}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
