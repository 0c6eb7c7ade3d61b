import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { usePreferencesStore } from '../../store/preferencesStore';
import { darkTheme, lightTheme } from '../../styles/theme';
import { Icon, type IconName } from '../ui';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} tint={color} />,
};

export function ThemedProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.theme);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;
  useEffect(() => void setBackgroundColorAsync(theme.palette.background), [theme]);
  return (
    <PaperProvider theme={theme} settings={paperSettings}>
      {children}
    </PaperProvider>
  );
}
