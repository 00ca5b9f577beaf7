import { createSession, type SessionChange } from '../../domain/cooking/cookingSession';
import {
  type CookingState,
  EMPTY_COOKING_STATE,
  removeExpiredEntries,
  type TimerPermission,
} from '../../domain/cooking/cookingState';
import {
  createTimer,
  type TimerDetails,
  type TimerTransition,
} from '../../domain/cooking/cookingTimer';
import type { UserStorage } from '../account/UserStorage';
import { createObservableValue } from '../device/createObservableValue';
import { createSerialRunner } from '../device/createSerialRunner';
import type { DeviceServices, Notifier, Unsubscribe } from '../deviceServices';

const STORAGE_KEY = 'cooking';

/** Holds the sessions and timers, persists them, and keeps a notification for each running timer. */
export class CookingStore {
  readonly state = createObservableValue(EMPTY_COOKING_STATE);
  private readonly runSerially = createSerialRunner();
  private unsubscribeFromAppState?: Unsubscribe;
  private isClosed = false;

  private constructor(
    private readonly notifier: Notifier,
    private readonly storage: UserStorage,
  ) {}

  static async open(
    { notifier, appStateMonitor }: DeviceServices,
    storage: UserStorage,
  ): Promise<CookingStore> {
    const store = new CookingStore(notifier, storage);
    store.restoreState({
      ...EMPTY_COOKING_STATE,
      ...(await storage.getValue<CookingState>(STORAGE_KEY)),
    });
    store.unsubscribeFromAppState = appStateMonitor.subscribe(isForeground => {
      if (isForeground) {
        store.restoreState(store.state.getValue());
      }
    });
    return store;
  }

  /** Creates the session if `recipeId` has none. */
  updateSession(recipeId: string, change: SessionChange): void {
    const { sessions } = this.state.getValue();
    const session = sessions.find(entry => entry.recipeId === recipeId) ?? createSession(recipeId);
    this.updateState({
      sessions: [
        ...sessions.filter(entry => entry !== session),
        { ...session, ...change, updatedAt: Date.now() },
      ],
    });
  }

  /** The recipe's timers continue: the last step often starts one. */
  endSession(recipeId: string): void {
    const { sessions } = this.state.getValue();
    this.updateState({ sessions: sessions.filter(session => session.recipeId !== recipeId) });
  }

  /**
   * Starts the countdown at once, then requests the notification permission.
   * Resolves to a missing permission the first time that it is missing, and otherwise to null.
   */
  async startTimer(details: TimerDetails, durationMs: number): Promise<TimerPermission | null> {
    const otherTimers = this.state.getValue().timers.filter(({ id }) => id !== details.id);
    this.updateState({ timers: [...otherTimers, createTimer(details, durationMs, Date.now())] });

    const missingPermission = await this.findMissingPermission();
    await this.updateNotification(details.id);
    const { reportedPermissions } = this.state.getValue();
    if (!missingPermission || reportedPermissions.includes(missingPermission)) {
      return null;
    }
    this.updateState({ reportedPermissions: [...reportedPermissions, missingPermission] });
    return missingPermission;
  }

  updateTimer(timerId: string, applyTransition: TimerTransition): Promise<void> {
    const timers = this.state
      .getValue()
      .timers.map(timer => (timer.id === timerId ? applyTransition(timer, Date.now()) : timer));
    this.updateState({ timers });
    return this.updateNotification(timerId);
  }

  removeTimer(timerId: string): Promise<void> {
    this.updateState({ timers: this.state.getValue().timers.filter(({ id }) => id !== timerId) });
    return this.updateNotification(timerId);
  }

  /** Cancels every timer and waits for pending writes. Later changes are ignored. */
  async close(): Promise<void> {
    this.unsubscribeFromAppState?.();
    this.state.getValue().timers.forEach(({ id }) => void this.removeTimer(id));
    this.isClosed = true;
    await this.runSerially(async () => {});
  }

  private async findMissingPermission(): Promise<TimerPermission | null> {
    if (!(await this.notifier.requestPermission())) {
      return 'notifications';
    }
    return (await this.notifier.canScheduleExactly()) ? null : 'exactAlarms';
  }

  /**
   * Schedules the notifications again. A force stop or a missing permission discards them, and
   * iOS stores a trigger as a local time, which a change of time zone shifts.
   */
  private restoreState(state: CookingState): void {
    this.updateState(removeExpiredEntries(state, Date.now()));
    this.state.getValue().timers.forEach(({ id }) => void this.updateNotification(id));
  }

  private updateState(change: Partial<CookingState>): void {
    if (this.isClosed) {
      return;
    }
    const state = { ...this.state.getValue(), ...change };
    this.state.setValue(state);
    this.runSerially(() => this.storage.setValue(STORAGE_KEY, state)).catch(error =>
      console.warn('Saving the cooking state failed.', error),
    );
  }

  /** Never rejects: a timer works without its notification. */
  private updateNotification(timerId: string): Promise<void> {
    return this.runSerially(async () => {
      const timer = this.state.getValue().timers.find(({ id }) => id === timerId);
      if (!timer || timer.countdown.isPaused) {
        await this.notifier.cancelNotification(timerId);
      } else if (timer.countdown.endsAt > Date.now()) {
        await this.notifier.scheduleNotification({
          id: timerId,
          title: `Time’s up: ${timer.label}`,
          body: timer.recipeTitle,
          timestamp: timer.countdown.endsAt,
        });
      }
    }).catch(error => console.warn(`Updating the notification ${timerId} failed.`, error));
  }
}
