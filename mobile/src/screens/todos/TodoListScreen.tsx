import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FocusTree } from '../../components/illustrations/FocusTree';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { TodoEditor } from '../../components/todos/TodoEditor';
import { TodoList } from '../../components/todos/TodoList';
import {
  Button,
  EmptyState,
  IconButton,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  TabHeader,
  Text,
} from '../../components/ui';
import type { Todo } from '../../domain/todos/todo';
import { useIsHistoryDownloading } from '../../hooks/sync/useIsHistoryDownloading';
import { useTodoList } from '../../hooks/todos/useTodoList';
import { useToday } from '../../hooks/ui/useToday';
import { useLocalData } from '../../services/sync/LocalDataContext';

export function TodoListScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { syncEngine } = useLocalData();
  const { query, items, moveTodo } = useTodoList(today);
  const isHistoryDownloading = useIsHistoryDownloading();
  const [editorTarget, setEditorTarget] = useState<Todo | 'new' | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const canReorder = items.some((item) => item.group !== 'done' && item.groupSize > 1);
  const addTodo = (): void => setEditorTarget('new');

  const headerActions = isReordering ? (
    <Button size="small" label={t('common.actions.done')} onPress={() => setIsReordering(false)} />
  ) : (
    <>
      {canReorder && (
        <IconButton
          icon="swap-vertical"
          label={t('todos.reorder')}
          onPress={() => setIsReordering(true)}
        />
      )}
      <IconButton
        variant="filled"
        icon="add"
        label={t('todos.editor.newTitle')}
        onPress={addTodo}
      />
    </>
  );

  const header = (
    <>
      <TabHeader title={t('todos.title')} actions={headerActions} />
      <SyncBanner />
      {isReordering && (
        <Text variant="caption" color="textSecondary">
          {t('todos.reorderHint')}
        </Text>
      )}
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {items.length > 0 ? (
        <TodoList
          items={items}
          today={today}
          isReordering={isReordering}
          onEdit={setEditorTarget}
          onMove={moveTodo}
          onRefresh={syncEngine.sync}
        />
      ) : (
        <ScrollContent onRefresh={syncEngine.sync}>
          <QueryView query={query} errorTitle={t('todos.loadFailed')}>
            {() =>
              isHistoryDownloading ? (
                <ListSkeleton />
              ) : (
                <EmptyState
                  illustration={<FocusTree size={112} />}
                  title={t('todos.empty.title')}
                  message={t('todos.empty.message')}
                  action={{ label: t('todos.add'), onPress: addTodo }}
                />
              )
            }
          </QueryView>
        </ScrollContent>
      )}
      {editorTarget && (
        <TodoEditor
          todo={editorTarget === 'new' ? undefined : editorTarget}
          todoCount={items.filter((item) => item.kind === 'todo').length}
          today={today}
          onClose={() => setEditorTarget(null)}
        />
      )}
    </Screen>
  );
}
