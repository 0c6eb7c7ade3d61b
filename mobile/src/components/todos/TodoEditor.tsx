import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { TODO_NOTES_MAX_LENGTH, TODO_TITLE_MAX_LENGTH } from '../../domain/todos/todo';
import { useTodoActions } from '../../hooks/todos/useTodoActions';
import { useTodoForm, type TodoFormOptions } from '../../hooks/todos/useTodoForm';
import { sizes } from '../../styles/tokens';
import { StudyModePicker } from '../timer/StudyModePicker';
import { TargetStepper } from '../timer/TargetStepper';
import { TimingModePicker } from '../timer/TimingModePicker';
import { Button, DatePickerSheet, FieldError, FormTextField, IconButton, Row, Sheet } from '../ui';
import { ColorField } from './ColorField';
import { DueDateField } from './DueDateField';
import { RepeatField } from './RepeatField';

type TodoEditorProps = Omit<TodoFormOptions, 'onSaved'> & { onClose: () => void };

/** The sheet that creates or edits a to-do. Mount it to open it. */
export function TodoEditor({ onClose, ...options }: TodoEditorProps): ReactElement {
  const { todo, today } = options;
  const { t } = useTranslation();
  const { deleteTodo } = useTodoActions(today);
  const { form, submitForm } = useTodoForm({ ...options, onSaved: onClose });
  const { control, formState } = form;
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const { field: preset } = useController({ control, name: 'preset' });
  const { field: repeat } = useController({ control, name: 'repeat' });
  const { field: color } = useController({ control, name: 'color' });
  const [isPickingDate, setIsPickingDate] = useState(false);

  function openDatePicker(): void {
    Keyboard.dismiss();
    setIsPickingDate(true);
  }

  const footer = (
    <>
      <FieldError message={formState.errors.root?.message} />
      <Row gap="sm">
        {todo && (
          <IconButton
            icon="trash-outline"
            size={sizes.button}
            label={t('common.actions.delete')}
            onPress={() => {
              onClose();
              void deleteTodo(todo);
            }}
          />
        )}
        <Button label={t('common.actions.save')} style={styles.saveButton} onPress={submitForm} />
      </Row>
    </>
  );

  return (
    <>
      <Sheet
        isVisible
        title={t(todo ? 'todos.editor.editTitle' : 'todos.editor.newTitle')}
        isDirty={formState.isDirty}
        footer={footer}
        onClose={onClose}
      >
        <FormTextField
          control={control}
          name="title"
          label={t('todos.editor.title')}
          characterLimit={TODO_TITLE_MAX_LENGTH}
          autoFocus={!todo}
          returnKeyType="done"
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('todos.editor.notes')}
          characterLimit={TODO_NOTES_MAX_LENGTH}
          multiline
          style={styles.notes}
        />
        <DueDateField
          value={dueDate.value}
          today={today}
          onChange={dueDate.onChange}
          onPick={openDatePicker}
        />
        <TimingModePicker
          value={preset.value.timingMode}
          onChange={(timingMode) => preset.onChange({ ...preset.value, timingMode })}
        />
        <TargetStepper preset={preset.value} onChange={preset.onChange} />
        <StudyModePicker
          value={preset.value.studyMode}
          onChange={(studyMode) => preset.onChange({ ...preset.value, studyMode })}
        />
        <RepeatField value={repeat.value} onChange={repeat.onChange} />
        <ColorField value={color.value} onChange={color.onChange} />
      </Sheet>
      <DatePickerSheet
        isVisible={isPickingDate}
        title={t('todos.editor.dueDate')}
        value={dueDate.value}
        onChange={dueDate.onChange}
        onClose={() => setIsPickingDate(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ notes: { minHeight: sizes.button }, saveButton: { flex: 1 } });
