import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInCard } from '../../components/checkIns/CheckInCard';
import { CoStudyInvitations } from '../../components/coStudy/CoStudyInvitations';
import { PinnedExamBanner } from '../../components/exams/PinnedExamBanner';
import { FirstSessionCard } from '../../components/home/FirstSessionCard';
import { FocusTodayCard } from '../../components/home/FocusTodayCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeShortcuts } from '../../components/home/HomeShortcuts';
import { StudyingNowSummary } from '../../components/partners/StudyingNowSummary';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { TodayTodos } from '../../components/todos/TodayTodos';
import { Row, Screen, SectionHeader } from '../../components/ui';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (
    <Screen
      header={<HomeHeader />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <SyncBanner />
      <CoStudyInvitations />
      <FirstSessionCard />
      <PinnedExamBanner />
      <Row gap="md" align="stretch">
        <FocusTodayCard />
        <CheckInCard />
      </Row>
      <HomeShortcuts />
      <SectionHeader
        title={t('home.today')}
        action={{
          label: t('common.actions.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Todos' }),
        }}
      />
      <TodayTodos />
      <StudyingNowSummary />
    </Screen>
  );
}
