import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EndReason } from '../../hooks/rooms/useRoomMembership';
import { EmptyState, Screen } from '../ui';

export function RoomEndedView({ reason }: { reason: EndReason }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={reason === 'otherDevice' ? 'phone-portrait-outline' : 'exit-outline'}
        title={t(`rooms.ended.${reason}`)}
        message={t('rooms.ended.message')}
        action={{ label: t('rooms.ended.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
