import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoisePicker } from '../../components/timer/NoisePicker';
import { PresetDial } from '../../components/timer/PresetDial';
import { StudyModePicker } from '../../components/timer/StudyModePicker';
import { TimerInProgress } from '../../components/timer/TimerInProgress';
import { TimingModePicker } from '../../components/timer/TimingModePicker';
import { TodoPicker } from '../../components/timer/TodoPicker';
import { Button, Screen, TabHeader } from '../../components/ui';
import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { useFocusSetup } from '../../hooks/timer/useFocusSetup';
import { useTimerControls } from '../../hooks/timer/useTimerControls';

type FocusScreenProps = StaticScreenProps<{ todoId?: string } | undefined>;

export function FocusScreen({ route }: FocusScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeTimer = useActiveTimer();
  const { start } = useTimerControls();
  const { openTodos, todo, isTodoLoading, preset, changePreset } = useFocusSetup(
    route.params?.todoId,
  );
  const title = t('common.tabs.Focus');

  if (activeTimer) {
    return (
      <Screen header={<TabHeader title={title} />}>
        <TimerInProgress
          title={t('timer.inProgress.title')}
          message={t('timer.inProgress.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={title}
          actions={
            <Button
              variant="secondary"
              size="small"
              icon="people-outline"
              label={t('coStudy.title')}
              onPress={() => navigation.navigate('CoStudy', { preset, todoId: todo?.id })}
            />
          }
        />
      }
      footer={
        <Button
          icon="play"
          label={t('timer.focus.start')}
          isLoading={isTodoLoading}
          onPress={() => start({ preset, todoId: todo?.id })}
        />
      }
    >
      <TimingModePicker
        value={preset.timingMode}
        onChange={(timingMode) => changePreset({ ...preset, timingMode })}
      />
      <PresetDial preset={preset} onChange={changePreset} />
      <TodoPicker
        todos={openTodos}
        value={todo}
        onChange={(nextTodo) =>
          navigation.dispatch(CommonActions.setParams({ todoId: nextTodo?.id }))
        }
      />
      <StudyModePicker
        value={preset.studyMode}
        timingMode={preset.timingMode}
        onChange={(studyMode) => changePreset({ ...preset, studyMode })}
      />
      <NoisePicker />
    </Screen>
  );
}
