import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Todo } from '../../domain/todos/todo';
import { useIsHistoryDownloading } from '../../hooks/sync/useIsHistoryDownloading';
import { useLocalQuery } from '../../hooks/sync/useLocalQuery';
import { useTodoActions } from '../../hooks/todos/useTodoActions';
import { useToday } from '../../hooks/ui/useToday';
import { TABLE_NAMES } from '../../services/database/syncedTables';
import { readTodaySummary } from '../../services/database/todoRepository';
import { radius } from '../../styles/tokens';
import { Banner, IconButton, ListCard, ListRow, Skeleton } from '../ui';
import { TodoEditor } from './TodoEditor';
import { TodoRow } from './TodoRow';

const MAX_TODO_COUNT = 3;

/** Home's card with the first to-dos of the day. */
export function TodayTodos(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const actions = useTodoActions(today);
  const isHistoryDownloading = useIsHistoryDownloading();
  const [editorTarget, setEditorTarget] = useState<Todo | 'new' | null>(null);
  const query = useLocalQuery({
    key: ['todaySummary', today],
    tables: TABLE_NAMES,
    read: (reader) => readTodaySummary(reader, today, MAX_TODO_COUNT),
    keepsPreviousData: true,
  });

  if (!query.data || (isHistoryDownloading && query.data.todos.length === 0)) {
    return query.isError ? (
      <Banner
        tone="error"
        message={t('todos.loadFailed')}
        action={{ label: t('common.actions.retry'), onPress: () => void query.refetch() }}
      />
    ) : (
      <Skeleton height={68} borderRadius={radius.card} />
    );
  }

  const { todos, doneCount } = query.data;
  const emptyState = doneCount > 0 ? 'allDone' : 'nothingPlanned';
  return (
    <>
      <ListCard>
        {todos.map((todo) => (
          <TodoRow
            key={todo.id}
            todo={todo}
            today={today}
            actions={actions}
            onEdit={setEditorTarget}
          />
        ))}
        {todos.length === 0 && (
          <ListRow
            title={t(`todos.home.${emptyState}.title`)}
            subtitle={t(`todos.home.${emptyState}.message`)}
            trailing={
              <IconButton
                variant="tonal"
                icon="add"
                label={t('todos.add')}
                onPress={() => setEditorTarget('new')}
              />
            }
          />
        )}
      </ListCard>
      {editorTarget && (
        <TodoEditor
          todo={editorTarget === 'new' ? undefined : editorTarget}
          todoCount={doneCount}
          today={today}
          onClose={() => setEditorTarget(null)}
        />
      )}
    </>
  );
}
