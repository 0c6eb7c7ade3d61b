import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/network/useIsOnline';
import { useRejectedRows } from '../../hooks/sync/useRejectedRows';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useUnsyncedChangeCount } from '../../hooks/sync/useUnsyncedChangeCount';
import { useLocalData } from '../../services/sync/LocalDataContext';
import { Icon, ListRow } from '../ui';
import { RejectedRowsSheet } from './RejectedRowsSheet';

/** A row for Settings. A press syncs at once, or lists the rejected rows if there are any. */
export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useLocalData();
  const isOnline = useIsOnline();
  const isSyncing = useSyncStatus('isSyncing');
  const failure = useSyncStatus('failure');
  const unsyncedCount = useUnsyncedChangeCount();
  const rejectedRows = useRejectedRows();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function describeStatus(): string {
    if (isSyncing) return t('sync.status.syncing');
    if (failure === 'storage') return t('sync.status.storage');
    if (unsyncedCount > 0) return t('sync.status.waiting', { count: unsyncedCount });
    if (!isOnline) return t('common.offline.willSync');
    if (failure === 'server') return t('sync.status.server');
    return t('sync.status.synced');
  }

  const rowProps = { icon: 'cloud-outline', title: t('sync.title') } as const;

  if (rejectedRows.length > 0) {
    return (
      <>
        <ListRow
          {...rowProps}
          subtitle={t('sync.status.rejected', { count: rejectedRows.length })}
          onPress={() => setIsSheetVisible(true)}
        />
        <RejectedRowsSheet
          rows={rejectedRows}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      </>
    );
  }
  if (!isOnline) return <ListRow {...rowProps} subtitle={describeStatus()} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={describeStatus()}
      trailing={<Icon name="refresh" size={18} color="textSecondary" />}
      onPress={() => void syncEngine.sync()}
    />
  );
}
