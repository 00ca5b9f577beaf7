import { millisecondsInMinute } from 'date-fns/constants';

import { type CalendarDate, toCalendarDate } from '../domain/plan/calendarDates';
import { useCurrentTime } from './useCurrentTime';

/** Returns the device's date, which follows midnight and a time zone change within a minute. */
export function useToday(): CalendarDate {
  return toCalendarDate(useCurrentTime(millisecondsInMinute));
}
