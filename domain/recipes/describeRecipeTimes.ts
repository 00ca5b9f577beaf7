import type { Recipe } from '../records';
import { formatMinutes } from './recipeTimes';

/** Returns labels such as "Prep 15 min". The total is left out when it is only prep plus cook. */
export function describeRecipeTimes({ prepMin, cookMin, totalMin }: Recipe): string[] {
  const isTotalDistinct = totalMin !== (prepMin ?? 0) + (cookMin ?? 0);
  const minutesByLabel = { Prep: prepMin, Cook: cookMin, Total: isTotalDistinct ? totalMin : null };
  return Object.entries(minutesByLabel).flatMap(([label, minutes]) =>
    minutes ? [`${label} ${formatMinutes(minutes)}`] : [],
  );
}
