import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';
import { toAccess, type Access } from '@/services/permissions/access';
import type { Alert, AlertListeners } from './types';

/** iOS keeps 64 pending alerts, and Android refuses an app's 501st alarm. */
export const ALERT_CAPACITY = Platform.OS === 'ios' ? 64 : 400;

const channelId = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('reminder.list'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Never prompts. */
export async function checkAlertAccess(): Promise<Access> {
  return toAccess(await Notifications.getPermissionsAsync());
}

export async function askAlertAccess(): Promise<Access> {
  // Any request on Android sends the app to the background, which pauses a walk.
  if ((await checkAlertAccess()) === 'granted') return 'granted';
  // Android prompts only for an app that has a channel.
  await createChannel();
  return toAccess(await Notifications.requestPermissionsAsync());
}

function triggerOf({ at, repeat }: Alert): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY, MONTHLY } = Notifications.SchedulableTriggerInputTypes;
  const clock = { channelId, hour: at.getHours(), minute: at.getMinutes() };
  switch (repeat) {
    case 'none':
      return { type: DATE, channelId, date: at };
    case 'daily':
      return { type: DAILY, ...clock };
    case 'weekly':
      return { type: WEEKLY, weekday: at.getDay() + 1, ...clock };
    case 'monthly':
      return { type: MONTHLY, day: at.getDate(), ...clock };
  }
}

/** Makes these the only pending alerts, leaving alone those that are right already. */
export async function replaceAlerts(alerts: readonly Alert[]): Promise<void> {
  const missing = new Map(alerts.map((alert) => [alert.id, alert]));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const wanted = missing.get(identifier);
    if (wanted?.title === content.title && wanted.body === (content.body ?? '')) missing.delete(identifier);
    else await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (missing.size > 0) await createChannel();
  for (const alert of missing.values()) {
    const { id, title, body, fieldId } = alert;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: fieldId ? { fieldId } : {} },
      trigger: triggerOf(alert),
    });
  }
}

/** Takes away the alerts that have fired and are still on show. */
export function dismissAlerts(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Also reports the tap that started the app. Returns a function that stops it. */
export function watchAlerts({ onOpen }: AlertListeners): () => void {
  // Without a handler, nothing is shown while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function open(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const fieldId = response.notification.request.content.data?.fieldId;
    onOpen(typeof fieldId === 'string' ? fieldId : null);
  }

  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
