import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { ExamGroupMemberResponse } from '../../services/api/generated';
import { Avatar, ListCard, ListRow, Tag } from '../ui';

interface ExamGroupMemberRowProps {
  member: ExamGroupMemberResponse;
  onOpen: (userId: string) => void;
}

export function ExamGroupMemberRow({ member, onOpen }: ExamGroupMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isCurrentUser = useCurrentUser().id === member.user.id;
  return (
    <ListCard>
      <ListRow
        title={member.user.nickname}
        subtitle={t('exams.group.joinedOn', { date: formatDate(member.joinedAt, 'dayMonth') })}
        leading={<Avatar user={member.user} size={40} />}
        trailing={
          isCurrentUser ? (
            <Tag tone="accent" label={t('exams.group.you')} style={{ alignSelf: 'center' }} />
          ) : undefined
        }
        onPress={isCurrentUser ? undefined : () => onOpen(member.user.id)}
      />
    </ListCard>
  );
}
