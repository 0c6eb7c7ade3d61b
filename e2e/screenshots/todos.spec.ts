import { buildSession, buildTodo } from '../../dev/testing/rows';
import { captureScreen, createUser, expect, runDevAction, test } from '../support';
import { addTodo, getTodoCheckbox, uploadRows } from '../todoSupport';

const TIME = '2027-01-11T18:00:00+08:00';
const COUNTDOWN = { timingMode: 'countdown', pomodoroTarget: null, studyMode: 'strict' } as const;

test('to-do list and editor', async ({ openApp }) => {
  const user = await createUser();
  const calculus = buildTodo({ title: 'Calculus, chapter 3' });
  const vocabulary = buildTodo({
    title: 'Vocabulary, list 14',
    status: 'done',
    completedDate: '2027-01-11',
  });
  await uploadRows(user, {
    todos: [
      calculus,
      buildTodo({ title: 'English reading', color: 'teal', ...COUNTDOWN, targetMinutes: 30 }),
      buildTodo({ title: 'Physics error log', color: 'amber', dueDate: '2027-01-10' }),
      buildTodo({
        title: '考研政治马克思主义基本原理第三章选择题错题整理与复盘'.repeat(3).slice(0, 60),
        color: 'pink',
        dueDate: '2027-01-13',
        repeat: 'weekly',
        ...COUNTDOWN,
        targetMinutes: 90,
      }),
      buildTodo({ title: 'Essay outline', color: 'sky', dueDate: '2027-01-15' }),
      vocabulary,
    ],
    sessions: [calculus, vocabulary, vocabulary].map(({ id }) => buildSession({ todoId: id })),
  });
  const page = await openApp({ user, path: '/todos', time: TIME });
  await expect(getTodoCheckbox(page, 'Essay outline')).toBeVisible();
  await captureScreen(page, 'todos');

  await page.getByRole('button', { name: 'Reorder' }).click();
  await captureScreen(page, 'todos-reorder');
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await page.getByTestId('todo-list').getByText('Essay outline').click();
  await captureScreen(page, 'todos-editor');
});

test('empty to-do list', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/todos', time: TIME });
  await runDevAction(page, 'setOffline', true);
  await expect(page.getByText('What will you study first?')).toBeVisible();
  await captureScreen(page, 'todos-empty-offline');

  await addTodo(page, ' ');
  await expect(page.getByText('Use 1 to 60 characters.')).toBeVisible();
  await captureScreen(page, 'todos-editor-error');
});

test('rejected rows', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/todos', time: TIME });
  await page.route('**/sync', (route) => {
    const body = route.request().postDataJSON();
    const todos = body.todos.map((todo: object) => ({ ...todo, pomodoroTarget: 99 }));
    return route.continue({ postData: { ...body, todos } });
  });
  await addTodo(page, 'Chapter 3');
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'todos-rejected');
});
