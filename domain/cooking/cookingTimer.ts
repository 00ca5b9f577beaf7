const MS_PER_MINUTE = 60_000;

export interface TimerDetails {
  id: string;
  recipeId: string;
  /** A copy, so that the timer keeps its name if the recipe is deleted. */
  recipeTitle: string;
  label: string;
}

/** `endsAt` is in milliseconds since the epoch, so a timer needs no running process. */
type Countdown = { isPaused: false; endsAt: number } | { isPaused: true; remainingMs: number };

export interface CookingTimer extends TimerDetails {
  countdown: Countdown;
}

export type TimerStatus = 'running' | 'paused' | 'finished';

export type TimerTransition = (timer: CookingTimer, now: number) => CookingTimer;

export function createTimer(details: TimerDetails, durationMs: number, now: number): CookingTimer {
  return { ...details, countdown: { isPaused: false, endsAt: now + durationMs } };
}

export function getRemainingMs({ countdown }: CookingTimer, now: number): number {
  return countdown.isPaused ? countdown.remainingMs : Math.max(countdown.endsAt - now, 0);
}

export function getTimerStatus(timer: CookingTimer, now: number): TimerStatus {
  if (timer.countdown.isPaused) {
    return 'paused';
  }
  return getRemainingMs(timer, now) > 0 ? 'running' : 'finished';
}

export function pauseTimer(timer: CookingTimer, now: number): CookingTimer {
  return getTimerStatus(timer, now) === 'running'
    ? { ...timer, countdown: { isPaused: true, remainingMs: getRemainingMs(timer, now) } }
    : timer;
}

export function resumeTimer(timer: CookingTimer, now: number): CookingTimer {
  return timer.countdown.isPaused ? createTimer(timer, timer.countdown.remainingMs, now) : timer;
}

/** Adds a minute. A finished timer runs again, for one minute from `now`. */
export function extendTimer(timer: CookingTimer, now: number): CookingTimer {
  const remainingMs = getRemainingMs(timer, now) + MS_PER_MINUTE;
  return timer.countdown.isPaused
    ? { ...timer, countdown: { isPaused: true, remainingMs } }
    : createTimer(timer, remainingMs, now);
}

/** Sorts by remaining time, which puts finished timers first. */
export function sortTimers(timers: CookingTimer[], now: number): CookingTimer[] {
  return [...timers].sort((left, right) => getRemainingMs(left, now) - getRemainingMs(right, now));
}
