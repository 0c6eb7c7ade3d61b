import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import type { TodoItem } from '../../domain/todos/todoListItems';
import { playHaptic } from '../../services/device/haptics';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { IconButton, Row } from '../ui';
import { TodoRow, type TodoRowProps } from './TodoRow';

type TodoListRowProps = TodoItem &
  Pick<TodoRowProps, 'today' | 'actions' | 'onEdit'> & {
    /** When set, the row has buttons that move it without dragging. */
    onMove?: (item: TodoItem, offset: number) => void;
  };

/** A draggable row. It draws its own slice of the group's card, so the list can be virtualised. */
export const TodoListRow = memo(function TodoListRow({
  today,
  actions,
  onEdit,
  onMove,
  ...item
}: TodoListRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const { todo, group, groupSize, indexInGroup } = item;
  const isFirst = indexInGroup === 0;
  const isLast = indexInGroup === groupSize - 1;

  function handleLongPress(): void {
    playHaptic('selection');
    startDrag();
  }

  const moveButtons = onMove && (
    <Row gap="xs">
      <IconButton
        icon="arrow-up"
        label={t('todos.row.moveUp', { title: todo.title })}
        disabled={isFirst}
        onPress={() => onMove(item, -1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('todos.row.moveDown', { title: todo.title })}
        disabled={isLast}
        onPress={() => onMove(item, 1)}
      />
    </Row>
  );

  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {isDragged && <View testID="drag-highlight" style={styles.dragHighlight} />}
      <TodoRow
        todo={todo}
        today={today}
        actions={actions}
        trailing={moveButtons}
        onEdit={onEdit}
        onLongPress={group === 'done' ? undefined : handleLongPress}
      />
      {!isLast && <View style={styles.divider} />}
    </View>
  );
});

const useStyles = createStyles((palette) => ({
  slice: {
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: palette.outline },
  dragHighlight: {
    position: 'absolute',
    inset: -1,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: palette.accent,
    backgroundColor: palette.surface,
  },
}));
