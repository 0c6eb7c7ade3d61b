import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { getCreditedSeconds } from '../../domain/sessions/focusSession';
import type { Timer } from '../../domain/timer/timer';
import { isDiscarded, toSession } from '../../domain/timer/timerSession';
import { applyCommand } from '../../domain/timer/transitions';
import { useTimerControls } from '../../hooks/timer/useTimerControls';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useTimerStore } from '../../store/timerStore';
import { ConfirmDialog } from '../ui';

interface EndPreview {
  result: 'discarded' | 'completed' | 'credited' | 'uncredited';
  creditedMinutes: number;
}

function previewEnd(timer: Timer): EndPreview {
  const session = toSession(applyCommand(timer, 'end'));
  const creditedMinutes = Math.round(getCreditedSeconds(session) / 60);
  if (isDiscarded(timer)) return { result: 'discarded', creditedMinutes: 0 };
  if (session.state === 'completed') return { result: 'completed', creditedMinutes };
  return { result: creditedMinutes > 0 ? 'credited' : 'uncredited', creditedMinutes };
}

interface EndTimerDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Says what ending now would credit, and ends the session on confirmation. */
export function EndTimerDialog({ isVisible, onClose }: EndTimerDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const controls = useTimerControls();
  const preview = useTimerStore(
    useShallow(({ tracked }) => (isVisible && tracked ? previewEnd(tracked.timer) : null)),
  );
  if (!preview) return null;

  return (
    <ConfirmDialog
      isVisible
      isDestructive={preview.result !== 'completed'}
      title={t('timer.endDialog.title')}
      message={t(`timer.endDialog.${preview.result}`, {
        duration: formatDuration(preview.creditedMinutes * 60),
      })}
      confirmLabel={t('timer.endDialog.confirm')}
      cancelLabel={t('timer.endDialog.cancel')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        controls.end();
      }}
    />
  );
}
