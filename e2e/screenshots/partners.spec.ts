import { callApi, captureScreen, createUser, expect, runDevAction, test } from '../support';
import type { TestUserFields } from '../support';
import { follow, hostCoStudy, listExams, uploadCurrentSession } from '../support/partners';

const LONGEST_NICKNAME = 'Wolfgang Maximiliana';

/** Creates Lin and six matches. Lin follows the first four. */
async function createLearners() {
  const examIds = (await listExams(await createUser())).slice(0, 2).map(({ id }) => id);
  const school = crypto.randomUUID();
  const fields: TestUserFields[] = [
    { nickname: 'Lin', targetExamIds: examIds, school, interests: ['math', 'physics', 'music'] },
    { nickname: 'Mei', targetExamIds: examIds, school, interests: ['math', 'art'] },
    { nickname: 'Jun', targetExamIds: examIds.slice(1), school, interests: ['physics'] },
    { nickname: LONGEST_NICKNAME, targetExamIds: examIds.slice(1), school },
    { nickname: '王小雨', school, interests: ['music', 'math'] },
    { nickname: 'Kai', school, interests: ['music'] },
    { nickname: 'Noor', school },
  ];
  const users = await Promise.all(fields.map((user) => createUser({ grade: 'grade12', ...user })));
  await Promise.all(users.map((user, index) => uploadCurrentSession(user, 95 + index * 83)));
  const [lin, ...matches] = users;
  for (const match of matches.slice(0, 4)) await follow(lin!, match);
  return { lin: lin!, mei: matches[0]!, longNamed: matches[2]! };
}

test('partners', async ({ openApp }) => {
  const { lin, mei } = await createLearners();
  const meiPage = await openApp({ user: mei, path: '/focus' });
  await meiPage.getByRole('button', { name: 'Start focus' }).click();
  const page = await openApp({ user: lin, path: '/partners' });
  await runDevAction(page, 'advanceClock', 18 * 60);
  await expect(page.getByText(/^Focusing for/)).toBeVisible();
  await captureScreen(page, 'partners-match');

  await page.getByRole('button', { name: 'Interest' }).click();
  await captureScreen(page, 'partners-filter');
  await page.getByRole('radio', { name: 'Law' }).click();
  await page.getByRole('checkbox', { name: 'Same school' }).click();
  await expect(page.getByText('Nobody fits these filters')).toBeVisible();
  await captureScreen(page, 'partners-match-no-results');

  await page.getByRole('tab', { name: 'Studying now' }).click();
  await expect(page.getByTestId('studying-now')).toBeVisible();
  await captureScreen(page, 'partners-studying-now');

  await page.getByTestId('studying-now').getByRole('button', { name: 'Mei' }).click();
  await expect(page.getByText('Focus this week')).toBeVisible();
  await captureScreen(page, 'partners-profile');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await expect(page.getByRole('button', { name: /^Rank 1,/ }).first()).toBeVisible();
  await captureScreen(page, 'partners-leaderboard');
});

test('partners without data', async ({ openApp }) => {
  const user = await createUser({ hideFromRankings: true });
  const page = await openApp({ user, path: '/partners' });
  await expect(page.getByText('No matches yet')).toBeVisible();
  await captureScreen(page, 'partners-match-empty');

  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await expect(page.getByText('First place is open')).toBeVisible();
  await captureScreen(page, 'partners-leaderboard-empty');

  await runDevAction(page, 'setOffline', true);
  await page.getByRole('tab', { name: 'Studying now' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'partners-offline');
});

test('blocked users', async ({ openApp }) => {
  const user = await createUser();
  for (const nickname of [LONGEST_NICKNAME, 'Kai']) {
    await callApi('PUT', `/blocks/${(await createUser({ nickname })).user.id}`, { as: user });
  }
  const page = await openApp({ user, path: '/settings/blocked-users' });
  await expect(page.getByRole('button', { name: 'Unblock Kai' })).toBeVisible();
  await captureScreen(page, 'partners-blocked-users');
});

test('school suggestions', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/settings/profile' });
  await page.getByRole('button', { name: 'Near me' }).click();
  await page.getByRole('button', { name: 'Tongji University' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'schools-nearby');
});

test('co-study', async ({ openApp }) => {
  const { lin, mei, longNamed } = await createLearners();
  const guestPage = await openApp({ user: longNamed, path: '/co-study/000000' });
  await guestPage.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(guestPage.getByText('No co-study has this code')).toBeVisible();
  await captureScreen(guestPage, 'co-study-wrong-code');

  const meiPage = await openApp({ user: mei, path: '/focus' });
  const page = await openApp({ user: lin, path: '/focus' });
  await guestPage.getByRole('textbox').fill(await hostCoStudy(page));
  await guestPage.getByRole('button', { name: 'Join', exact: true }).click();
  await captureScreen(guestPage, 'co-study-lobby-guest');
  await captureScreen(page, 'co-study-lobby-host');

  await page.getByRole('button', { name: 'Invite partners' }).click();
  await page.getByRole('button', { name: 'Invite Mei' }).click();
  await expect(meiPage.getByTestId('invitation-banner')).toBeVisible();
  await captureScreen(meiPage, 'co-study-invitation');
  await captureScreen(page, 'co-study-invite');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Start together' }).click();
  await meiPage.goto('/');
  await meiPage.getByRole('button', { name: 'Join', exact: true }).click();
  await meiPage.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreen(page, 'co-study-running');

  await page.getByRole('button', { name: 'Resume' }).click();
  await runDevAction(page, 'advanceClock', 3300);
  await expect(page.getByTestId('co-study-participants')).toBeVisible();
  await captureScreen(page, 'co-study-summary');
});
