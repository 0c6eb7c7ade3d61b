import { RunningTimerScreen } from '../../screens/timer/RunningTimerScreen';
import { SessionSummaryScreen } from '../../screens/timer/SessionSummaryScreen';

/** `TimerHost` opens both screens from the timer's state, so neither has a link. */
export const timerRoutes = {
  RunningTimer: {
    screen: RunningTimerScreen,
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  SessionSummary: {
    screen: SessionSummaryScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
} as const;
