import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/**
 * `YYYY-MM-DD`, with no time and no time zone. Read it with `parseISO`, which gives the start of
 * that day in the local time zone: `new Date` gives UTC midnight, the previous day west of UTC.
 */
export type CalendarDate = string;

/** Returns the day on which `time` falls in the device's time zone. */
export function toCalendarDate(time: Date | number): CalendarDate {
  return formatISO(time, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function addCalendarWeeks(date: CalendarDate, weekCount: number): CalendarDate {
  return addCalendarDays(date, weekCount * daysInWeek);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(parseISO(date)));
}

export function getWeekEnd(weekStart: CalendarDate): CalendarDate {
  return addCalendarDays(weekStart, daysInWeek - 1);
}

export function listWeekDates(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: daysInWeek }, (_, index) => addCalendarDays(weekStart, index));
}
