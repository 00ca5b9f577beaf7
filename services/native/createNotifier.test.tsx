import { NativeModules, Platform } from 'react-native';

// The library reads Platform.OS once, when it is loaded.
Platform.OS = 'android';
const nativeModule = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({}),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  requestPermission: jest.fn(),
  getNotificationSettings: jest.fn(async () => ({ android: { alarm: 1 } })),
  getTriggerNotificationIds: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
};
NativeModules.NotifeeApiModule = nativeModule;
const notifier = require('./createNotifier').createNotifier();

async function scheduleNotification(fields) {
  await notifier.scheduleNotification({
    id: 'timer',
    title: 'Pasta',
    body: 'Time is up',
    timestamp: Date.now() + 60_000,
    ...fields,
  });
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

test('schedules a notification at its timestamp', async () => {
  const timestamp = Date.now() + 600_000;
  const { notification, trigger } = await scheduleNotification({ timestamp });

  expect(notification.id).toBe('timer');
  expect(trigger.timestamp).toBe(timestamp);
});

test('posts to a channel that it has created', async () => {
  const { notification } = await scheduleNotification({});

  expect(notification.android.channelId).toBe(nativeModule.createChannel.mock.lastCall[0].id);
});

test('moves a past timestamp into the future', async () => {
  const startTime = Date.now();
  const { trigger } = await scheduleNotification({ timestamp: startTime - 5000 });

  expect(trigger.timestamp).toBeGreaterThan(startTime);
});

test("escapes the user's text, which Android parses as HTML", async () => {
  const { notification } = await scheduleNotification({ title: 'Mac & cheese <b>' });

  expect(notification.title).toBe('Mac &amp; cheese &lt;b>');
});

test.each([
  [1, true],
  [0, false],
])('maps the authorization status %i to %p', async (authorizationStatus, expected) => {
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus, android: {} });

  expect(await notifier.requestPermission()).toBe(expected);
});

describe('without the exact alarm permission', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    nativeModule.getNotificationSettings.mockResolvedValue({ android: { alarm: 0 } });
    nativeModule.getTriggerNotificationIds.mockResolvedValue(['timer']);
    await scheduleNotification({ timestamp: Date.now() + 60_000 });
  });

  afterEach(() => jest.useRealTimers());

  it('reports that it cannot schedule exactly', async () => {
    expect(await notifier.canScheduleExactly()).toBe(false);
  });

  it('displays the notification on time in place of the alarm', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(nativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['timer']);
    expect(nativeModule.displayNotification.mock.calls).toMatchObject([[{ id: 'timer' }]]);
  });

  it.each([
    ['the alarm fired', () => nativeModule.getTriggerNotificationIds.mockResolvedValue([])],
    ['it was cancelled', () => notifier.cancelNotification('timer')],
    ['it was postponed', () => scheduleNotification({ timestamp: Date.now() + 120_000 })],
  ])('does not display it if %s', async (_, changeNotification) => {
    await changeNotification();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });
});
