import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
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

export function createNotifier(): Notifier {
  // The library requires a handler. A press only opens the app, which needs no code.
  notifee.onBackgroundEvent(async () => {});

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission({ badge: false });
      return authorizationStatus === AuthorizationStatus.AUTHORIZED;
    },

    async scheduleNotification(notification) {
      await notifee.createChannel(TIMER_CHANNEL);
      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(notification.timestamp, Date.now() + MIN_DELAY_MS),
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      });
    },

    cancelNotification: id => notifee.cancelNotification(id),
  };
}
