import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActiveTimer } from '../../domain/timer/activeTimer';
import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { useFocusSetup } from '../../hooks/timer/useFocusSetup';
import { useTimerClock } from '../../hooks/timer/useTimerClock';
import { useTimerControls } from '../../hooks/timer/useTimerControls';
import { useTimerLabels } from '../../hooks/timer/useTimerLabels';
import { useTimerStore } from '../../store/timerStore';
import { ClockText } from '../timer/ClockText';
import { EndTimerDialog } from '../timer/EndTimerDialog';
import { NoiseControls } from '../timer/NoiseControls';
import { NoisePicker } from '../timer/NoisePicker';
import { StudyModePicker } from '../timer/StudyModePicker';
import { TargetStepper } from '../timer/TargetStepper';
import { TimerActions } from '../timer/TimerActions';
import { TimingModePicker } from '../timer/TimingModePicker';
import { Button, Column, Sheet, Text } from '../ui';

interface RoomTimerSheetProps {
  onClose: () => void;
}

/** Starts the user's own focus timer, or controls the one that is running. */
export function RoomTimerSheet({ onClose }: RoomTimerSheetProps): ReactElement {
  const timer = useActiveTimer();
  // Otherwise the sheet would offer a new session as soon as the Summary is closed.
  useEffect(
    () =>
      useTimerStore.subscribe((state, previousState) => {
        if (previousState.activeTimer && !state.activeTimer) onClose();
      }),
    [onClose],
  );
  return timer ? (
    <RunningSheet timer={timer} onClose={onClose} />
  ) : (
    <SetupSheet onClose={onClose} />
  );
}

function SetupSheet({ onClose }: RoomTimerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { start } = useTimerControls();
  const { preset, changePreset } = useFocusSetup(undefined);

  function startTimer(): void {
    onClose();
    start({ preset });
  }

  return (
    <Sheet
      isVisible
      title={t('rooms.timer.title')}
      onClose={onClose}
      footer={<Button icon="play" label={t('timer.focus.start')} onPress={startTimer} />}
    >
      <TimingModePicker
        value={preset.timingMode}
        onChange={(timingMode) => changePreset({ ...preset, timingMode })}
      />
      <TargetStepper preset={preset} onChange={changePreset} />
      <StudyModePicker
        value={preset.studyMode}
        timingMode={preset.timingMode}
        onChange={(studyMode) => changePreset({ ...preset, studyMode })}
      />
      <NoisePicker />
    </Sheet>
  );
}

function RunningSheet({
  timer,
  onClose,
}: RoomTimerSheetProps & { timer: ActiveTimer }): ReactElement {
  const { t } = useTranslation();
  const { phaseLabel } = useTimerLabels(timer);
  const [isEnding, setIsEnding] = useState(false);
  return (
    <>
      <Sheet
        isVisible
        title={t('rooms.timer.title')}
        onClose={onClose}
        footer={<TimerActions timer={timer} onEndPress={() => setIsEnding(true)} />}
      >
        <Column align="center">
          <RunningClock />
          <Text color="textSecondary">{phaseLabel}</Text>
        </Column>
        <NoiseControls />
      </Sheet>
      <EndTimerDialog isVisible={isEnding} onClose={() => setIsEnding(false)} />
    </>
  );
}

function RunningClock(): ReactElement {
  return <ClockText role="timer" fontSize={56} seconds={useTimerClock()?.displaySeconds ?? 0} />;
}
