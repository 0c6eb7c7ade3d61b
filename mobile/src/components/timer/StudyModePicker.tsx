import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STUDY_MODES, type StudyMode, type TimingMode } from '../../domain/focus/presets';
import { playHaptic } from '../../services/device/haptics';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Column, Icon, Row, Text, Touchable } from '../ui';
import { STUDY_MODE_ICONS } from './timerIcons';

interface StudyModePickerProps {
  value: StudyMode;
  /** Adds a line that states the selected mode's rule for this timing mode. */
  timingMode?: TimingMode;
  onChange: (value: StudyMode) => void;
}

export function StudyModePicker({
  value,
  timingMode,
  onChange,
}: StudyModePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rule = value === 'top' && timingMode === 'pomodoro' ? 'topPomodoro' : value;
  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label={t('timer.studyMode')} gap="sm" align="stretch">
        {STUDY_MODES.map((mode) => {
          const isSelected = mode === value;
          const color = isSelected ? 'accent' : 'text';
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`timer.studyModes.${mode}`)}
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => {
                playHaptic('selection');
                onChange(mode);
              }}
            >
              <Icon name={STUDY_MODE_ICONS[mode]} color={color} />
              <Text variant="captionStrong" color={color} align="center">
                {t(`timer.studyModes.${mode}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {timingMode && (
        <Text variant="caption" color="textSecondary" align="center">
          {t(`timer.studyModeRules.${rule}`)}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 64,
    padding: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  selectedOption: { borderColor: palette.accent, backgroundColor: palette.accentContainer },
}));
