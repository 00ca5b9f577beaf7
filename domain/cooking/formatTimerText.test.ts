import { formatCountdown, formatDuration } from './formatTimerText';

it.each([
  [9_000, '0:09'],
  [252_000, '4:12'],
  [3_599_900, '1:00:00'],
  [7_505_000, '2:05:05'],
])('formatCountdown(%d) is %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

it.each([
  [45, '45 sec'],
  [90, '1 min 30 sec'],
  [180, '3 min'],
  [7200, '2 h'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
