import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCommonStart } from '../../hooks/coStudy/useCommonStart';
import { useCoStudyRequest } from '../../hooks/coStudy/useCoStudyRequest';
import { useSocketId } from '../../hooks/realtime/useSocketId';
import type { CoStudyDetail } from '../../services/api/generated';
import { showErrorToast } from '../../store/toastStore';
import { Banner, Button, Screen, StackHeader } from '../ui';
import { JoinCodeCard } from './JoinCodeCard';
import { LeaveLobbyGuard } from './LeaveLobbyGuard';
import { LobbyMembers } from './LobbyMembers';
import { PresetCard } from './PresetCard';

interface LobbyProps {
  coStudy: CoStudyDetail;
  todoId?: string | null;
}

export function Lobby({ coStudy, todoId }: LobbyProps): ReactElement {
  const { t } = useTranslation();
  const isHost = useCurrentUser().id === coStudy.hostId;
  const isConnected = useSocketId() !== null;
  const hostName = coStudy.members.find(({ user }) => user.id === coStudy.hostId)?.user.nickname;
  const start = useCoStudyRequest('costudy:start', { onError: showErrorToast });
  useCommonStart({ coStudy, todoId });

  const footer = isHost ? (
    <Button
      icon="play"
      label={t('coStudy.lobby.start')}
      disabled={!isConnected}
      isLoading={start.isPending}
      onPress={() => start.mutate({ coStudyId: coStudy.id })}
    />
  ) : (
    <Banner
      tone="neutral"
      icon="hourglass-outline"
      message={t('coStudy.lobby.waitingForHost', { name: hostName })}
    />
  );
  return (
    <Screen header={<StackHeader title={t('coStudy.title')} />} footer={footer}>
      {!isConnected && <Banner icon="sync-outline" message={t('common.reconnecting')} />}
      <JoinCodeCard code={coStudy.code} />
      <PresetCard coStudy={coStudy} isEditable={isHost} />
      <LobbyMembers coStudy={coStudy} />
      <LeaveLobbyGuard isEnabled={coStudy.startedAt === null} />
    </Screen>
  );
}
