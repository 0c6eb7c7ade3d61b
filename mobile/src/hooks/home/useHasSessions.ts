import { hasSessions } from '../../services/database/homeRepository';
import { useLocalQuery } from '../sync/useLocalQuery';

/** Undefined until the local database has answered. */
export function useHasSessions(): boolean | undefined {
  return useLocalQuery({ key: ['hasSessions'], tables: ['sessions'], read: hasSessions }).data;
}
