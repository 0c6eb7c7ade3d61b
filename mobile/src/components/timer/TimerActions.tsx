import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ActiveTimer } from '../../domain/timer/activeTimer';
import { isInPomodoro } from '../../domain/timer/timer';
import { useTimerControls } from '../../hooks/timer/useTimerControls';
import { sizes } from '../../styles/tokens';
import { Button, ConfirmDialog, Row, Text, type ButtonProps } from '../ui';

interface TimerActionsProps {
  timer: ActiveTimer;
  onEndPress: () => void;
}

function usePrimaryAction({ phase, isPaused, preset }: ActiveTimer): ButtonProps | null {
  const { t } = useTranslation();
  const { pause, resume, skipBreak } = useTimerControls();
  if (phase === 'break')
    return { label: t('timer.running.skipBreak'), icon: 'play-skip-forward', onPress: skipBreak };
  if (isPaused) return { label: t('timer.running.resume'), icon: 'play', onPress: resume };
  if (preset.studyMode === 'light')
    return { label: t('timer.running.pause'), icon: 'pause', onPress: pause };
  return null;
}

export function TimerActions({ timer, onEndPress }: TimerActionsProps): ReactElement {
  const { t } = useTranslation();
  const primaryAction = usePrimaryAction(timer);
  return (
    <>
      {isInPomodoro(timer) && <VoidPomodoroButton />}
      {timer.phase === 'break' && (
        <Row justify="center" style={styles.hint}>
          <Text variant="caption" color="textSecondary">
            {t('timer.running.breakHint')}
          </Text>
        </Row>
      )}
      <Row gap="sm">
        <Button
          variant="secondary"
          label={t('timer.running.end')}
          style={styles.end}
          onPress={onEndPress}
        />
        {primaryAction && <Button {...primaryAction} style={styles.primary} />}
      </Row>
    </>
  );
}

function VoidPomodoroButton(): ReactElement {
  const { t } = useTranslation();
  const { voidPomodoro } = useTimerControls();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        size="small"
        label={t('timer.running.distracted')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('timer.voidDialog.title')}
        message={t('timer.voidDialog.message')}
        confirmLabel={t('timer.voidDialog.confirm')}
        cancelLabel={t('timer.endDialog.cancel')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          voidPomodoro();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: sizes.touchTarget },
  end: { flex: 3 },
  primary: { flex: 5 },
});
