import { screen, userEvent } from '@testing-library/react-native';

import { buildSession } from '../../../../dev/testing/rows';
import { seedRows } from '../../../../dev/testing/seedRows';
import { createTestApp } from '../../../../dev/testing/testApp';
import { FocusTreeHistoryScreen } from './FocusTreeHistoryScreen';

async function renderTrees(sessions) {
  const app = createTestApp();
  await seedRows(app, { sessions });
  await app.render(<FocusTreeHistoryScreen />, { routeNames: ['PostEditor'] });
  return app;
}

it('withers only the trees of abandoned sessions without credit', async () => {
  await renderTrees([
    buildSession(),
    buildSession({ state: 'abandoned', pomodorosCompleted: 1 }),
    buildSession({ state: 'abandoned', pomodorosCompleted: 0 }),
  ]);

  expect(await screen.findByLabelText('Your grove: 2 grown, 1 withered')).toBeOnTheScreen();
});

it("starts a post with the period's sessions", async () => {
  const session = buildSession();
  const app = await renderTrees([session, buildSession({ localDate: '2027-01-10' })]);

  await userEvent.press(await screen.findByRole('button', { name: 'Post to Notes' }));

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'PostEditor',
    params: { sessionIds: [session.id] },
  });
});

it('offers to start focusing when there are no trees', async () => {
  await renderTrees([]);

  expect(await screen.findByRole('button', { name: 'Start focusing' })).toBeOnTheScreen();
});
