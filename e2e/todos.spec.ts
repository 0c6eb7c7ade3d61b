import type { Page } from '@playwright/test';

import { buildTodo } from '../dev/testing/rows';
import { createUser, expect, signInAgain, test } from './support';
import { addTodo, getTodoCheckbox, uploadRows } from './todoSupport';

function listTitles(page: Page) {
  return page
    .getByTestId('todo-list')
    .getByRole('checkbox')
    .evaluateAll((checkboxes) => checkboxes.map((checkbox) => checkbox.ariaLabel));
}

test('acceptance 11: a to-do created offline appears on a second device', async ({ openApp }) => {
  const user = await createUser();
  const phone = await openApp({ user, path: '/todos' });
  const tablet = await openApp({ user: await signInAgain(user), path: '/todos' });
  await expect(phone.getByText('What will you study first?')).toBeVisible();

  await phone.context().setOffline(true);
  await expect(phone.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await addTodo(phone, 'Chapter 3');
  await expect(getTodoCheckbox(phone, 'Chapter 3')).toBeVisible();
  await expect(tablet.getByText('What will you study first?')).toBeVisible();
  await phone.context().setOffline(false);

  await expect(getTodoCheckbox(tablet, 'Chapter 3')).toBeVisible();
});

test('a to-do created offline survives a restart without a connection', async ({ openApp }) => {
  const page = await openApp({
    user: await createUser(),
    path: '/todos',
    controls: { isOffline: true },
  });
  await addTodo(page, 'Chapter 3');
  await expect(getTodoCheckbox(page, 'Chapter 3')).toBeVisible();

  await page.reload();

  await expect(getTodoCheckbox(page, 'Chapter 3')).toBeVisible();
});

test('a long press drags a to-do to a new position', async ({ openApp }) => {
  const user = await createUser();
  await uploadRows(user, { todos: ['A', 'B', 'C'].map((title) => buildTodo({ title })) });
  const page = await openApp({ user, path: '/todos' });
  await expect.poll(() => listTitles(page)).toEqual(['A', 'B', 'C']);
  const rows = page.getByTestId('todo-list').getByTestId('todo-row');
  const lastRow = (await rows.last().boundingBox())!;

  await rows.first().hover();
  await page.mouse.down();
  await expect(page.getByTestId('drag-highlight')).toBeVisible();
  await page.waitForTimeout(100);
  await page.mouse.move(lastRow.x + lastRow.width / 2, lastRow.y + lastRow.height, { steps: 12 });
  await page.mouse.up();

  await expect.poll(() => listTitles(page)).toEqual(['B', 'C', 'A']);
});
