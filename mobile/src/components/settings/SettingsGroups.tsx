import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useProfileSetting } from '../../hooks/profile/useProfileSetting';
import { usePreferencesStore } from '../../store/preferencesStore';
import { SyncStatusRow } from '../sync/SyncStatusRow';
import { ListCard, ListRow, SectionHeader, SwitchRow } from '../ui';
import { ChoiceRow } from './ChoiceRow';
import { DailyGoalRow } from './DailyGoalRow';
import { PasswordRow } from './PasswordRow';
import { SignOutRow } from './SignOutRow';
import { StudyModesRow } from './StudyModesRow';

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <SectionHeader variant="label" title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}

export function StudySettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Group title={t('settings.groups.study')}>
      <DailyGoalRow />
      <ListRow
        title={t('settings.checkIns')}
        icon="sunny-outline"
        onPress={() => navigation.navigate('CheckInSettings')}
      />
      <ListRow
        title={t('settings.reminders')}
        icon="notifications-outline"
        onPress={() => navigation.navigate('ReminderSettings')}
      />
      <StudyModesRow />
    </Group>
  );
}

export function AppSettings(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  return (
    <Group title={t('settings.groups.app')}>
      <ChoiceRow
        title={t('settings.language')}
        icon="language-outline"
        values={['system', 'en', 'zh'] as const}
        value={preferences.language}
        getLabel={(language) => t(`settings.languages.${language}`)}
        onChange={(language) => usePreferencesStore.setState({ language })}
      />
      <ChoiceRow
        title={t('settings.theme')}
        icon="contrast-outline"
        values={['system', 'light', 'dark'] as const}
        value={preferences.theme}
        getLabel={(theme) => t(`settings.themes.${theme}`)}
        onChange={(theme) => usePreferencesStore.setState({ theme })}
      />
    </Group>
  );
}

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [hideFromRankings, setHideFromRankings] = useProfileSetting('hideFromRankings');
  const [hidePresence, setHidePresence] = useProfileSetting('hidePresence');
  return (
    <Group title={t('settings.groups.privacy')}>
      <SwitchRow
        title={t('settings.hideFromRankings')}
        subtitle={t('settings.hideFromRankingsHint')}
        icon="trophy-outline"
        value={hideFromRankings}
        onChange={setHideFromRankings}
      />
      <SwitchRow
        title={t('settings.hidePresence')}
        subtitle={t('settings.hidePresenceHint')}
        icon="eye-off-outline"
        value={hidePresence}
        onChange={setHidePresence}
      />
      <ListRow
        title={t('settings.blockedUsers')}
        icon="ban-outline"
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </Group>
  );
}

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  return (
    <Group title={t('settings.groups.account')}>
      {isAdmin && (
        <ListRow
          title={t('settings.admin')}
          icon="shield-checkmark-outline"
          onPress={() => navigation.navigate('Admin')}
        />
      )}
      <SyncStatusRow />
      <PasswordRow />
      <ListRow
        title={t('settings.accountData')}
        icon="archive-outline"
        onPress={() => navigation.navigate('AccountData')}
      />
      <SignOutRow />
    </Group>
  );
}
