import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Lobby } from '../../components/coStudy/Lobby';
import { EmptyState, QueryView, Screen, StackHeader } from '../../components/ui';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { isActiveMember, useCoStudy, useCoStudyMembership } from '../../hooks/coStudy/useCoStudy';

export function CoStudyLobbyScreen({
  route,
}: StaticScreenProps<{ coStudyId: string; todoId?: string | null }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const { coStudyId, todoId } = route.params;
  const query = useCoStudy(coStudyId);
  useCoStudyMembership(coStudyId);

  if (query.data && isActiveMember(query.data, userId)) {
    return <Lobby key={coStudyId} coStudy={query.data} todoId={todoId} />;
  }
  return (
    <Screen header={<StackHeader title={t('coStudy.title')} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="exit-outline"
            title={t('coStudy.lobby.ended.title')}
            message={t('coStudy.lobby.ended.message')}
            action={{ label: t('common.actions.done'), onPress: () => navigation.goBack() }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
