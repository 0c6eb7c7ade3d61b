import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TARGET_MINUTES_RANGE } from '../../domain/focus/presets';
import { parseTargetMinutes } from '../../domain/timer/presetTarget';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { sizes } from '../../styles/tokens';
import { Button, Chip, ChipGroup, Sheet, TextField, Touchable } from '../ui';
import type { PresetFieldProps } from './TargetStepButton';

const SUGGESTED_MINUTES = [10, 15, 25, 30, 45, 60, 90, 120, 180];

/** Makes the countdown's figure open a sheet for choosing or typing any number of minutes. */
export function TargetMinutesButton({
  preset,
  onChange,
  children,
}: PresetFieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (preset.timingMode !== 'countdown') return children;
  return (
    <>
      <Touchable
        aria-label={t('timer.target.changeMinutes', { count: preset.targetMinutes })}
        style={styles.target}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title={t('timer.target.sheetTitle')}
        onClose={() => setIsOpen(false)}
      >
        <MinutesForm
          minutes={preset.targetMinutes}
          onSubmit={(targetMinutes) => {
            setIsOpen(false);
            onChange({ ...preset, targetMinutes });
          }}
        />
      </Sheet>
    </>
  );
}

interface MinutesFormProps {
  minutes: number;
  onSubmit: (minutes: number) => void;
}

function MinutesForm({ minutes, onSubmit }: MinutesFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [text, setText] = useState(String(minutes));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const typedMinutes = parseTargetMinutes(text);

  function submitText(): void {
    setWasSubmitted(true);
    if (typedMinutes !== null) onSubmit(typedMinutes);
  }

  return (
    <>
      <ChipGroup>
        {SUGGESTED_MINUTES.map((suggestion) => (
          <Chip
            key={suggestion}
            label={formatDuration(suggestion * 60)}
            isSelected={suggestion === typedMinutes}
            onPress={() => onSubmit(suggestion)}
          />
        ))}
      </ChipGroup>
      <TextField
        hasVisibleLabel
        selectTextOnFocus
        label={t('timer.target.countdown')}
        inputMode="numeric"
        value={text}
        error={
          wasSubmitted && typedMinutes === null
            ? t('timer.target.range', TARGET_MINUTES_RANGE)
            : undefined
        }
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={t('timer.target.set')} onPress={submitText} />
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
