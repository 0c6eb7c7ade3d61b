import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { initializeI18n } from '../../locales/i18n';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const appLifecycle = { runWithSystemDialog: jest.fn((task) => task()) };
const notification = {
  id: 'timer:0',
  channel: 'timer',
  title: 'Title',
  body: 'Body',
  fireAt: 5000,
};

beforeAll(() => initializeI18n('zh'));

describe('registerDevice', () => {
  it('asks for permission as a system dialog', async () => {
    native.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    native.requestPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await createNotifier(appLifecycle).registerDevice()).toBe('granted');
    expect(appLifecycle.runWithSystemDialog).toHaveBeenCalledTimes(1);
  });

  it('does not ask after a final refusal', async () => {
    native.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await createNotifier(appLifecycle).registerDevice()).toBe('denied');
    expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it("names the channels in the learner's language", async () => {
    native.getPermissionsAsync.mockResolvedValue({ granted: true });

    await createNotifier(appLifecycle).registerDevice();

    expect(native.setNotificationChannelAsync.mock.calls).toMatchObject([
      ['timer', { name: '计时器' }],
      ['reminders', { name: '提醒' }],
    ]);
  });
});

it.each([
  [5000, { type: 'date', date: 5000, channelId: 'timer' }],
  [null, { channelId: 'timer' }],
])('schedules a notification with fireAt %j on its channel', async (fireAt, trigger) => {
  await createNotifier(appLifecycle).schedule({ ...notification, fireAt });

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: 'timer:0', trigger }),
  );
});

describe('openExactAlarmSettings', () => {
  function createAndroidNotifier(apiLevel) {
    const osProperty = jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(apiLevel);
    const notifier = createNotifier(appLifecycle);
    osProperty.restore();
    return notifier;
  }

  it('opens the system setting on Android 12', async () => {
    await createAndroidNotifier(31).openExactAlarmSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  it('is null on Android 11, whose alarms are always exact', () => {
    expect(createAndroidNotifier(30).openExactAlarmSettings).toBeNull();
  });
});

it('cancels both a pending and a delivered notification', async () => {
  await createNotifier(appLifecycle).cancel('timer:0');

  expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('timer:0');
  expect(native.dismissNotificationAsync).toHaveBeenCalledWith('timer:0');
});

it.each([
  ['reminders', true],
  ['timer', false],
])('in the foreground, a banner on the %s channel is %s', async (channel, expected) => {
  createNotifier(appLifecycle);
  const [{ handleNotification }] = native.setNotificationHandler.mock.lastCall;

  const behavior = await handleNotification({ request: { content: { data: { channel } } } });

  expect(behavior.shouldShowBanner).toBe(expected);
});

it('returns the link of the tap that launched the app, and clears it', () => {
  const content = { data: { url: 'deskmate://check-in' } };
  native.getLastNotificationResponse.mockReturnValue({ notification: { request: { content } } });

  expect(createNotifier(appLifecycle).takeLaunchUrl()).toBe('deskmate://check-in');
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports the link of a tap while the app runs', () => {
  const listener = jest.fn();
  createNotifier(appLifecycle).subscribeToTaps(listener);
  const [handleResponse] = native.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse({ notification: { request: { content: { data: { url: 'deskmate://todos' } } } } });

  expect(listener.mock.calls).toEqual([['deskmate://todos']]);
});
