import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { SESSION_NOTE_MAX_LENGTH } from '../../domain/sessions/focusSession';
import type { Timer } from '../../domain/timer/timer';
import { createTextSchema } from '../../services/forms/textSchema';
import { useSaveSession } from './useSaveSession';

const AUTOSAVE_DELAY_MS = 700;

const noteSchema = z.object({ note: createTextSchema(0, SESSION_NOTE_MAX_LENGTH) });

interface SessionNoteForm {
  control: Control<z.infer<typeof noteSchema>>;
  /** Stores the session with its note, and calls `onSaved` if that succeeds. */
  saveNote: (onSaved?: () => void) => void;
}

/** The Summary's note. It is saved at each pause in typing, and before the screen closes. */
export function useSessionNoteForm(timer: Timer): SessionNoteForm {
  const navigation = useNavigation();
  const saveSession = useSaveSession();
  const [isEdited, setIsEdited] = useState(false);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: '' },
  });

  function saveNote(onSaved?: () => void): void {
    void handleSubmit(async ({ note }) => {
      if (await saveSession(timer, note)) onSaved?.();
    })();
  }

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        setIsEdited(true);
        clearTimeout(timeout);
        const { data } = noteSchema.safeParse(values);
        if (data) timeout = setTimeout(() => void saveSession(timer, data.note), AUTOSAVE_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [saveSession, subscribe, timer]);

  // A note that was saved and then cleared equals the default, but must still be stored.
  usePreventRemove(isEdited, ({ data }) => saveNote(() => navigation.dispatch(data.action)));

  return { control, saveNote };
}
