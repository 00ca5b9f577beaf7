/** The progress through one recipe. It is kept on this device only. */
export interface CookingSession {
  recipeId: string;
  /** Identifies the current step when an edit moves it. Null until the user changes step. */
  stepId: string | null;
  /** Used when no step has `stepId`. */
  stepIndex: number;
  checkedIngredientIds: string[];
  /** Null follows the recipe's saved servings. */
  servings: number | null;
  noteDraft: string;
  /** Milliseconds since the epoch. */
  updatedAt: number;
}

export type SessionChange = Partial<Omit<CookingSession, 'recipeId' | 'updatedAt'>>;

export const INITIAL_PROGRESS = {
  stepId: null,
  stepIndex: 0,
  checkedIngredientIds: [],
} satisfies SessionChange;

export function createSession(recipeId: string): CookingSession {
  return { ...INITIAL_PROGRESS, recipeId, servings: null, noteDraft: '', updatedAt: 0 };
}

export function hasProgress({ stepIndex, checkedIngredientIds }: CookingSession): boolean {
  return stepIndex > 0 || checkedIngredientIds.length > 0;
}

/** Returns the index of the session's step in `steps`, which may have been edited since. */
export function getStepIndex(session: CookingSession, steps: { id: string }[]): number {
  const index = steps.findIndex(({ id }) => id === session.stepId);
  return index >= 0 ? index : Math.max(Math.min(session.stepIndex, steps.length - 1), 0);
}

export function toggleIngredient(session: CookingSession, ingredientId: string): SessionChange {
  const ids = session.checkedIngredientIds;
  return {
    checkedIngredientIds: ids.includes(ingredientId)
      ? ids.filter(id => id !== ingredientId)
      : [...ids, ingredientId],
  };
}
