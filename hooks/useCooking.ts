import type { UseMutationResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { CookingSession } from '../domain/cooking/cookingSession';
import type { CookingTimer } from '../domain/cooking/cookingTimer';
import {
  type CookingResult,
  saveCookingResult,
} from '../services/database/repositories/saveCookingResult';
import { useCurrentTime } from './useCurrentTime';
import { useDatabaseMutation } from './useDatabase';

/** Under a second, so that a countdown skips no value. */
const COUNTDOWN_INTERVAL_MS = 250;

export function useCookingSession(recipeId: string): CookingSession | undefined {
  const { state } = useAccount().cooking;
  return useSyncExternalStore(state.subscribe, () =>
    state.getValue().sessions.find(session => session.recipeId === recipeId),
  );
}

/** Returns the timers of every recipe. */
export function useCookingTimers(): CookingTimer[] {
  const { state } = useAccount().cooking;
  return useSyncExternalStore(state.subscribe, () => state.getValue().timers);
}

export function useCountdownTime(): number {
  return useCurrentTime(COUNTDOWN_INTERVAL_MS);
}

export function useSaveCookingResultMutation(): UseMutationResult<void, Error, CookingResult> {
  return useDatabaseMutation(saveCookingResult, { hasInlineError: true });
}
