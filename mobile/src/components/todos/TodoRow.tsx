import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalDate } from '../../domain/dates/localDate';
import type { Todo, TodoWithProgress } from '../../domain/todos/todo';
import { getTodoGroup } from '../../domain/todos/todoSchedule';
import type { TodoActions } from '../../hooks/todos/useTodoActions';
import { createStyles } from '../../styles/createStyles';
import { todoColors } from '../../styles/palette';
import { radius, sizes, spacing } from '../../styles/tokens';
import { Icon, IconButton, Row, Text, Touchable } from '../ui';
import { TodoDetails } from './TodoDetails';

export const LONG_PRESS_DELAY_MS = 300;

const CHECKBOX_SIZE = 24;

export interface TodoRowProps {
  todo: TodoWithProgress;
  today: LocalDate;
  actions: TodoActions;
  /** Replaces the Start button and the caption. */
  trailing?: ReactNode;
  onEdit: (todo: Todo) => void;
  onLongPress?: () => void;
}

export function TodoRow({
  todo,
  today,
  actions,
  trailing,
  onEdit,
  onLongPress,
}: TodoRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title } = todo;
  const isDone = getTodoGroup(todo, today) === 'done';

  return (
    <Row testID="todo-row">
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={title}
        style={styles.checkboxTarget}
        onPress={() => void actions.toggleTodo(todo)}
      >
        <View
          style={[
            styles.checkbox,
            isDone ? styles.checkedBox : { borderColor: todoColors[todo.color] },
          ]}
        >
          {isDone && <Icon name="checkmark" size={16} color="textInverse" />}
        </View>
      </Touchable>
      <Touchable
        accessibilityHint={t('todos.row.editHint')}
        delayLongPress={LONG_PRESS_DELAY_MS}
        style={styles.content}
        onPress={() => onEdit(todo)}
        onLongPress={onLongPress}
      >
        <Text
          variant="bodyStrong"
          color={isDone ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={isDone && styles.doneTitle}
        >
          {title}
        </Text>
        {!trailing && <TodoDetails todo={todo} today={today} isDone={isDone} />}
      </Touchable>
      {!isDone &&
        (trailing ?? (
          <IconButton
            variant="tonal"
            icon="play"
            label={t('todos.row.start', { title })}
            onPress={() => actions.startTodo(todo)}
          />
        ))}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  checkboxTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    // Aligns the circle, rather than its touch target, with the card's padding.
    marginLeft: (CHECKBOX_SIZE - sizes.touchTarget) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.full,
  },
  checkedBox: { borderColor: palette.success, backgroundColor: palette.success },
  content: {
    flex: 1,
    minHeight: 66,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingLeft: 2,
    paddingRight: spacing.sm,
  },
  doneTitle: { textDecorationLine: 'line-through' },
}));
