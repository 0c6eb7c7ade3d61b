import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInWindowSheet } from '../../components/checkIns/CheckInWindowSheet';
import { KIND_ICONS } from '../../components/checkIns/kindIcons';
import {
  ListCard,
  ListRow,
  OfflineBanner,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  StackHeader,
  SwitchRow,
  Text,
} from '../../components/ui';
import { CHECK_IN_KINDS, getWindow, type CheckInKind } from '../../domain/checkIns/windows';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCheckInStatus } from '../../hooks/checkIns/useCheckInStatus';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { showErrorToast } from '../../store/toastStore';
import { radius } from '../../styles/tokens';

export function CheckInSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusQuery = useCheckInStatus();
  const { hideFromRankings } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const [editedKind, setEditedKind] = useState<CheckInKind | null>(null);
  return (
    <Screen header={<StackHeader title={t('checkIns.settings.title')} />}>
      <OfflineBanner message={t('checkIns.settings.offline')} />
      <SectionHeader variant="label" title={t('checkIns.settings.windowsTitle')} />
      <QueryView
        query={statusQuery}
        skeleton={<Skeleton height={130} borderRadius={radius.card} />}
      >
        {({ windows }) => (
          <>
            <ListCard>
              {CHECK_IN_KINDS.map((kind) => (
                <ListRow
                  key={kind}
                  icon={`${KIND_ICONS[kind]}-outline`}
                  title={t(`checkIns.settings.windows.${kind}`)}
                  subtitle={t('checkIns.settings.range', { ...getWindow(windows, kind) })}
                  onPress={() => setEditedKind(kind)}
                />
              ))}
            </ListCard>
            {editedKind && (
              <CheckInWindowSheet
                kind={editedKind}
                windows={windows}
                onClose={() => setEditedKind(null)}
              />
            )}
          </>
        )}
      </QueryView>
      <Text variant="caption" color="textSecondary">
        {t('checkIns.settings.windowsHint')}
      </Text>
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title={t('reminders.title')}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
        <SwitchRow
          icon="eye-off-outline"
          title={t('checkIns.settings.hide')}
          subtitle={t('checkIns.settings.hideHint')}
          value={hideFromRankings}
          disabled={updateProfile.isPending}
          onChange={(value) =>
            updateProfile.mutate({ hideFromRankings: value }, { onError: showErrorToast })
          }
        />
      </ListCard>
    </Screen>
  );
}
