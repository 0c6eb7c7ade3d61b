import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { ExamGroupMemberResponse } from '../../services/api/generated';
import { UserRow } from '../partners/UserRow';
import { Tag } from '../ui';

interface ExamGroupMemberRowProps {
  member: ExamGroupMemberResponse;
  onOpen: (userId: string) => void;
}

export function ExamGroupMemberRow({ member, onOpen }: ExamGroupMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isCurrentUser = useCurrentUser().id === member.user.id;
  return (
    <UserRow
      user={member.user}
      detail={t('exams.group.joinedOn', { date: formatDate(member.joinedAt, 'dayMonth') })}
      trailing={isCurrentUser && <Tag tone="accent" label={t('exams.group.you')} />}
      onPress={isCurrentUser ? undefined : () => onOpen(member.user.id)}
    />
  );
}
