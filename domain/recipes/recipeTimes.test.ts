import { adjustTotalMin, formatMinutes, getTotalMinutes } from './recipeTimes';

const createTimes = ([prepMin, cookMin, totalMin]) => ({ prepMin, cookMin, totalMin });

it.each([
  [[10, 15, null], 25],
  [[null, null, 80], 80],
  [[10, 15, 90], 90],
  [[null, null, null], null],
])('getTotalMinutes of prep, cook and total %j is %j', (times, expected) => {
  expect(getTotalMinutes(createTimes(times))).toBe(expected);
});

it.each([
  ['keeps resting time', [10, 20, 90], [10, 30], 100],
  ['keeps a total that came alone', [null, null, 80], [10, null], 80],
  ['raises a total to prep plus cook', [null, null, 20], [10, 30], 40],
  ['clears a total that was only prep plus cook', [10, 20, 30], [null, null], null],
  ['does not invent a total', [10, 20, null], [5, 5], null],
])('adjustTotalMin %s', (_name, initial, edited, expected) => {
  expect(adjustTotalMin(createTimes(initial), createTimes(edited))).toBe(expected);
});

it.each([
  [25, '25 min'],
  [120, '2 h'],
  [65, '1 h 05'],
  [150, '2 h 30'],
])('formatMinutes(%i) is %j', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});
