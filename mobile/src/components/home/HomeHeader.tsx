import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useClockValue, useToday } from '../../hooks/ui/useToday';
import { Avatar, Column, Row, Text, Touchable } from '../ui';

function getPartOfDay(wallTime: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(wallTime).getHours();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const today = useToday();
  const partOfDay = useClockValue(getPartOfDay);
  const { formatDate } = useFormatters();
  return (
    <Row gap="md">
      <Column fill>
        <Text variant="caption" color="textSecondary">
          {formatDate(today, 'fullDate')}
        </Text>
        <Text role="heading" variant="title" numberOfLines={2} style={styles.greeting}>
          {t(`home.greetings.${partOfDay}`, { name: user.nickname })}
        </Text>
      </Column>
      <Touchable aria-label={t('settings.title')} onPress={() => navigation.navigate('Settings')}>
        <Avatar user={user} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({ greeting: { fontSize: 25, lineHeight: 31 } });
