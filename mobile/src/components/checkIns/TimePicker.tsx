import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toClockTime } from '../../domain/checkIns/windows';
import { Chip, ChipGroup, Column, FieldLabel } from '../ui';

export const TIME_STEP_MINUTES = 5;

const MINUTE_OPTIONS = Array.from(
  { length: 60 / TIME_STEP_MINUTES },
  (_, index) => index * TIME_STEP_MINUTES,
);

/** Every time is in minutes since the check-in date's midnight. Both bounds are inclusive. */
interface TimePickerProps {
  value: number;
  min: number;
  max: number;
  onChange: (dayMinute: number) => void;
}

/** Offers only the hours between its bounds, in order across midnight. */
export function TimePicker({ value, min, max, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const hourStart = value - (value % 60);
  const hourStarts = Array.from(
    { length: Math.floor(max / 60) - Math.floor(min / 60) + 1 },
    (_, index) => (Math.floor(min / 60) + index) * 60,
  );
  return (
    <>
      <Column role="radiogroup" aria-label={t('checkIns.timePicker.hour')} gap="xs">
        <FieldLabel label={t('checkIns.timePicker.hour')} />
        <ChipGroup>
          {hourStarts.map((option) => (
            <Chip
              key={option}
              label={toClockTime(option).slice(0, 2)}
              isSelected={option === hourStart}
              onPress={() => onChange(Math.min(max, Math.max(min, option + (value % 60))))}
            />
          ))}
        </ChipGroup>
      </Column>
      <Column role="radiogroup" aria-label={t('checkIns.timePicker.minute')} gap="xs">
        <FieldLabel label={t('checkIns.timePicker.minute')} />
        <ChipGroup>
          {MINUTE_OPTIONS.map((minute) => (
            <Chip
              key={minute}
              label={toClockTime(minute).slice(2)}
              isSelected={hourStart + minute === value}
              disabled={hourStart + minute < min || hourStart + minute > max}
              onPress={() => onChange(hourStart + minute)}
            />
          ))}
        </ChipGroup>
      </Column>
    </>
  );
}
