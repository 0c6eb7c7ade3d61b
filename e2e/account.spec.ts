import { readFile } from 'node:fs/promises';

import { buildSession } from '../dev/testing/rows';
import { createUser, expect, signInAgain, test } from './support';
import { uploadRows } from './todoSupport';

test('sessions are shared as a CSV file in local time', async ({ openApp }) => {
  const user = await createUser();
  await uploadRows(user, { sessions: [buildSession({ note: '第3章, "复习"\n完成' })] });
  const page = await openApp({ user, path: '/settings/data' });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Study sessions' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffDate,/);
  expect(csv).toContain('2027-01-11 17:00:00');
  expect(csv).toContain('"第3章, ""复习""\n完成"');
});

test('deleting the account signs out and clears both of its devices', async ({ openApp }) => {
  const user = await createUser();
  const socketEvents: string[] = [];
  const tablet = await openApp({
    user: await signInAgain(user),
    prepare: async (page) =>
      page.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => socketEvents.push(String(payload))),
      ),
  });
  const phone = await openApp({ user, path: '/settings/data' });
  // Socket.IO packet 40 confirms the connection.
  await expect.poll(() => socketEvents.some((packet) => packet.startsWith('40'))).toBe(true);

  await phone.getByRole('button', { name: 'Delete my account' }).click();
  await phone.getByRole('button', { name: 'Delete for good' }).click();

  await Promise.all(
    [phone, tablet].map(async (page) => {
      await expect(page.getByText('Your account has been deleted.', { exact: true })).toBeVisible();
      await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
      expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.user.id);
    }),
  );
});
