import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { listActiveMembers } from '../../hooks/coStudy/useCoStudy';
import type { CoStudyDetail } from '../../services/api/generated';
import { UserProfileSheet } from '../partners/UserProfileSheet';
import { UserRow } from '../partners/UserRow';
import { Button, Card, Column, SectionHeader, Tag } from '../ui';
import { InviteSheet } from './InviteSheet';

export function LobbyMembers({ coStudy }: { coStudy: CoStudyDetail }): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const [isInviting, setIsInviting] = useState(false);
  const [openUserId, setOpenUserId] = useState<string | null>(null);
  const members = listActiveMembers(coStudy);
  const { capacity, hostId } = coStudy;
  return (
    <>
      <SectionHeader
        variant="label"
        title={t('coStudy.lobby.members', { memberCount: members.length, capacity })}
      />
      <Card>
        <Column gap="md">
          {members.map(({ user, isConnected }) => (
            <UserRow
              key={user.id}
              user={user}
              detail={user.id === userId ? t('coStudy.you') : undefined}
              trailing={
                isConnected ? (
                  user.id === hostId && <Tag tone="accent" label={t('coStudy.lobby.host')} />
                ) : (
                  <Tag tone="warning" label={t('common.reconnecting')} />
                )
              }
              onPress={() => setOpenUserId(user.id)}
            />
          ))}
          {members.length < capacity && (
            <Button
              variant="tonal"
              icon="person-add-outline"
              label={t('coStudy.lobby.invite')}
              onPress={() => setIsInviting(true)}
            />
          )}
        </Column>
      </Card>
      {isInviting && <InviteSheet coStudy={coStudy} onClose={() => setIsInviting(false)} />}
      <UserProfileSheet userId={openUserId} onDismiss={() => setOpenUserId(null)} />
    </>
  );
}
