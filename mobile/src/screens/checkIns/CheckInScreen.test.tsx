import { fireEvent, screen } from '@testing-library/react-native';

import { buildCheckInStatus, WAKE_CHECK_IN } from '../../../../dev/testing/exams';
import { createTestApp, type TestApp } from '../../../../dev/testing/testApp';
import type { CheckInKind } from '../../domain/checkIns/windows';
import { CheckInScreen } from './CheckInScreen';

const STATUS_PATH = /^\/check-ins\/status/;

function createApp({ skewSeconds = 0 } = {}) {
  const app = createTestApp();
  app.api.onGet(STATUS_PATH).reply(200, buildCheckInStatus({ streak: 12 }));
  app.api.onGet('/time').reply(() => {
    const now = new Date(app.services.clock.getWallTime() - skewSeconds * 1000);
    return [200, { now: now.toISOString() }];
  });
  return app;
}

function renderScreen(app: TestApp, kind?: CheckInKind) {
  return app.render(<CheckInScreen route={{ params: { kind } }} />);
}

it('opens on the kind whose window is open, with its end and the streak', async () => {
  await renderScreen(createApp());

  expect(await screen.findByText('Open until 10:00 · 12-day streak')).toBeOnTheScreen();
});

it('activates the button when the window opens', async () => {
  const app = createApp();
  await renderScreen(app, 'sleep');
  expect(await screen.findByRole('button', { name: 'Opens 21:00' })).toBeDisabled();

  app.actions.advanceClock(12 * 3600);

  expect(await screen.findByRole('button', { name: 'Good night' })).toBeEnabled();
});

it('shows the time that the server stored', async () => {
  const app = createApp();
  app.api.onPost('/check-ins').reply(201, buildCheckInStatus({ checkIns: [WAKE_CHECK_IN] }));
  await renderScreen(app);

  fireEvent.press(await screen.findByRole('button', { name: "I'm up" }));

  expect(await screen.findByRole('button', { name: 'Checked in at 06:30' })).toBeDisabled();
});

it('blocks a clock that is 301 s off and says how to fix it', async () => {
  await renderScreen(createApp({ skewSeconds: 301 }));

  expect(await screen.findByText(/Turn on automatic date and time/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: "I'm up" })).toBeNull();
});

it('recovers from the retry state', async () => {
  const app = createApp();
  app.api.onGet(STATUS_PATH).networkError();
  await renderScreen(app);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  app.api.onGet(STATUS_PATH).reply(200, buildCheckInStatus());

  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: "I'm up" })).toBeOnTheScreen();
});
