import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TIMING_MODES, type TimingMode } from '../../domain/focus/presets';
import { SegmentedControl } from '../ui';

interface TimingModePickerProps {
  value: TimingMode;
  onChange: (value: TimingMode) => void;
}

export function TimingModePicker({ value, onChange }: TimingModePickerProps): ReactElement {
  const { t } = useTranslation();
  const options = TIMING_MODES.map((mode) => ({
    value: mode,
    label: t(`timer.timingModes.${mode}`),
  }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
