import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UserRow } from '../../components/partners/UserRow';
import { Button, Card, EmptyState, PagedList, Screen, StackHeader } from '../../components/ui';
import { useBlock } from '../../hooks/partners/useBlock';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { BlockedUser } from '../../services/api/generated';
import { listBlockedUsersInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const blocks = useInfiniteQuery({ ...listBlockedUsersInfiniteOptions(), ...KEYSET_PAGING });
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('partners.blockedUsers.title')} />}>
      <PagedList
        query={blocks}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('partners.blockedUsers.emptyTitle')}
            message={t('partners.blockedUsers.emptyMessage')}
          />
        }
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => <BlockedUserCard {...item} />}
      />
    </Screen>
  );
}

function BlockedUserCard({ user, createdAt }: BlockedUser): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const block = useBlock();
  return (
    <Card>
      <UserRow
        user={user}
        detail={formatDate(createdAt, 'dayMonthYear')}
        trailing={
          <Button
            variant="secondary"
            size="small"
            label={t('partners.blockedUsers.unblock')}
            aria-label={t('partners.blockedUsers.unblockUser', { name: user.nickname })}
            disabled={block.isPending}
            onPress={() => block.mutate({ user, isBlocked: false })}
          />
        }
      />
    </Card>
  );
}
