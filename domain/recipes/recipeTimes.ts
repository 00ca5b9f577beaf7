import type { Recipe } from '../records';

type RecipeTimes = Pick<Recipe, 'prepMin' | 'cookMin' | 'totalMin'>;

function sumPrepAndCook({ prepMin, cookMin }: Omit<RecipeTimes, 'totalMin'>): number {
  return (prepMin ?? 0) + (cookMin ?? 0);
}

/** Returns the stated total, which may include resting time, or else prep plus cook. */
export function getTotalMinutes(times: RecipeTimes): number | null {
  return times.totalMin || sumPrepAndCook(times) || null;
}

/** Returns `totalMin` after prep and cook change from `initial` to `edited`. Resting time stays. */
export function adjustTotalMin(
  initial: RecipeTimes,
  edited: Omit<RecipeTimes, 'totalMin'>,
): number | null {
  const initialSum = sumPrepAndCook(initial);
  const editedSum = sumPrepAndCook(edited);
  if (initial.totalMin === null || editedSum === initialSum) {
    return initial.totalMin;
  }
  // A total that came with no prep or cook time already includes the ones entered later.
  const difference = initialSum === 0 ? 0 : editedSum - initialSum;
  return Math.max(initial.totalMin + difference, editedSum) || null;
}

/** Formats 25 as "25 min", 120 as "2 h" and 150 as "2 h 30". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}
