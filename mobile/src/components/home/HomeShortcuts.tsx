import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../styles/createStyles';
import { radius } from '../../styles/tokens';
import { Icon, Row, Text, Touchable } from '../ui';

const SHORTCUTS = [
  { route: 'Statistics', icon: 'stats-chart-outline' },
  { route: 'Exams', icon: 'calendar-outline' },
  { route: 'Partners', icon: 'people-outline' },
  { route: 'FocusTreeHistory', icon: 'leaf-outline' },
] as const;

export function HomeShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Row align="flex-start">
      {SHORTCUTS.map(({ route, icon }) => (
        <Touchable key={route} style={styles.shortcut} onPress={() => navigation.navigate(route)}>
          <View style={styles.disc}>
            <Icon name={icon} size={23} />
          </View>
          <Text variant="small" align="center">
            {t(`home.shortcuts.${route}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  shortcut: { flex: 1, alignItems: 'center', gap: 6, paddingTop: 2 },
  disc: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
}));
