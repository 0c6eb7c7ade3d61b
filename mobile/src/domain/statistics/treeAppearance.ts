import { POMODORO_SECONDS } from '../focus/presets';
import { getCreditedSeconds, type FocusSession } from '../sessions/focusSession';

export interface TreeAppearance {
  /** From 0, a seedling, to 1, a full tree. */
  growth: number;
  fruitCount: number;
  isAbandoned: boolean;
}

const MIN_GROWTH = 0.4;
const FULL_GROWTH_SECONDS = 2 * POMODORO_SECONDS;

/** A finished session's tree is larger the more it credits, and withered if it credits nothing. */
export function getTreeAppearance(
  session: Pick<FocusSession, 'state' | 'focusSeconds' | 'pomodorosCompleted'>,
): TreeAppearance {
  const creditedSeconds = getCreditedSeconds(session);
  const progress = Math.min(1, creditedSeconds / FULL_GROWTH_SECONDS);
  return {
    growth: MIN_GROWTH + (1 - MIN_GROWTH) * progress,
    fruitCount: session.pomodorosCompleted,
    isAbandoned: session.state === 'abandoned' && creditedSeconds === 0,
  };
}
