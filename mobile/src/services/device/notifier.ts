import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import type { AppLifecycle } from './appLifecycle';

export type NotificationChannel = 'timer' | 'reminders';

/** `undetermined` means that a request shows the prompt; `denied` needs the system settings. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Epoch milliseconds, or null for now. iOS rejects a time less than 1 s ahead. */
  fireAt: number | null;
  /** The deep link that a tap opens. */
  url?: string;
}

export interface Notifier {
  /** Creates the Android channels and asks for permission if the system still allows a prompt. */
  registerDevice(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Opens Android's "Alarms & reminders" setting. Null where notifications are always exact. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether pending or delivered. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  getPendingIds(): Promise<string[]>;
  /** Returns the `url` of the notification that launched the app, to the first caller only. */
  takeLaunchUrl(): string | null;
  /** Reports the `url` of each notification that is tapped while the app runs. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}

const ANDROID_12_API_LEVEL = 31;

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

/** Does nothing on iOS. Android 13 shows no permission prompt until a channel exists. */
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('timer', {
    name: t('timer.channels.timer'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('reminders', {
    name: t('timer.channels.reminders'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function schedule({
  id,
  channel,
  title,
  body,
  fireAt,
  url,
}: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { channel, url } },
    trigger:
      fireAt === null
        ? { channelId: channel }
        : {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: fireAt,
            channelId: channel,
          },
  });
}

/** Clears the stored response, so that a later `takeLaunchUrl` does not repeat it. */
function takeUrl(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

function subscribeToTaps(listener: (url: string) => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    const url = takeUrl(response);
    if (url) listener(url);
  });
  return () => subscription.remove();
}

export function createNotifier(appLifecycle: AppLifecycle): Notifier {
  Notifications.setNotificationHandler({
    // In the foreground the timer announces its own phases, so only reminders are shown.
    handleNotification: ({ request }) => {
      const isShown = request.content.data?.channel === 'reminders';
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      });
    },
  });

  return {
    async registerDevice() {
      await createChannels();
      const permission = await getPermission();
      if (permission !== 'undetermined') return permission;
      return toPermission(
        await appLifecycle.runWithSystemDialog(() => Notifications.requestPermissionsAsync()),
      );
    },
    getPermission,
    openSettings: () => Linking.openSettings(),
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null,
    schedule,
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async getPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    takeLaunchUrl: () => takeUrl(Notifications.getLastNotificationResponse()),
    subscribeToTaps,
  };
}
