import { screen, userEvent } from '@testing-library/react-native';

import { buildTodo } from '../../../../dev/testing/rows';
import { seedRows } from '../../../../dev/testing/seedRows';
import { createTestApp } from '../../../../dev/testing/testApp';
import type { Todo } from '../../domain/todos/todo';
import { TodayTodos } from './TodayTodos';

async function renderCard(todos: Todo[]) {
  const app = createTestApp();
  await seedRows(app, { todos });
  await app.render(<TodayTodos />, { routeNames: ['Tabs'] });
  return app;
}

it('opens the timer with the to-do on Start', async () => {
  const todo = buildTodo();
  const app = await renderCard([todo]);

  await userEvent.press(await screen.findByRole('button', { name: 'Start Chapter 3' }));

  expect(app.navigation.getCurrentRoute()?.params).toMatchObject({
    screen: 'Focus',
    params: { todoId: todo.id },
  });
});

it('says that the day is done after the last to-do is completed', async () => {
  await renderCard([buildTodo()]);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Chapter 3' }));

  expect(await screen.findByText('All done for today')).toBeOnTheScreen();
});
