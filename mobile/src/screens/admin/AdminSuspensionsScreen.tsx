import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  ConfirmDialog,
  EmptyState,
  ListCard,
  ListRow,
  PagedList,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useAdminMutation } from '../../hooks/admin/useAdminMutation';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { liftSuspension, type UserSummary } from '../../services/api/generated';
import { listSuspendedUsersInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';
import { showErrorToast } from '../../store/toastStore';

export function AdminSuspensionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useInfiniteQuery({ ...listSuspendedUsersInfiniteOptions(), ...KEYSET_PAGING });
  const lifting = useAdminMutation((userId: string) =>
    liftSuspension({ path: { user_id: userId } }),
  );
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);
  const closeDialog = (): void => setSelectedUser(null);
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('admin.suspensions.title')} />}>
      <PagedList
        query={query}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item: { user, suspendedAt } }) => (
          <ListCard>
            <ListRow
              leading={<Avatar user={user} />}
              title={user.nickname}
              subtitle={t('admin.suspensions.since', {
                date: formatDate(suspendedAt, 'dayMonthYear'),
              })}
              trailing={
                <Button
                  variant="secondary"
                  size="small"
                  label={t('admin.suspensions.lift')}
                  aria-label={t('admin.suspensions.liftFor', { nickname: user.nickname })}
                  onPress={() => setSelectedUser(user)}
                />
              }
            />
          </ListCard>
        )}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('admin.suspensions.empty')}
            message={t('admin.suspensions.emptyMessage')}
          />
        }
      />
      {selectedUser && (
        <ConfirmDialog
          isVisible
          isLoading={lifting.isPending}
          title={t('admin.suspensions.liftTitle')}
          message={t('admin.suspensions.liftMessage', { nickname: selectedUser.nickname })}
          confirmLabel={t('admin.suspensions.lift')}
          onCancel={closeDialog}
          onConfirm={() =>
            lifting.mutate(selectedUser.id, { onError: showErrorToast, onSettled: closeDialog })
          }
        />
      )}
    </Screen>
  );
}
