import { getPhaseRemainingMs, isInPomodoro, type Timer } from './timer';
import type { TrackedTimer } from './trackedTimer';
import { advanceTimer } from './transitions';

/** iOS reports a screen lock about 10 s late, so an app switch is certain only after this. */
export const APP_SWITCH_CONFIRMATION_MS = 15_000;

export interface TimerAlert {
  kind:
    | 'pomodoroEnded'
    | 'breakEnded'
    | 'sessionEnded'
    | 'paused'
    | 'returnBeforeVoid'
    | 'returnBeforePause'
    | 'abandoned';
  /** Counted from the timer's checkpoint. */
  delayMs: number;
}

/** Lists the end of every remaining phase, as if the timer ran on without interruption. */
export function listPhaseEnds(timer: Timer): TimerAlert[] {
  const phaseEnds: TimerAlert[] = [];
  let current = { ...timer, isPaused: false };
  while (!current.outcome) {
    const kind = current.phase === 'break' ? 'breakEnded' : 'pomodoroEnded';
    current = advanceTimer(current, getPhaseRemainingMs(current));
    phaseEnds.push({
      kind: current.outcome ? 'sessionEnded' : kind,
      delayMs: current.elapsedMs - timer.elapsedMs,
    });
  }
  return phaseEnds;
}

function planAppSwitchAlert(timer: Timer): TimerAlert {
  const { studyMode } = timer.preset;
  if (studyMode === 'strict') return { kind: 'abandoned', delayMs: APP_SWITCH_CONFIRMATION_MS };
  if (timer.phase === 'break') return { kind: 'breakEnded', delayMs: getPhaseRemainingMs(timer) };
  if (studyMode === 'light') return { kind: 'paused', delayMs: APP_SWITCH_CONFIRMATION_MS };
  return { kind: isInPomodoro(timer) ? 'returnBeforeVoid' : 'returnBeforePause', delayMs: 0 };
}

/** Returns what to announce while JavaScript is suspended in the background. */
export function planAlerts({ timer, lifecycleState }: TrackedTimer): TimerAlert[] {
  if (lifecycleState === 'foreground' || timer.isPaused) return [];
  return lifecycleState === 'screenLocked' ? listPhaseEnds(timer) : [planAppSwitchAlert(timer)];
}
