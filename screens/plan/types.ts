import type { CalendarDate } from '../../domain/plan/calendarDates';
import type { PlanEntry } from '../../domain/plan/types';

export interface PlanDayProps {
  date: CalendarDate;
  isToday: boolean;
  /** Undefined while the week is loading. */
  entries: PlanEntry[] | undefined;
  onAdd: () => void;
  onOpenMenu: (entry: PlanEntry) => void;
}
