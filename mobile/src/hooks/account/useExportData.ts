import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { downloadExport, type ExportFormat } from '../../services/account/downloadExport';
import { ApiError } from '../../services/api/errors';
import { useServices } from '../../services/ServicesContext';
import { useLocalData } from '../../services/sync/LocalDataContext';
import { countPendingRows } from '../../services/sync/syncExchange';
import { useToday } from '../ui/useToday';

/** Uploads this device's changes, downloads the export and opens the share sheet with it. */
export function useExportData(): UseMutationResult<void, Error, ExportFormat> {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { storage, syncEngine } = useLocalData();
  const today = useToday();

  return useMutation({
    async mutationFn(format) {
      await syncEngine.sync();
      // The server builds the export, so it would silently lack these rows.
      if ((await storage.runShared(countPendingRows)) > 0) {
        throw new ApiError('unsynced_changes', t('account.export.unsynced'));
      }
      await shareSheet.shareFile(await downloadExport(format, today));
    },
  });
}
