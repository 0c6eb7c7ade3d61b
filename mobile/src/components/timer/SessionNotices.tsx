import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Timer } from '../../domain/timer/timer';
import { isDiscarded } from '../../domain/timer/timerSession';
import { useTimerStore } from '../../store/timerStore';
import { Banner } from '../ui';

interface SessionNoticesProps {
  timer: Timer;
  onRetrySave: () => void;
}

/** Explains why a session was abandoned, discarded or not stored. */
export function SessionNotices({ timer, onRetrySave }: SessionNoticesProps): ReactElement {
  const { t } = useTranslation();
  const hasSaveFailed = useTimerStore((state) => state.hasSaveFailed);
  const discardedKey = timer.outcome === 'completed' ? 'discarded' : 'abandonedAndDiscarded';
  return (
    <>
      {timer.outcome === 'strictExit' && (
        <Banner icon="lock-closed-outline" message={t('timer.summary.strictExit')} />
      )}
      {isDiscarded(timer) && (
        <Banner
          tone="neutral"
          icon="hourglass-outline"
          message={t(`timer.summary.${discardedKey}`)}
        />
      )}
      {hasSaveFailed && !isDiscarded(timer) && (
        <Banner
          tone="error"
          message={t('timer.summary.saveFailed')}
          action={{ label: t('common.actions.retry'), onPress: onRetrySave }}
        />
      )}
    </>
  );
}
