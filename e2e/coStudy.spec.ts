import type { Page, WebSocketRoute } from '@playwright/test';

import { createUser, expect, runDevAction, test } from './support';
import { follow, hostCoStudy } from './support/partners';

/** Closes a page's socket from outside and refuses new ones, so the app must reconnect itself. */
function createSocketProxy() {
  let isDropped = false;
  let openRoute: WebSocketRoute | undefined;
  return {
    install: (page: Page) =>
      page.routeWebSocket(/socket\.io/, async (route) => {
        if (isDropped) return route.close();
        openRoute = route;
        route.connectToServer();
      }),
    async drop() {
      isDropped = true;
      await openRoute?.close();
    },
    restore() {
      isDropped = false;
    },
  };
}

test('two browsers co-study through a dropped connection', async ({ openApp }) => {
  const [mei, jun] = [await createUser({ nickname: 'Mei' }), await createUser({ nickname: 'Jun' })];
  const meiPage = await openApp({ user: mei, path: '/focus' });
  const code = await hostCoStudy(meiPage);
  const junSocket = createSocketProxy();
  const junPage = await openApp({
    user: jun,
    path: `/co-study/${code}`,
    prepare: junSocket.install,
  });
  const junStatus = meiPage.getByTestId(`member-${jun.user.id}`);
  const meiStatus = junPage.getByTestId(`member-${mei.user.id}`);

  await test.step('both start together', async () => {
    await junPage.getByRole('button', { name: 'Join', exact: true }).click();
    await expect(junPage.getByText('Waiting for Mei to start')).toBeVisible();
    await meiPage.getByRole('button', { name: 'Start together' }).click();
    await expect(junStatus).toContainText('focusing');
    await expect(meiStatus).toContainText('focusing');
  });

  await test.step('the timer runs on without a connection', async () => {
    await junSocket.drop();
    await expect(junPage.getByRole('alert').filter({ hasText: 'Reconnecting' })).toBeVisible();
    await expect(junStatus).toContainText('offline');
    await runDevAction(junPage, 'advanceClock', 300);
    await expect(junPage.getByRole('timer')).toHaveText(/^(20|19|18):/);
  });

  await test.step('the latest status is resent on return', async () => {
    await junPage.getByRole('button', { name: 'Pause' }).click();
    junSocket.restore();
    await expect(junStatus).toContainText('paused');
    await expect(meiStatus).toContainText('focusing');
  });

  await test.step('the Summary tells who took part', async () => {
    await runDevAction(meiPage, 'advanceClock', 3300);
    await expect(meiPage.getByTestId('co-study-participants')).toContainText('Jun');
    await expect(meiStatus).toContainText('left');
  });
});

test('an invitation shows as a banner, waits on Home and joins a started co-study', async ({
  openApp,
}) => {
  const [mei, jun] = [await createUser({ nickname: 'Mei' }), await createUser({ nickname: 'Jun' })];
  await follow(mei, jun);
  const junPage = await openApp({ user: jun, path: '/co-study' });
  await expect(junPage.getByRole('button', { name: 'Host a co-study' })).toBeEnabled();
  const meiPage = await openApp({ user: mei, path: '/focus' });
  await hostCoStudy(meiPage);

  await meiPage.getByRole('button', { name: 'Invite partners' }).click();
  await meiPage.getByRole('button', { name: 'Invite Jun' }).click();

  await expect(junPage.getByTestId('invitation-banner')).toContainText('Mei invites you');
  await meiPage.getByRole('button', { name: 'Close' }).click();
  await meiPage.getByRole('button', { name: 'Start together' }).click();
  await junPage.goto('/');
  await junPage.getByTestId('co-study-invitations').getByRole('button', { name: 'Join' }).click();
  await expect(junPage.getByTestId(`member-${mei.user.id}`)).toContainText('focusing');
});
