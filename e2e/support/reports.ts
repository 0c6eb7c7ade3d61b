import { randomUUID } from 'node:crypto';

import type { ListCategoriesResponse, ReportReason } from '../../mobile/src/services/api/generated';
import { callApi, createUser, type TestUser } from './api';

/** Publishes a post by `author`, and has a new user report it for each of `reasons`. */
export async function createReportedPost(
  author: TestUser,
  title: string,
  reasons: ReportReason[],
): Promise<void> {
  const categories = await callApi<ListCategoriesResponse>('GET', '/categories', { as: author });
  const id = randomUUID();
  const bodyHtml = '<p>I have the answers to next week’s mock exam. Ask me for the price.</p>';
  await callApi('POST', '/posts', {
    as: author,
    body: { id, title, bodyHtml, type: 'note', categoryId: categories.items[0]?.id },
  });
  for (const reason of reasons) {
    const details = reason === 'cheating' ? 'This was posted in our class group too.' : undefined;
    await callApi('POST', '/reports', {
      as: await createUser(),
      body: { targetType: 'post', targetId: id, reason, details },
    });
  }
}
