import { createStaticNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import { useServices } from '../services/ServicesContext';
import type { AppTheme } from '../styles/theme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const { notifier } = useServices();
  const theme = useTheme<AppTheme>();
  const linking = useMemo(
    () => ({
      enabled: true,
      prefixes: ['deskmate://', Linking.createURL('/')],
      // A linked screen opens above the tabs, so that Back always has a destination.
      config: { initialRouteName: 'Tabs' as const },
      // The navigator drops a link that `subscribe` reports before the first screen has mounted.
      getInitialURL: () => notifier.takeLaunchUrl() ?? Linking.getInitialURL(),
      subscribe: (openUrl: (url: string) => void) => {
        const linkSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
        const unsubscribeFromTaps = notifier.subscribeToTaps(openUrl);
        return () => {
          linkSubscription.remove();
          unsubscribeFromTaps();
        };
      },
    }),
    [notifier],
  );
  return (
    <Navigation theme={theme.navigation} linking={linking} documentTitle={{ enabled: false }} />
  );
}
