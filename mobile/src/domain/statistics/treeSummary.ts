import { getCreditedSeconds } from '../sessions/focusSession';
import type { TreeSession } from './sessionHistory';
import { getTreeAppearance, type TreeAppearance } from './treeAppearance';

export interface TreeSummary {
  /** Newest first, like `trees`. */
  sessionIds: string[];
  trees: TreeAppearance[];
  grownCount: number;
  abandonedCount: number;
  fruitCount: number;
  creditedSeconds: number;
}

export function summarizeTrees(sessions: readonly TreeSession[]): TreeSummary {
  const trees = sessions.map(getTreeAppearance);
  const abandonedCount = trees.filter(({ isAbandoned }) => isAbandoned).length;
  return {
    sessionIds: sessions.map(({ id }) => id),
    trees,
    grownCount: trees.length - abandonedCount,
    abandonedCount,
    fruitCount: trees.reduce((sum, { fruitCount }) => sum + fruitCount, 0),
    creditedSeconds: sessions.reduce((sum, session) => sum + getCreditedSeconds(session), 0),
  };
}
