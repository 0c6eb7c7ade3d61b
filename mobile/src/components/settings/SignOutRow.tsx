import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/auth/useSignOut';
import { useUnsyncedChangeCount } from '../../hooks/sync/useUnsyncedChangeCount';
import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { showToast } from '../../store/toastStore';
import { ConfirmDialog, ListRow } from '../ui';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = useUnsyncedChangeCount();
  const activeTimer = useActiveTimer();
  const signOut = useSignOut();

  function confirmSignOut(): void {
    if (activeTimer) showToast(t('settings.signOut.timerRunning'));
    else setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        isDestructive
        title={t('settings.signOut.action')}
        icon="log-out-outline"
        onPress={confirmSignOut}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('settings.signOut.title')}
        message={
          count > 0 ? t('settings.signOut.unsynced', { count }) : t('settings.signOut.message')
        }
        confirmLabel={t('settings.signOut.action')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
