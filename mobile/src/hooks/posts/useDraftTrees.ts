import type { UseQueryResult } from '@tanstack/react-query';

import { getCreditedSeconds } from '../../domain/sessions/focusSession';
import type { HistorySession } from '../../domain/statistics/sessionHistory';
import type { PostTrees } from '../../services/api/generated';
import { readSessionHistory } from '../../services/database/sessionHistoryRepository';
import { readRows } from '../../services/database/syncedTables';
import { useLocalQuery } from '../sync/useLocalQuery';

const RECENT_DAY_COUNT = 7;

/** Reads the trees of `sessionIds` from this phone, as the published post will show them. */
export function useDraftTrees(sessionIds: string[]): UseQueryResult<PostTrees> {
  return useLocalQuery({
    key: ['draftTrees', sessionIds],
    tables: ['sessions'],
    keepsPreviousData: true,
    async read(reader) {
      const sessions = (await readRows(reader, 'sessions', sessionIds))
        .filter((session) => session.deletedAt === null)
        .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
      return {
        items: sessions,
        treeCount: sessions.length,
        creditedSeconds: sessions.reduce((sum, session) => sum + getCreditedSeconds(session), 0),
      };
    },
  });
}

/** Reads the sessions that the editor offers. Older ones are shared from the Grove. */
export function useRecentSessions(): UseQueryResult<HistorySession[]> {
  return useLocalQuery({
    key: ['recentSessions'],
    tables: ['sessions', 'todos'],
    read: (reader) => readSessionHistory(reader, null, RECENT_DAY_COUNT),
  });
}
