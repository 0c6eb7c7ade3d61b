import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getWindow,
  toClockTime,
  toDayMinute,
  WINDOW_LIMITS,
  type CheckInKind,
  type CheckInWindows,
} from '../../domain/checkIns/windows';
import { useUpdateCheckInWindows } from '../../hooks/checkIns/useCheckInMutations';
import { getErrorMessage } from '../../services/api/errors';
import { Button, FieldError, SegmentedControl, Sheet } from '../ui';
import { TimePicker } from './TimePicker';

const WINDOW_EDGES = ['start', 'end'] as const;

interface CheckInWindowSheetProps {
  kind: CheckInKind;
  windows: CheckInWindows;
  onClose: () => void;
}

export function CheckInWindowSheet({
  kind,
  windows,
  onClose,
}: CheckInWindowSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateWindows = useUpdateCheckInWindows();
  const savedWindow = getWindow(windows, kind);
  const [window, setWindow] = useState(savedWindow);
  const [edge, setEdge] = useState<(typeof WINDOW_EDGES)[number]>('start');

  const saveWindow = (): void =>
    updateWindows.mutate(
      { ...windows, [`${kind}Start`]: window.start, [`${kind}End`]: window.end },
      { onSuccess: onClose },
    );
  const footer = (
    <>
      {updateWindows.isError && <FieldError message={getErrorMessage(updateWindows.error)} />}
      <Button
        label={t('common.actions.save')}
        isLoading={updateWindows.isPending}
        onPress={saveWindow}
      />
    </>
  );
  return (
    <Sheet
      isVisible
      title={t(`checkIns.settings.windows.${kind}`)}
      isDirty={WINDOW_EDGES.some((option) => window[option] !== savedWindow[option])}
      footer={footer}
      onClose={onClose}
    >
      <SegmentedControl
        options={WINDOW_EDGES.map((value) => ({
          value,
          label: t(`checkIns.settings.edges.${value}`, { time: window[value] }),
        }))}
        value={edge}
        onChange={setEdge}
      />
      <TimePicker
        value={toDayMinute(kind, window[edge])}
        min={toDayMinute(kind, WINDOW_LIMITS[kind].start)}
        max={toDayMinute(kind, WINDOW_LIMITS[kind].end)}
        onChange={(dayMinute) => setWindow({ ...window, [edge]: toClockTime(dayMinute) })}
      />
    </Sheet>
  );
}
