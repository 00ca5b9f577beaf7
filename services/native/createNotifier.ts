import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';

import type { Notifier, ScheduledNotification } from '../deviceServices';

const TIMER_CHANNEL = {
  id: 'timers',
  name: 'Cooking timers',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** The library rejects a trigger whose timestamp is not in the future. */
const MIN_DELAY_MS = 1000;

/** On Android the library parses a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function buildNotification({ id, title, body }: ScheduledNotification): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: TIMER_CHANNEL.id,
      category: AndroidCategory.ALARM,
      importance: TIMER_CHANNEL.importance,
      smallIcon: 'ic_notification',
      sound: TIMER_CHANNEL.sound,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  };
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Does nothing if the alarm has fired: a timeout can be suspended in the background. */
async function displayIfPending(notification: ScheduledNotification): Promise<void> {
  if ((await notifee.getTriggerNotificationIds()).includes(notification.id)) {
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.displayNotification(buildNotification(notification));
  }
}

export function createNotifier(): Notifier {
  const timeouts = new Map<string, ReturnType<typeof setTimeout>>();

  // The library requires a handler. A press only opens the app, which needs no code.
  notifee.onBackgroundEvent(async () => {});

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission({ badge: false });
      return authorizationStatus === AuthorizationStatus.AUTHORIZED;
    },

    canScheduleExactly,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async scheduleNotification(notification) {
      clearTimeout(timeouts.get(notification.id));
      await notifee.createChannel(TIMER_CHANNEL);
      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(notification.timestamp, Date.now() + MIN_DELAY_MS),
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      });
      // The library has then set an inexact alarm, which can be late even in the foreground.
      if (!(await canScheduleExactly())) {
        const displayNotification = () => displayIfPending(notification).catch(console.warn);
        timeouts.set(
          notification.id,
          setTimeout(displayNotification, notification.timestamp - Date.now()),
        );
      }
    },

    cancelNotification(id) {
      clearTimeout(timeouts.get(id));
      return notifee.cancelNotification(id);
    },
  };
}
