import { differenceInMinutes, format } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

/** `currentTime` is in milliseconds since the epoch. */
export function formatLastSynced(lastSyncedAt: string | null, currentTime: number): string {
  if (lastSyncedAt === null) {
    return 'Not yet';
  }
  const minutes = differenceInMinutes(currentTime, lastSyncedAt);
  if (minutes < 1) {
    return 'Just now';
  }
  if (minutes < minutesInHour) {
    return `${minutes} min ago`;
  }
  return minutes < minutesInDay
    ? `${Math.floor(minutes / minutesInHour)} h ago`
    : format(lastSyncedAt, 'd MMM yyyy');
}
