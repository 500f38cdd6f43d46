import type { Access } from '@/services/permissions/access';
import type { Alert, AlertListeners } from './types';

// A page can alert only while it is open. It watches the clock, since a timer stands still while the computer sleeps.

export const ALERT_CAPACITY = 400;
const TICK_MS = 1000;

let pending: readonly Alert[] = [];
const shown = new Set<Notification>();

export async function checkAlertAccess(): Promise<Access> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export async function askAlertAccess(): Promise<Access> {
  if ((await checkAlertAccess()) === 'unasked') await Notification.requestPermission();
  return checkAlertAccess();
}

export async function replaceAlerts(alerts: readonly Alert[]): Promise<void> {
  pending = alerts;
}

export async function dismissAlerts(): Promise<void> {
  for (const notification of shown) notification.close();
  shown.clear();
}

/** A repeating alert fires once here: `onFire` is the cue to plan the next. */
export function watchAlerts({ onOpen, onFire }: AlertListeners): () => void {
  async function notify({ id, title, body, fieldId }: Alert): Promise<void> {
    const notification = new Notification(title, { body, tag: id });
    shown.add(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      onOpen(fieldId);
    };
  }

  const timer = setInterval(() => {
    const due = pending.filter(({ at }) => at.getTime() <= Date.now());
    pending = pending.filter((alert) => !due.includes(alert));
    for (const alert of due) {
      onFire(alert);
      // Chrome on Android refuses a page's own notifications, which leaves the message in the page.
      notify(alert).catch(console.warn);
    }
  }, TICK_MS);
  return () => clearInterval(timer);
}
