import type { Locator, Page } from '@playwright/test';

import type { RowsByTable } from '../mobile/src/services/database/syncedTables';
import { callApi, type TestUser } from './support';

const UPLOAD_ROW_COUNT = 1000;

/** Stores rows on the server, as another device of `user` would. */
export async function uploadRows(user: TestUser, rows: Partial<RowsByTable>): Promise<void> {
  let cursor = 0;
  for (const [table, tableRows] of Object.entries(rows)) {
    for (let start = 0; start < tableRows.length; start += UPLOAD_ROW_COUNT) {
      const body = { cursor, [table]: tableRows.slice(start, start + UPLOAD_ROW_COUNT) };
      ({ cursor } = await callApi<{ cursor: number }>('POST', '/sync', { as: user, body }));
    }
  }
}

/** Adds a to-do from the To-dos tab. */
export async function addTodo(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'New to-do' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
}

export function getTodoCheckbox(page: Page, title: string): Locator {
  return page.getByTestId('todo-list').getByRole('checkbox', { name: title, exact: true });
}
