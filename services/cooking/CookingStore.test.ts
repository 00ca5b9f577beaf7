import { createTestServices } from '../../dev/standIns/createTestServices';
import { EXPIRY_MS } from '../../domain/cooking/cookingState';
import { extendTimer, pauseTimer } from '../../domain/cooking/cookingTimer';
import { UserStorage } from '../account/UserStorage';
import { CookingStore } from './CookingStore';

const MINUTE = 60_000;
const DETAILS = { id: 'boil', recipeId: 'soup', recipeTitle: 'Soup', label: 'Step 1 · Boil' };

let services;
let controls;
let storage;
let store;
let notifications;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function reopenStore() {
  await flushPromises();
  store = await CookingStore.open(services, storage);
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  notifications = new Map();
  ({ services, controls } = createTestServices({
    notifier: {
      requestPermission: jest.fn(async () => true),
      canScheduleExactly: jest.fn(async () => true),
      scheduleNotification: async notification =>
        void notifications.set(notification.id, notification),
      cancelNotification: async id => void notifications.delete(id),
    },
  }));
  storage = new UserStorage(services.keyValueStore, 'user');
  await reopenStore();
});

afterEach(() => jest.useRealTimers());

describe('sessions', () => {
  it('restores a session after a restart', async () => {
    store.updateSession('soup', { stepIndex: 2 });
    store.updateSession('soup', { servings: 6 });
    await reopenStore();
    expect(store.state.getValue().sessions).toMatchObject([{ stepIndex: 2, servings: 6 }]);
  });

  it('removes an expired session on returning to the foreground', () => {
    store.updateSession('soup', { stepIndex: 2 });
    controls.setForeground(false);
    jest.setSystemTime(EXPIRY_MS + 1);
    controls.setForeground(true);
    expect(store.state.getValue().sessions).toEqual([]);
  });

  it('keeps the timers of an ended session', async () => {
    store.updateSession('soup', {});
    await store.startTimer(DETAILS, MINUTE);
    store.endSession('soup');
    expect(store.state.getValue()).toMatchObject({ sessions: [], timers: [DETAILS] });
  });
});

describe('notifications', () => {
  beforeEach(() => store.startTimer(DETAILS, MINUTE));

  it('schedules one for the end time', () => {
    expect([...notifications.values()]).toEqual([
      { id: 'boil', title: 'Time’s up: Step 1 · Boil', body: 'Soup', timestamp: MINUTE },
    ]);
  });

  it('cancels it on pause', async () => {
    await store.updateTimer('boil', pauseTimer);
    expect(notifications.size).toBe(0);
  });

  it('moves it on extension', async () => {
    await store.updateTimer('boil', extendTimer);
    expect(notifications.get('boil').timestamp).toBe(2 * MINUTE);
  });

  it('cancels it on removal', async () => {
    await store.removeTimer('boil');
    expect(notifications.size).toBe(0);
  });

  it('schedules it again after a restart', async () => {
    notifications.clear();
    await reopenStore();
    expect(notifications.get('boil').timestamp).toBe(MINUTE);
  });

  it('schedules it again on returning to the foreground, where the time zone may differ', async () => {
    controls.setForeground(false);
    notifications.clear();
    controls.setForeground(true);
    await flushPromises();
    expect(notifications.get('boil').timestamp).toBe(MINUTE);
  });

  it('does not repeat it for a timer that finished before a restart', async () => {
    notifications.clear();
    jest.setSystemTime(2 * MINUTE);
    await reopenStore();
    expect(notifications.size).toBe(0);
  });
});

describe('permission', () => {
  it('is not requested before the first timer', () => {
    store.updateSession('soup', {});
    expect(services.notifier.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['notifications', 'requestPermission'],
    ['exactAlarms', 'canScheduleExactly'],
  ])('reports missing %s once, also across restarts', async (expected, methodName) => {
    services.notifier[methodName].mockResolvedValue(false);
    expect(await store.startTimer(DETAILS, MINUTE)).toBe(expected);
    await reopenStore();
    expect(await store.startTimer(DETAILS, MINUTE)).toBeNull();
  });

  it('reports missing exact alarms once notifications are allowed', async () => {
    services.notifier.canScheduleExactly.mockResolvedValue(false);
    services.notifier.requestPermission.mockResolvedValueOnce(false);
    expect(await store.startTimer(DETAILS, MINUTE)).toBe('notifications');
    expect(await store.startTimer(DETAILS, MINUTE)).toBe('exactAlarms');
  });

  it('schedules nothing for a timer removed during the prompt', async () => {
    services.notifier.requestPermission.mockImplementation(async () => {
      await store.removeTimer('boil');
      return true;
    });
    await store.startTimer(DETAILS, MINUTE);
    expect(notifications.size).toBe(0);
  });
});

describe('close', () => {
  it('cancels every timer and its notification', async () => {
    await store.startTimer(DETAILS, MINUTE);
    await store.startTimer({ ...DETAILS, id: 'bake' }, MINUTE);
    await store.close();
    expect(notifications.size).toBe(0);
    expect((await storage.getValue('cooking')).timers).toEqual([]);
  });

  it('prevents later writes', async () => {
    await store.close();
    await storage.removeAllValues();
    store.updateSession('soup', {});
    await flushPromises();
    expect(await storage.getValue('cooking')).toBeNull();
  });
});
