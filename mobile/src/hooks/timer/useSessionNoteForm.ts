import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { SESSION_NOTE_MAX_LENGTH } from '../../domain/sessions/focusSession';
import type { Timer } from '../../domain/timer/timer';
import { createTextSchema } from '../../services/forms/textSchema';
import { useSaveSession } from './useSaveSession';

const noteSchema = z.object({ note: createTextSchema(0, SESSION_NOTE_MAX_LENGTH) });

interface SessionNoteForm {
  control: Control<z.infer<typeof noteSchema>>;
  /** Stores the session with its note, and calls `onSaved` if that succeeds. */
  saveNote: (onSaved?: () => void) => void;
}

/** The Summary's note. However the learner leaves the screen, the note is saved first. */
export function useSessionNoteForm(timer: Timer): SessionNoteForm {
  const navigation = useNavigation();
  const saveSession = useSaveSession();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: '' },
  });

  function saveNote(onSaved?: () => void): void {
    void handleSubmit(async ({ note }) => {
      if (await saveSession(timer, note)) onSaved?.();
    })();
  }

  usePreventRemove(formState.isDirty, ({ data }) =>
    saveNote(() => navigation.dispatch(data.action)),
  );

  return { control, saveNote };
}
