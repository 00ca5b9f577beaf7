import type { CalendarDate } from '../../domain/plan/calendarDates';
import { formatCalendarDate } from '../../domain/plan/formatCalendarDate';

/** Returns the accessibility label of a day's add button, which also names the day. */
export function describeAddButton(date: CalendarDate, isToday: boolean): string {
  return `Add a recipe to ${formatCalendarDate(date, 'long')}${isToday ? ', today' : ''}`;
}
