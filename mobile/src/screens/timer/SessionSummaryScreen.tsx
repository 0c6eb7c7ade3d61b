import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoStudyParticipants } from '../../components/coStudy/CoStudyParticipants';
import { CompleteTodoButton } from '../../components/timer/CompleteTodoButton';
import { SessionFigures } from '../../components/timer/SessionFigures';
import { SessionNotices } from '../../components/timer/SessionNotices';
import { SessionOutcome } from '../../components/timer/SessionOutcome';
import { Button, Chip, FormTextField, Row, Screen } from '../../components/ui';
import { getCreditedSeconds, SESSION_NOTE_MAX_LENGTH } from '../../domain/sessions/focusSession';
import type { Timer } from '../../domain/timer/timer';
import { isDiscarded, toSession } from '../../domain/timer/timerSession';
import { useSessionNoteForm } from '../../hooks/timer/useSessionNoteForm';
import { useTimerStore } from '../../store/timerStore';

export function SessionSummaryScreen(): ReactElement | null {
  const timer = useTimerStore((state) => state.endedTimer);
  return timer && <SessionSummary key={timer.id} timer={timer} />;
}

function SessionSummary({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, saveNote } = useSessionNoteForm(timer);
  const session = toSession(timer);

  function closeSummary(): void {
    // A session that ended in a study room or while minimised leaves that screen open.
    const previousRouteName = navigation.getState()?.routes.at(-2)?.name;
    const { isInRoom } = useTimerStore.getState();
    if (isInRoom || (previousRouteName !== 'Tabs' && !timer.coStudyId)) navigation.goBack();
    else
      navigation.dispatch(StackActions.popTo('Tabs', { screen: timer.todoId ? 'Todos' : 'Home' }));
  }

  return (
    <Screen footer={<Button label={t('common.actions.done')} onPress={closeSummary} />}>
      <SessionOutcome timer={timer} />
      <SessionNotices timer={timer} onRetrySave={() => saveNote()} />
      {!isDiscarded(timer) && (
        <>
          <SessionFigures session={session} />
          {timer.coStudyId && <CoStudyParticipants coStudyId={timer.coStudyId} />}
          <FormTextField
            multiline
            control={control}
            name="note"
            label={t('timer.summary.note')}
            characterLimit={SESSION_NOTE_MAX_LENGTH}
          />
          <Row wrap gap="sm" justify="center">
            {timer.todoId && <CompleteTodoButton todoId={timer.todoId} />}
            {getCreditedSeconds(session) > 0 && (
              <Chip
                role="button"
                icon="share-outline"
                label={t('timer.summary.post')}
                onPress={() =>
                  saveNote(() => navigation.navigate('PostEditor', { sessionIds: [timer.id] }))
                }
              />
            )}
          </Row>
        </>
      )}
    </Screen>
  );
}
