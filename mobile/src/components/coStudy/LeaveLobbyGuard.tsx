import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui';

/** Asks before Back leaves the lobby, while `isEnabled` is true. */
export function LeaveLobbyGuard({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isDestructive
      isVisible={blockedAction !== null}
      title={t('coStudy.lobby.leave.title')}
      message={t('coStudy.lobby.leave.message')}
      confirmLabel={t('coStudy.lobby.leave.confirm')}
      cancelLabel={t('coStudy.lobby.leave.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
