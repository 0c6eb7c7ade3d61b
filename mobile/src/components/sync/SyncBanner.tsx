import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/network/useIsOnline';
import { useRejectedRows } from '../../hooks/sync/useRejectedRows';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { Banner, OfflineBanner } from '../ui';
import { RejectedRowsSheet } from './RejectedRowsSheet';

/** Shows the most urgent sync state, and nothing while all is well. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failure = useSyncStatus('failure');
  const hasMorePages = useSyncStatus('hasMorePages');
  const rejectedRows = useRejectedRows();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!isOnline) return <OfflineBanner />;
  if (failure === 'storage') return <Banner tone="error" message={t('sync.status.storage')} />;
  if (failure === 'server') {
    return <Banner icon="cloud-offline-outline" message={t('sync.status.server')} />;
  }
  if (hasMorePages) {
    return (
      <Banner tone="accent" icon="cloud-download-outline" message={t('sync.status.downloading')} />
    );
  }
  if (rejectedRows.length === 0) return null;
  return (
    <>
      <Banner
        message={t('sync.status.rejected', { count: rejectedRows.length })}
        action={{ label: t('sync.rejected.review'), onPress: () => setIsSheetVisible(true) }}
      />
      <RejectedRowsSheet
        rows={rejectedRows}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
