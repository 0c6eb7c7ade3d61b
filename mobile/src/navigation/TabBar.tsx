import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActiveTimerBar } from '../components/timer/ActiveTimerBar';
import { Icon, Text, Touchable } from '../components/ui';
import { createStyles } from '../styles/createStyles';

const tabIcons = {
  Home: 'grid',
  Todos: 'checkbox',
  Focus: 'timer',
  Rooms: 'videocam',
  Notes: 'book',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={styles.container}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <ActiveTimerBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof tabIcons;
          const isActive = index === state.index;
          const color = isActive ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              aria-label={t(`common.tabs.${name}`)}
              style={styles.tab}
              onPress={() => navigation.navigate(route.name)}
            >
              <Icon
                name={isActive ? tabIcons[name] : `${tabIcons[name]}-outline`}
                size={23}
                color={color}
              />
              <Text
                variant="small"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  container: { backgroundColor: palette.background },
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.outline },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: 7 },
  label: { fontSize: 11 },
}));
