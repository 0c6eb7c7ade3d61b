import { randomUUID } from 'node:crypto';

import { buildTodo } from '../../dev/testing/rows';
import type { Todo } from '../../mobile/src/domain/todos/todo';
import {
  callApi,
  captureScreen,
  createUser,
  expect,
  runDevAction,
  test,
  type OpenApp,
} from '../support';

const LONGEST_TITLE = 'Advanced mathematics, chapter 12: multivariable integration!';

async function openFocusTab(openApp: OpenApp, fields: Partial<Todo>) {
  const user = await createUser();
  const todo = buildTodo({ id: randomUUID(), ...fields });
  await callApi('POST', '/sync', { as: user, body: { cursor: 0, todos: [todo] } });
  const page = await openApp({ user, path: `/focus?todoId=${todo.id}` });
  await expect(page.getByText(todo.title)).toBeVisible();
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  return { page, pressButton };
}

test('a Pomodoro session', async ({ openApp }) => {
  const { page, pressButton } = await openFocusTab(openApp, {
    title: 'Calculus, chapter 3',
    pomodoroTarget: 4,
  });
  await page.getByRole('radio', { name: 'Rain' }).click();
  await captureScreen(page, 'timer-focus');
  await pressButton('Start focus');
  await runDevAction(page, 'advanceClock', 2810);
  await expect(page.getByRole('timer')).toHaveText(/^0[78]:/);
  await pressButton('Pause');
  await captureScreen(page, 'timer-paused');
  await pressButton('White noise');
  await captureScreen(page, 'timer-noise');
  await pressButton('Close');
  await pressButton('Resume');
  await pressButton('Minimise');
  await captureScreen(page, 'timer-minimised');
  await pressButton('Open the running timer');
  await runDevAction(page, 'advanceClock', 560);
  await expect(page.getByRole('button', { name: 'Skip break' })).toBeVisible();
  await captureScreen(page, 'timer-break');
  await runDevAction(page, 'advanceClock', 4000);
  await expect(page.getByText('Your tree has grown')).toBeVisible();
  await captureScreen(page, 'timer-summary');
});

test('a top-student session with the longest title', async ({ openApp }) => {
  const { page, pressButton } = await openFocusTab(openApp, {
    title: LONGEST_TITLE,
    studyMode: 'top',
    pomodoroTarget: 12,
  });
  await pressButton('Start focus');
  await runDevAction(page, 'advanceClock', 3700);
  await runDevAction(page, 'simulateBackground', 'appSwitched', 15);
  await pressButton('End');
  await captureScreen(page, 'timer-end-dialog');
  await pressButton('Keep going');
  await captureScreen(page, 'timer-void');
  await expect(page.getByText('Tap to show the timer')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'timer-dimmed');
});

test('a strict countdown', async ({ openApp }) => {
  const { page, pressButton } = await openFocusTab(openApp, {
    title: LONGEST_TITLE,
    studyMode: 'strict',
    timingMode: 'countdown',
    targetMinutes: 240,
    pomodoroTarget: null,
  });
  await captureScreen(page, 'timer-focus-countdown');
  await pressButton('240 minutes, change length');
  await captureScreen(page, 'timer-minutes');
  await pressButton('Close');
  await pressButton('Start focus');
  await runDevAction(page, 'advanceClock', 9000);
  await captureScreen(page, 'timer-strict');
  await runDevAction(page, 'simulateBackground', 'appSwitched', 2);
  await captureScreen(page, 'timer-abandoned');
});

test('a session under a minute', async ({ openApp }) => {
  const { page, pressButton } = await openFocusTab(openApp, {
    timingMode: 'countup',
    pomodoroTarget: null,
  });
  await pressButton('To-do: Chapter 3');
  await captureScreen(page, 'timer-todo-picker');
  await pressButton('Close');
  await pressButton('Start focus');
  await pressButton('End');
  await pressButton('End session');
  await captureScreen(page, 'timer-discarded');
});
