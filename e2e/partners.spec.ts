import { callApi, createUser, expect, runDevAction, test } from './support';
import { follow, listExams, uploadCurrentSession } from './support/partners';

test('acceptance 08: a shared exam and grade match both users with score 5', async ({
  openApp,
}) => {
  const exam = (await listExams(await createUser())).at(-1)!;
  const profile = { identity: 'graduate', grade: 'doctoral' } as const;
  const mei = await createUser({ ...profile, targetExamIds: [exam.id], nickname: 'Mei' });
  const jun = await createUser({ ...profile, targetExamIds: [exam.id], nickname: 'Jun' });

  for (const [viewer, match] of [
    [mei, jun],
    [jun, mei],
  ] as const) {
    const page = await openApp({ user: viewer, path: '/partners' });

    const card = page.getByTestId(`match-${match.user.id}`);
    await expect(card).toContainText(match.user.nickname);
    await expect(card).toContainText(`Match 5${exam.nameEn}Doctoral`);
  }
});

test('a followed match appears on Home while focusing, until their app closes', async ({
  openApp,
}) => {
  const school = crypto.randomUUID();
  const mei = await createUser({ nickname: 'Mei', school });
  const jun = await createUser({ nickname: 'Jun', school });
  const [meiPage, junPage] = await Promise.all([
    openApp({ user: mei, path: '/partners' }),
    openApp({ user: jun, path: '/focus' }),
  ]);
  await meiPage.getByRole('button', { name: 'Follow Jun' }).click();
  await expect(meiPage.getByRole('button', { name: 'Following Jun' })).toBeVisible();
  await meiPage.getByRole('button', { name: 'Back' }).click();

  await junPage.getByRole('button', { name: 'Start focus' }).click();

  await meiPage.getByRole('button', { name: '1 partner studying now' }).click();
  await runDevAction(meiPage, 'advanceClock', 18 * 60 + 5);
  await expect(meiPage.getByTestId('studying-now')).toContainText('JunFocusing for 18 min');
  await junPage.close();
  await expect(meiPage.getByText('Nobody is studying right now')).toBeVisible();
});

test('blocking a partner removes them from the leaderboard and lists them in Settings', async ({
  openApp,
}) => {
  const [mei, jun] = [await createUser({ nickname: 'Mei' }), await createUser({ nickname: 'Jun' })];
  await follow(mei, jun);
  await uploadCurrentSession(mei, 2);
  await uploadCurrentSession(jun, 3);
  const page = await openApp({ user: mei, path: '/partners?tab=leaderboard' });

  await page.getByRole('button', { name: 'Rank 1, Jun, 3 min' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await page
    .getByRole('dialog', { name: 'Block Jun?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(page.getByRole('button', { name: 'Rank 1, You, 2 min' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await page.getByRole('button', { name: 'Unblock Jun' }).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  expect(await callApi('GET', '/blocks', { as: mei })).toMatchObject({ items: [] });
});
