import { formatMinutes } from '../recipes/recipeTimes';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats 252,000 as "4:12" and 7,200,000 as "2:00:00". */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.round(remainingMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats 45 as "45 sec", 90 as "1 min 30 sec" and 7,200 as "2 h". */
export function formatDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) {
    return `${seconds} sec`;
  }
  return seconds === 0 ? formatMinutes(minutes) : `${formatMinutes(minutes)} ${seconds} sec`;
}
