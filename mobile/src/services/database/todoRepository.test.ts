import { createStandInSyncServer } from '../../../../dev/standIns/syncServer';
import { buildSession, buildTodo } from '../../../../dev/testing/rows';
import { createSyncDevice } from '../../../../dev/testing/syncDevice';
import { groupTodos } from '../../domain/todos/todoSchedule';
import { readTodaySummary, readTodosWithProgress } from './todoRepository';

const TODAY = '2027-01-11';
const DATES = [null, '2027-01-10', TODAY, '2027-01-12'];

const createStore = () => createSyncDevice(createStandInSyncServer()).localData.store;

it('selects the same Today group in SQL as groupTodos does', async () => {
  const store = createStore();
  const todos = (['open', 'done'] as const).flatMap((status) =>
    DATES.flatMap((dueDate) =>
      DATES.map((completedDate) => buildTodo({ status, dueDate, completedDate })),
    ),
  );
  await Promise.all(todos.map((todo) => store.saveRow('todos', todo)));

  const summary = await readTodaySummary(store, TODAY, todos.length);

  expect(summary.todos).toMatchObject(groupTodos(todos, TODAY).today.map(({ id }) => ({ id })));
});

it.each([
  [null, 1, 3000],
  ['daily', 1, 1500],
] as const)(
  'sums one Pomodoro yesterday and one today, with repeat %s, to %i Pomodoro and %i s',
  async (repeat, pomodorosCompleted, creditedSeconds) => {
    const store = createStore();
    const todo = buildTodo({ repeat });
    await store.saveRow('todos', todo);
    await store.saveRow('sessions', buildSession({ todoId: todo.id, localDate: '2027-01-10' }));
    await store.saveRow('sessions', buildSession({ todoId: todo.id, localDate: TODAY }));

    const todos = await readTodosWithProgress(store, TODAY);

    expect(todos).toMatchObject([{ pomodorosCompleted, creditedSeconds }]);
  },
);
