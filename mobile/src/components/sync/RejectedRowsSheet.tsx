import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reportFailedWrite } from '../../hooks/sync/reportFailedWrite';
import { useLocalStore } from '../../hooks/sync/useLocalStore';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { ApiError, getErrorMessage } from '../../services/api/errors';
import type { RejectedRow } from '../../services/database/syncRepository';
import { showToast } from '../../store/toastStore';
import { Button, IconButton, ListCard, ListRow, Sheet, Text } from '../ui';

const MAX_LISTED_ROW_COUNT = 50;

interface RejectedRowsSheetProps {
  rows: readonly RejectedRow[];
  isVisible: boolean;
  onClose: () => void;
}

export function RejectedRowsSheet({
  rows,
  isVisible,
  onClose,
}: RejectedRowsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const store = useLocalStore();

  function uploadRowsAgain(): void {
    onClose();
    // An update without changes is a new version, which goes to the outbox.
    void reportFailedWrite(
      Promise.all(rows.map((row) => store.updateRow(row.tableName, row.id, {}))),
    );
  }

  async function deleteRow({ tableName, id }: RejectedRow): Promise<void> {
    if (rows.length === 1) onClose();
    if (await reportFailedWrite(store.deleteRow(tableName, id))) {
      showToast(t('sync.rejected.deleted'), {
        label: t('common.actions.undo'),
        onPress: () => void reportFailedWrite(store.restoreRow(tableName, id)),
      });
    }
  }

  function formatTitle({ title, localDate }: RejectedRow): string {
    const sessionLabel =
      localDate && t('sync.rejected.session', { date: formatDate(localDate, 'dayMonth') });
    return [sessionLabel, title].filter(Boolean).join(' · ');
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('sync.rejected.title')}
      onClose={onClose}
      footer={<Button icon="refresh" label={t('common.actions.retry')} onPress={uploadRowsAgain} />}
    >
      <Text color="textSecondary">{t('sync.rejected.explanation')}</Text>
      <ListCard>
        {rows.slice(0, MAX_LISTED_ROW_COUNT).map((row) => (
          <ListRow
            key={row.id}
            icon={row.tableName === 'todos' ? 'checkbox-outline' : 'timer-outline'}
            title={formatTitle(row)}
            subtitle={getErrorMessage(new ApiError(row.code, row.message))}
            trailing={
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={t('sync.rejected.delete', { title: formatTitle(row) })}
                onPress={() => void deleteRow(row)}
              />
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
