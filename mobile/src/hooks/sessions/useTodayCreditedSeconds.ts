import { readCreditedSeconds } from '../../services/database/sessionRepository';
import { useLocalQuery } from '../sync/useLocalQuery';
import { useToday } from '../ui/useToday';

/** Returns undefined until the database has been read. */
export function useTodayCreditedSeconds(): number | undefined {
  const today = useToday();
  return useLocalQuery({
    key: ['creditedSeconds', today],
    tables: ['sessions'],
    read: (reader) => readCreditedSeconds(reader, today),
  }).data;
}
