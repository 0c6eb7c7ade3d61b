import { cloneElement, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { LocalDate } from '../../domain/dates/localDate';
import type { Todo } from '../../domain/todos/todo';
import type { TodoItem, TodoListItem } from '../../domain/todos/todoListItems';
import { useTodoActions } from '../../hooks/todos/useTodoActions';
import { spacing } from '../../styles/tokens';
import { SectionHeader, useRefreshControl } from '../ui';
import { TodoListRow } from './TodoListRow';
import { LONG_PRESS_DELAY_MS } from './TodoRow';

/** The pan activates just after the row's long press, so it never competes with scrolling. */
const PAN_DELAY_MS = LONG_PRESS_DELAY_MS + 20;
const CELL_ANIMATIONS = { opacity: 1 };

interface TodoListProps {
  items: TodoListItem[];
  today: LocalDate;
  isReordering: boolean;
  onEdit: (todo: Todo) => void;
  onMove: (item: TodoItem, offset: number) => void;
  onRefresh: () => Promise<void>;
}

function getItemKey(item: TodoListItem): string {
  return item.kind === 'todo' ? item.todo.id : item.group;
}

export function TodoList({
  items,
  today,
  isReordering,
  onEdit,
  onMove,
  onRefresh,
}: TodoListProps): ReactElement {
  const { t } = useTranslation();
  const actions = useTodoActions(today);
  const refreshControl = useRefreshControl(onRefresh);
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));
  const [isDragging, setIsDragging] = useState(false);

  const handleDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);

  const handleDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }, []);

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const item = items[from];
    if (item?.kind === 'todo') onMove(item, to - from);
  }

  function renderItem({ item }: ListRenderItemInfo<TodoListItem>): ReactElement {
    if (item.kind === 'header') {
      const title = `${t(`todos.groups.${item.group}`)} · ${item.groupSize}`;
      return (
        <View style={[styles.header, item === items[0] && styles.firstHeader]}>
          <SectionHeader variant="label" title={title} />
        </View>
      );
    }
    return (
      <TodoListRow
        {...item}
        today={today}
        actions={actions}
        onEdit={onEdit}
        onMove={isReordering ? onMove : undefined}
      />
    );
  }

  return (
    <ReorderableList
      testID="todo-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={styles.content}
      // On Android a downward drag would otherwise pull the refresh control too.
      refreshControl={refreshControl && cloneElement(refreshControl, { enabled: !isDragging })}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      onReorder={handleReorder}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom: spacing.md },
  firstHeader: { paddingTop: 0 },
});
