import type { CookingSession } from './cookingSession';
import type { CookingTimer } from './cookingTimer';

/** Long enough for a dish that rests overnight. */
export const EXPIRY_MS = 36 * 60 * 60 * 1000;

export type TimerPermission = 'notifications' | 'exactAlarms';

export interface CookingState {
  sessions: CookingSession[];
  timers: CookingTimer[];
  /** The missing permissions that the user has been told about. */
  reportedPermissions: TimerPermission[];
}

export const EMPTY_COOKING_STATE: CookingState = {
  sessions: [],
  timers: [],
  reportedPermissions: [],
};

/**
 * Removes the timers that ended, and the sessions last changed, more than `EXPIRY_MS` before `now`.
 * A session is kept while it has a timer or an unsaved note.
 */
export function removeExpiredEntries(state: CookingState, now: number): CookingState {
  const timers = state.timers.filter(
    ({ countdown }) => countdown.isPaused || now - countdown.endsAt <= EXPIRY_MS,
  );
  const sessions = state.sessions.filter(
    ({ recipeId, updatedAt, noteDraft }) =>
      now - updatedAt <= EXPIRY_MS ||
      noteDraft.trim() !== '' ||
      timers.some(timer => timer.recipeId === recipeId),
  );
  return { ...state, sessions, timers };
}
