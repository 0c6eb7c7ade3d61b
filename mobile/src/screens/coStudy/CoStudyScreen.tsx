import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CoStudyInvitations } from '../../components/coStudy/CoStudyInvitations';
import { JoinCodeForm } from '../../components/coStudy/JoinCodeForm';
import { LandscapeHeader } from '../../components/partners/LandscapeHeader';
import { Banner, Button, Card, Column, Screen, StackHeader, Text } from '../../components/ui';
import { DEFAULT_PRESET, type TimerPreset } from '../../domain/focus/presets';
import { useCoStudyRequest } from '../../hooks/coStudy/useCoStudyRequest';
import { useSocketId } from '../../hooks/realtime/useSocketId';
import type { CoStudyDetail } from '../../services/api/generated';
import { showErrorToast } from '../../store/toastStore';
import { spacing } from '../../styles/tokens';

type CoStudyParams = {
  /** The preset that a new co-study starts with. */
  preset?: TimerPreset;
  /** The to-do that the learner's own session counts toward. */
  todoId?: string | null;
  /** The code in a shared link. */
  code?: string;
};

export function CoStudyScreen({
  route,
}: StaticScreenProps<CoStudyParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useSocketId() !== null;
  const { preset = DEFAULT_PRESET, todoId, code } = route.params ?? {};

  function openLobby({ id }: CoStudyDetail): void {
    navigation.dispatch(StackActions.replace('CoStudyLobby', { coStudyId: id, todoId }));
  }

  const create = useCoStudyRequest('costudy:create', {
    onSuccess: openLobby,
    onError: showErrorToast,
  });
  return (
    <Screen header={<StackHeader title={t('coStudy.title')} />}>
      {!isConnected && <Banner icon="sync-outline" message={t('common.reconnecting')} />}
      <JoinCodeForm key={code} initialCode={code} onJoined={openLobby} />
      <CoStudyInvitations />
      <Card hasPadding={false} style={styles.hostCard}>
        <LandscapeHeader palette="lake" title={t('coStudy.host.title')} />
        <Column gap="lg" style={styles.hostContent}>
          <Text color="textSecondary">{t('coStudy.host.message')}</Text>
          <Button
            icon="people-outline"
            label={t('coStudy.host.action')}
            disabled={!isConnected}
            isLoading={create.isPending}
            onPress={() => create.mutate(preset)}
          />
        </Column>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hostCard: { flexGrow: 1 },
  hostContent: { padding: spacing.lg },
});
