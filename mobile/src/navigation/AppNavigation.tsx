import { createStaticNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import type { AppTheme } from '../styles/theme';
import type { LinkSource } from './linkSource';
import { RootStack, useHasProfile } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation({ linkSource }: { linkSource: LinkSource }): ReactElement {
  const theme = useTheme<AppTheme>();
  const hasProfile = useHasProfile();
  const linking = useMemo(
    () => ({
      ...linkSource,
      enabled: true,
      prefixes: ['deskmate://', Linking.createURL('/')],
      // A linked screen opens above the tabs, so that Back always has a destination.
      config: { initialRouteName: 'Tabs' as const },
    }),
    [linkSource],
  );
  return (
    <Navigation
      // A new navigator after Profile Setup opens the link that has waited for it.
      key={String(hasProfile)}
      theme={theme.navigation}
      linking={linking}
      documentTitle={{ enabled: false }}
    />
  );
}
