import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AccountSettings,
  AppSettings,
  PrivacySettings,
  StudySettings,
} from '../../components/settings/SettingsGroups';
import { Avatar, Card, Column, Icon, Row, Screen, StackHeader, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <Card onPress={() => navigation.navigate('EditProfile')}>
        <Row gap="md">
          <Avatar user={user} size={56} />
          <Column fill>
            <Text variant="section" numberOfLines={1}>
              {user.nickname}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {user.email}
            </Text>
            <Text variant="captionStrong" color="accent">
              {t('profile.editTitle')}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Row>
      </Card>
      <StudySettings />
      <AppSettings />
      <PrivacySettings />
      <AccountSettings />
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
