import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type {
  CategoryResponse,
  PostCreate,
  PostDetail,
} from '../mobile/src/services/api/generated';
import { callApi, expect, type TestUser } from './support';

export interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Tests share one feed, so each names its posts uniquely. */
export function createUniqueTitle(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export async function createPost(
  user: TestUser,
  fields: Partial<PostCreate> & { title: string },
): Promise<PostDetail> {
  const { items } = await callApi<{ items: CategoryResponse[] }>('GET', '/categories', {
    as: user,
  });
  const body = { categoryId: items[0]?.id, type: 'note', bodyHtml: '<p>Notes</p>', ...fields };
  return callApi('POST', '/posts', { as: user, body });
}

export async function createImageFile(
  color: string,
  width = 400,
  height = 300,
): Promise<ImageFile> {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return { name: 'photo.png', mimeType: 'image/png', buffer: await image.png().toBuffer() };
}

export async function addPhotos(page: Page, files: ImageFile[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (await fileChooser).setFiles(files);
}

export async function chooseCategory(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Category' }).click();
  await page.getByRole('radio', { name }).click();
}

/** Types a heading, bold and italic words, a list and a quote, using the toolbar. */
export async function typeFormattedBody(page: Page): Promise<void> {
  const body = page.frameLocator('iframe').getByRole('textbox', { name: 'Post text' });
  const toggleFormat = async (name: string, isChecked = true): Promise<void> => {
    const button = page.getByRole('checkbox', { name, exact: true });
    await button.click();
    await expect(button).toBeChecked({ checked: isChecked });
    await expect(body).toBeFocused();
  };
  await body.click();
  await toggleFormat('Heading');
  await page.keyboard.type('The plan\nStart ');
  await toggleFormat('Bold');
  await page.keyboard.type('early');
  await toggleFormat('Bold', false);
  await page.keyboard.type(' and ');
  await toggleFormat('Italic');
  await page.keyboard.type('small');
  await toggleFormat('Italic', false);
  await page.keyboard.press('Enter');
  await toggleFormat('Bulleted list');
  await page.keyboard.type('Read\nRecall\n\n');
  await toggleFormat('Quote');
  await page.keyboard.type('One Pomodoro at a time');
}
