import { format, isValid, parse } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useClockValue } from '../../mobile/src/hooks/ui/useToday';
import { PERMISSION_NAMES } from '../devControls';
import type { DevEnvironment } from '../devEnvironment';
import { DevButton, DevGroup, DevInput } from './DevMenuControls';

const CLOCK_STEPS = { '+40 s': 40, '+5 min': 300, '+25 min': 1500, '+1 h': 3600, '+1 day': 86_400 };

export function DevPanel({ environment }: { environment: DevEnvironment }): ReactElement {
  const { actions, controls, services } = environment;
  const { isOffline, deniedPermissions } = useStore(controls.store);
  const currentTime = useClockValue((wallTime) => format(wallTime, 'EEE d MMM, HH:mm:ss'));
  const [timeText, setTimeText] = useState('06:30');
  const [secondsText, setSecondsText] = useState('15');
  const backgroundSeconds = Number(secondsText) || 0;

  function setClockFromText(): void {
    const time = parse(timeText, 'H:mm', services.clock.getWallTime());
    if (isValid(time)) actions.setClock(time.getTime());
  }

  return (
    <>
      <DevGroup title={`Clock of the app and the server: ${currentTime}`}>
        {Object.entries(CLOCK_STEPS).map(([label, seconds]) => (
          <DevButton key={label} label={label} onPress={() => actions.advanceClock(seconds)} />
        ))}
        <DevInput aria-label="Time" value={timeText} onChangeText={setTimeText} />
        <DevButton label="Set time" onPress={setClockFromText} />
        <DevButton label="Reset" onPress={actions.resetClock} />
        <DevButton label="Phone clock 10 min fast" onPress={() => actions.skewDeviceClock(600)} />
      </DevGroup>
      <DevGroup title="Leave for a number of seconds">
        <DevInput aria-label="Seconds" value={secondsText} onChangeText={setSecondsText} />
        <DevButton
          label="Switch apps"
          onPress={() => actions.simulateBackground('appSwitched', backgroundSeconds)}
        />
        <DevButton
          label="Lock screen"
          onPress={() => actions.simulateBackground('screenLocked', backgroundSeconds)}
        />
      </DevGroup>
      <DevGroup title="Connection">
        <DevButton
          label="Airplane mode"
          isActive={isOffline}
          onPress={() => actions.setOffline(!isOffline)}
        />
      </DevGroup>
      <DevGroup title="Deny a permission (preview only; on a phone use its settings)">
        {PERMISSION_NAMES.map((name) => (
          <DevButton
            key={name}
            label={name}
            isActive={deniedPermissions.includes(name)}
            onPress={() => actions.setPermissionDenied(name, !deniedPermissions.includes(name))}
          />
        ))}
      </DevGroup>
    </>
  );
}
