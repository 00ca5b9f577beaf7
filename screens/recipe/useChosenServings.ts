import { useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { hasProgress } from '../../domain/cooking/cookingSession';
import { useCookingSession } from '../../hooks/useCooking';

/** Like `useState`, but shares the value with cook mode while the recipe has a session. */
export function useChosenServings(
  recipeId: string,
  initialServings: number | null,
): [number | null, (servings: number | null) => void] {
  const { cooking } = useAccount();
  const session = useCookingSession(recipeId);
  const [localServings, setLocalServings] = useState(initialServings);
  // `initialServings`, from a plan entry, overrides an earlier session that was only opened.
  const [overriddenSession] = useState(
    initialServings !== null && session && !hasProgress(session) ? session : null,
  );

  function setServings(servings: number | null): void {
    setLocalServings(servings);
    if (session) {
      cooking.updateSession(recipeId, { servings });
    }
  }

  return [session && session !== overriddenSession ? session.servings : localServings, setServings];
}
