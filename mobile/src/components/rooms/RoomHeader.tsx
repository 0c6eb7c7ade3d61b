import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomState } from '../../services/api/generated';
import { Button, Column, ConfirmDialog, Row, Text } from '../ui';

interface RoomHeaderProps {
  room: RoomState;
  isHost: boolean;
}

/** The title and Leave. A host confirms leaving, also by Android Back, since hosting passes on. */
export function RoomHeader({ room, isHost }: RoomHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const nextHost = room.members.find(({ user }) => user.id !== room.hostId)?.user;
  usePreventRemove(isHost && nextHost !== undefined, ({ data }) => setBlockedAction(data.action));

  return (
    <Row gap="md">
      <Column fill>
        <Text role="heading" variant="section" numberOfLines={1}>
          {room.title}
        </Text>
        <Row gap="xs">
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={{ flexShrink: 1 }}>
            {room.topic}
          </Text>
          <Text variant="caption" color="textSecondary" style={{ flexShrink: 0 }}>
            {t('rooms.headcount', { memberCount: room.members.length, capacity: room.capacity })}
          </Text>
        </Row>
      </Column>
      <Button
        variant="danger"
        size="small"
        label={t('rooms.leave.action')}
        onPress={() => navigation.goBack()}
      />
      <ConfirmDialog
        isVisible={blockedAction !== null && nextHost !== undefined}
        title={t('rooms.leave.title')}
        message={t('rooms.leave.message', { name: nextHost?.nickname })}
        confirmLabel={t('rooms.leave.confirm')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </Row>
  );
}
