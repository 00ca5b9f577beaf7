import type { Notifier, ScheduledNotification } from '../../services/deviceServices';

/** Schedules with `setTimeout`, so unlike on a phone a reload discards what is scheduled. */
export function createBrowserNotifier(
  isPermissionDenied: () => boolean,
  showNotification: (notification: ScheduledNotification) => void,
): Omit<Notifier, 'canScheduleExactly' | 'openAlarmSettings'> {
  const timeoutIds = new Map<string, number>();

  return {
    requestPermission: async () => !isPermissionDenied(),
    async scheduleNotification(notification) {
      window.clearTimeout(timeoutIds.get(notification.id));
      const delayMs = notification.timestamp - Date.now();
      timeoutIds.set(
        notification.id,
        window.setTimeout(() => showNotification(notification), delayMs),
      );
    },
    cancelNotification: async id => window.clearTimeout(timeoutIds.get(id)),
  };
}
