import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { lightFormat } from 'date-fns';

import { buildCheckInStatus, buildExam, WAKE_CHECK_IN } from '../../../../dev/testing/exams';
import { buildTodo } from '../../../../dev/testing/rows';
import { seedRows } from '../../../../dev/testing/seedRows';
import { createTestApp, type TestApp } from '../../../../dev/testing/testApp';
import { TEST_START_TIME } from '../../../../dev/testing/testServices';
import { buildTimerSetup } from '../../../../dev/testing/timers';
import { ReminderHost } from '../../components/reminders/ReminderHost';
import { DEFAULT_PRESET } from '../../domain/focus/presets';
import { DEFAULT_REMINDER_SETTINGS } from '../../domain/reminders/reminderSettings';
import { useReminderSettingsStore } from '../../store/reminderSettingsStore';
import { resetTimerStore, startTimer } from '../../store/timerStore';
import { ReminderSettingsScreen } from './ReminderSettingsScreen';

const WAKE_ID = 'reminder:wake:2027-01-11';

beforeEach(() => {
  resetTimerStore();
  useReminderSettingsStore.setState(DEFAULT_REMINDER_SETTINGS);
});

function createApp(status = buildCheckInStatus()) {
  const app = createTestApp();
  app.api.onGet(/^\/check-ins\/status/).reply(200, status);
  app.api.onGet('/exams/pinned').reply(200, { exam: buildExam() });
  return app;
}

function renderWithHost(app: TestApp) {
  return app.render(
    <>
      <ReminderHost />
      <ReminderSettingsScreen />
    </>,
  );
}

function findNotification(app: TestApp, id: string) {
  return app.services.notifier.getPendingNotifications().find((pending) => pending.id === id);
}

function waitForWakeReminder(app: TestApp, expectedTime: string | undefined) {
  return waitFor(() => {
    const fireAt = findNotification(app, WAKE_ID)?.fireAt;
    expect(fireAt ? lightFormat(fireAt, 'HH:mm') : undefined).toBe(expectedTime);
  });
}

it.each([
  [WAKE_ID, 'Up yet?', 'deskmate://check-in?kind=wake'],
  ['reminder:todo:2027-01-12', '1 to-do is due today', 'deskmate://todos'],
  ['reminder:exam:2027-05-31', '7 days to Gaokao', 'deskmate://exams'],
])('schedules %s with its title and link', async (id, title, url) => {
  const app = createApp();
  await seedRows(app, { todos: [buildTodo({ dueDate: '2027-01-12' })] });

  await renderWithHost(app);

  await waitFor(() => expect(findNotification(app, id)).toMatchObject({ title, url }));
});

it("cancels an earlier run's reminder for a check-in that is made, but no timer alert", async () => {
  const app = createApp(buildCheckInStatus({ checkIns: [WAKE_CHECK_IN] }));
  for (const id of [WAKE_ID, 'timer:0']) {
    const fireAt = TEST_START_TIME + 60_000;
    await app.services.notifier.schedule({ id, channel: 'timer', title: '', body: '', fireAt });
  }

  await renderWithHost(app);

  await waitForWakeReminder(app, undefined);
  expect(findNotification(app, 'timer:0')).toBeDefined();
});

it('cancels a reminder that is switched off', async () => {
  const app = createApp();
  await renderWithHost(app);
  await waitForWakeReminder(app, '09:30');

  fireEvent.press(screen.getByRole('switch', { name: /Wake check-in/ }));

  await waitForWakeReminder(app, undefined);
});

it('moves a reminder to the picked time', async () => {
  const app = createApp();
  await renderWithHost(app);

  fireEvent.press(screen.getByRole('button', { name: /09:30/ }));
  fireEvent.press(await screen.findByRole('radio', { name: ':45' }));

  await waitForWakeReminder(app, '09:45');
});

it('moves a reminder past the end of a session that starts', async () => {
  const app = createApp();
  await renderWithHost(app);
  await waitForWakeReminder(app, '09:30');
  const preset = { ...DEFAULT_PRESET, timingMode: 'countdown' as const, targetMinutes: 40 };
  const setup = buildTimerSetup({ preset, startedAt: TEST_START_TIME });

  act(() => void startTimer(setup, 'foreground', app.services.clock));

  await waitForWakeReminder(app, '09:41');
});

it('explains a denied permission', async () => {
  const app = createApp();
  app.actions.setPermissionDenied('notifications', true);

  await renderWithHost(app);

  expect(await screen.findByText(/Notifications are off for Deskmate/)).toBeOnTheScreen();
});
