import { captureScreen, createUser, expect, runDevAction, test } from '../support';
import { failRequests, holdRequests } from './requests';

const SCREEN_PATHS = {
  'partners-match': '/partners',
  'partners-studying-now': '/partners?tab=presence',
  'partners-leaderboard': '/partners?tab=leaderboard',
  'partners-blocked-users': '/settings/blocked-users',
  exams: '/exams',
  'check-in': '/check-in',
  'check-in-rankings': '/check-in/rankings',
  'check-in-calendar': '/check-in/calendar',
  'admin-reports': '/admin/reports',
  'admin-exams': '/admin/exams',
};

for (const [name, path] of Object.entries(SCREEN_PATHS)) {
  test(`${name} while loading, after a server error and offline`, async ({ openApp }) => {
    const user = await createUser({ role: 'admin' });
    const page = await openApp({ user, path, prepare: holdRequests });
    const retryButton = page.getByRole('button', { name: 'Try again' }).last();
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await failRequests(page);
    await page.reload();
    await expect(retryButton).toBeVisible();
    await captureScreen(page, `${name}-server-error`);

    await runDevAction(page, 'setOffline', true);
    await retryButton.click();
    await expect(page.getByText(/Check your connection/).last()).toBeVisible();
    await captureScreen(page, `${name}-no-connection`);
  });
}
