import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/ui';

/** Returns the button of an empty state, which leads to the Focus tab. */
export function useStartFocusAction(): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('statistics.startFocus'),
    icon: 'play',
    onPress: () => navigation.navigate('Tabs', { screen: 'Focus' }, { pop: true }),
  };
}
