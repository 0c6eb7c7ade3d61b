import { TABLE_NAMES } from '../../services/database/syncedTables';
import { readRejectedRows, type RejectedRow } from '../../services/database/syncRepository';
import { useLocalQuery } from './useLocalQuery';

export function useRejectedRows(): RejectedRow[] {
  return (
    useLocalQuery({ key: ['rejectedRows'], tables: TABLE_NAMES, read: readRejectedRows }).data ?? []
  );
}
