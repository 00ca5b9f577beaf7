import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate, getWeekEnd } from './calendarDates';

const PATTERNS = {
  weekday: 'EEE',
  dayOfMonth: 'd',
  short: 'EEE d MMM',
  long: 'EEEE d MMMM',
};

export function formatCalendarDate(date: CalendarDate, style: keyof typeof PATTERNS): string {
  return format(parseISO(date), PATTERNS[style]);
}

/** Returns "11–17 Jan" or "29 Mar–4 Apr", with the year if `today` is in neither end's year. */
export function formatWeekRange(weekStart: CalendarDate, today: CalendarDate): string {
  const start = parseISO(weekStart);
  const end = parseISO(getWeekEnd(weekStart));
  const isInCurrentYear = [start, end].some(day => isSameYear(day, parseISO(today)));
  const startText = format(start, isSameMonth(start, end) ? 'd' : 'd MMM');
  return `${startText}–${format(end, isInCurrentYear ? 'd MMM' : 'd MMM yyyy')}`;
}
