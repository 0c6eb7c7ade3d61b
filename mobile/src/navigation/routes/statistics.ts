import { ShareCardScreen } from '../../screens/shareCard/ShareCardScreen';
import { FocusTreeHistoryScreen } from '../../screens/statistics/FocusTreeHistoryScreen';
import { SessionHistoryScreen } from '../../screens/statistics/SessionHistoryScreen';
import { StatisticsScreen } from '../../screens/statistics/StatisticsScreen';

export const statisticsRoutes = {
  Statistics: { screen: StatisticsScreen, linking: 'statistics' },
  SessionHistory: { screen: SessionHistoryScreen, linking: 'history' },
  FocusTreeHistory: { screen: FocusTreeHistoryScreen, linking: 'grove' },
  ShareCard: { screen: ShareCardScreen },
};
