import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoStudyMemberStatuses } from '../../components/coStudy/CoStudyMemberStatuses';
import { DimmedClock } from '../../components/timer/DimmedClock';
import { EndTimerDialog } from '../../components/timer/EndTimerDialog';
import { RunningDial } from '../../components/timer/RunningDial';
import { TimerActions } from '../../components/timer/TimerActions';
import { TimerHeader } from '../../components/timer/TimerHeader';
import { Banner, Column, DarkThemeScope, Screen, Text } from '../../components/ui';
import type { ActiveTimer } from '../../domain/timer/activeTimer';
import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { useDimming } from '../../hooks/timer/useDimming';
import { useTimerLabels } from '../../hooks/timer/useTimerLabels';
import { useOverlayStore } from '../../store/overlayStore';

export function RunningTimerScreen(): ReactElement {
  const timer = useActiveTimer();
  // Without a timer, the screen is being replaced by the Summary.
  return (
    <DarkThemeScope>
      {timer ? <RunningTimer timer={timer} /> : <Screen>{null}</Screen>}
    </DarkThemeScope>
  );
}

function RunningTimer({ timer }: { timer: ActiveTimer }): ReactElement {
  const { t } = useTranslation();
  const { title, phaseLabel } = useTimerLabels(timer);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const isFocused = useIsFocused();
  const hasOverlay = useOverlayStore((state) => state.openCount > 0);
  const { isDimmed, reportActivity } = useDimming(
    isFocused && !hasOverlay && !timer.isPaused,
    timer,
  );

  usePreventRemove(timer.preset.studyMode === 'strict', () => setIsConfirmingEnd(true));

  function observeTouch(): boolean {
    reportActivity();
    return false;
  }

  return (
    <>
      <View style={styles.fill} onStartShouldSetResponderCapture={observeTouch}>
        <Screen
          header={<TimerHeader timer={timer} />}
          footer={<TimerActions timer={timer} onEndPress={() => setIsConfirmingEnd(true)} />}
        >
          {timer.interruption && (
            <Banner message={t(`timer.interruptions.${timer.interruption}`)} />
          )}
          <Column gap="screen" justify="center" style={styles.content}>
            <Column gap="xs">
              <Text variant="label" color="textSecondary" align="center" aria-live="polite">
                {phaseLabel}
              </Text>
              <Text role="heading" variant="heading" align="center" numberOfLines={2}>
                {title}
              </Text>
            </Column>
            <RunningDial timer={timer} />
            {timer.coStudyId && <CoStudyMemberStatuses coStudyId={timer.coStudyId} />}
          </Column>
        </Screen>
      </View>
      {isDimmed && <DimmedClock onPress={reportActivity} />}
      <EndTimerDialog isVisible={isConfirmingEnd} onClose={() => setIsConfirmingEnd(false)} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { flexGrow: 1 } });
